import { z } from 'zod';
import { profileSchema } from '../model/profile';
import { PLATFORMS, subscriptionSchema } from '../model/subscription';
import type { Contract } from './contract';

/** Apple's signed transaction carries three certificates, and comes to about 6,000 characters. */
const RECEIPT_LIMIT = 15_000;

const standingSchema = z.object({
  profile: profileSchema,
  /** The account's subscription that lasts longest, lapsed or not. */
  subscription: subscriptionSchema.nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const verifyPurchase = {
  method: 'post',
  path: '/purchases/verify',
  summary: 'Verify a receipt with its store, and set the tier from what the store says now',
  access: 'user',
  request: z.strictObject({
    platform: z.enum(PLATFORMS),
    receipt: z.string().min(1).max(RECEIPT_LIMIT),
  }),
  response: standingSchema,
} satisfies Contract;

export const refreshPurchases = {
  method: 'post',
  path: '/purchases/refresh',
  summary: "Ask the stores again about the account's subscriptions",
  access: 'user',
  request: z.strictObject({}),
  response: standingSchema,
} satisfies Contract;
