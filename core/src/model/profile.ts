import { z } from 'zod';
import { instantSchema } from '../time/localTime';

const TIERS = ['free', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

export const FREE_CHECK_INS_PER_DAY = 3;
export const AI_CALLS_PER_DAY: Record<Tier, number> = { free: 1, premium: 20 };

export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  hasPasskey: z.boolean(),
  tier: z.enum(TIERS),
  premiumUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The tier follows the paid-up date, so it lapses on time even on an offline phone. */
export function tierAt(premiumUntil: number | null, now: number): Tier {
  return premiumUntil !== null && premiumUntil > now ? 'premium' : 'free';
}
