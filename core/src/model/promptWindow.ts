import { z } from 'zod';
import { clockTimeSchema } from '../time/localTime';

/** Fixed ids, so two phones that each add a window never end up with more than three. */
export const WINDOW_SLOTS = [
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
  '00000000-0000-4000-8000-000000000003',
] as const;

/** A window whose end is before its start runs past midnight. */
export const promptWindowSchema = z.object({
  id: z.enum(WINDOW_SLOTS),
  start: clockTimeSchema,
  end: clockTimeSchema,
  enabled: z.boolean(),
});
export type PromptWindow = z.infer<typeof promptWindowSchema>;
