import { z } from 'zod';
import { instantSchema } from '../time/localTime';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.pado';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PLANS = ['yearly', 'monthly'] as const;
export type Plan = (typeof PLANS)[number];

/** On Google Play, the one subscription whose base plans are named after `PLANS`. */
export const PREMIUM_ID = `${APP_ID}.premium`;

export function productIdOf(plan: Plan): string {
  return `${PREMIUM_ID}.${plan}`;
}

export function planOf(productId: string | undefined): Plan | undefined {
  return PLANS.find((plan) => productIdOf(plan) === productId);
}

export const RENEWALS = ['automatic', 'off', 'paymentFailed', 'refunded'] as const;
export type Renewal = (typeof RENEWALS)[number];

export const subscriptionSchema = z.object({
  platform: z.enum(PLATFORMS),
  plan: z.enum(PLANS),
  renewal: z.enum(RENEWALS),
  /** When access ends or ended: a grace period extends it, a refund cuts it short. */
  expiresAt: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;
