import { z } from 'zod';
import { instantSchema, localDateSchema } from '../time/localTime';
import { localeSchema } from './settings';

export const insightSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['daily', 'trigger', 'weekly', 'monthly']),
  periodStart: localDateSchema,
  periodEnd: localDateSchema,
  locale: localeSchema,
  /** The AI's wording. Null means local wording. */
  text: z.string().max(8000).nullable(),
  /** The facts it was written from. */
  factors: z.record(z.string(), z.unknown()).nullable(),
  /** Entries whose notes the AI saw. Deleting such a note deletes the insight. */
  noteEntryIds: z.array(z.uuid()).max(200),
  createdAt: instantSchema,
});
export type Insight = z.infer<typeof insightSchema>;
