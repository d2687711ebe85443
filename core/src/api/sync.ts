import { z } from 'zod';
import { cursorSchema } from '../sync/cursor';
import { PAGE_ROWS, PUSH_BODY_BYTES } from '../sync/limits';
import { syncRowSchema } from '../sync/syncRow';
import type { Contract, ResponseOf } from './contract';

const pushAnswerSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['stored', 'unchanged', 'pull_first', 'outdated']) }),
  z.object({ status: z.literal('restamp'), updatedAt: z.int() }),
  z.object({ status: z.literal('invalid'), reason: z.string() }),
]);
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

const sinceSchema = cursorSchema.optional().describe('The cursor of the last page pulled, if any');

export const pushRows = {
  method: 'post',
  path: '/sync/push',
  summary: 'Offer changed rows and deletions',
  access: 'user',
  request: z.strictObject({
    since: sinceSchema,
    rows: z
      .array(z.unknown())
      .max(PAGE_ROWS)
      .describe('Rows as /sync/pull returns them. Each is checked and answered alone.'),
  }),
  response: z.object({ answers: z.array(pushAnswerSchema).describe('In the order of the rows') }),
  maxBodyBytes: PUSH_BODY_BYTES,
} satisfies Contract;

export const pullRows = {
  method: 'get',
  path: '/sync/pull',
  summary: 'Read the next page of changes',
  access: 'user',
  request: z.strictObject({ since: sinceSchema }),
  response: z.object({
    rows: z.array(syncRowSchema),
    cursor: z.string().nullable().describe('The next `since`. Null while the account is empty.'),
    remaining: z.int().describe('At most this many rows follow. Zero on the last page.'),
    restarted: z.boolean().describe('`since` is from a lost history, so this is the first page'),
  }),
} satisfies Contract;
export type PulledPage = ResponseOf<typeof pullRows>;
