import { z } from 'zod';
import { tidyText } from '../text/typedText';
import { emailSchema } from './auth';
import type { Contract } from './contract';

export const SUBJECT_LIMIT = 120;
export const MESSAGE_LIMIT = 4000;

const textOf = (limit: number) => z.string().overwrite(tidyText).min(1).max(limit);

export const ticketSchema = z.strictObject({
  subject: textOf(SUBJECT_LIMIT),
  message: textOf(MESSAGE_LIMIT),
  /** Defaults to the account's address. An account with only a passkey has none. */
  replyTo: emailSchema.optional(),
  /** The app's version and the phone's model. */
  sentFrom: z.string().max(200).optional(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const sendTicket = {
  method: 'post',
  path: '/support/tickets',
  summary: 'Write to support. A premium account gets priority',
  access: 'user',
  request: ticketSchema,
  response: z.object({ id: z.uuid(), priority: z.boolean() }),
} satisfies Contract;

/** What the user and the support desk both call a ticket. */
export function ticketReference(id: string): string {
  return id.slice(0, 8).toUpperCase();
}
