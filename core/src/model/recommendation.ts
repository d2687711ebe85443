import { z } from 'zod';
import { localeSchema } from './settings';

/** The title is the translation of `actionKey`, so it follows the language. */
export const recommendationSchema = z.object({
  id: z.uuid(),
  entryId: z.uuid(),
  actionKey: z.string().max(40),
  minutes: z.int().min(1).max(120),
  rank: z.int().min(0).max(20),
  /** The AI's reason and its language. Null means the stock reason. */
  reason: z.string().max(600).nullable(),
  reasonLocale: localeSchema.nullable(),
  status: z.enum(['shown', 'done', 'dismissed']),
  premiumOnly: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
