import { planOf, type Renewal } from '@pado/core/model/subscription';
import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';
import type { Store, StoreRecord } from './Store';

export interface PlayStoreOptions {
  packageName: string;
  /** Where the Play Developer API answers. */
  origin: string;
  auth: AuthClient;
}

/** Also keeps a token such as ".." from changing the address it is put in. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** Malformed or another app's; unknown; expired more than 60 days ago. */
const DISOWNED_STATUSES = [400, 404, 410];
/** A cancelled subscription runs to the end of the period that was paid for. */
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const PAYMENT_FAILED_STATES = ['IN_GRACE_PERIOD', 'ON_HOLD'];

/** The fields of `SubscriptionPurchaseV2` that Pado reads. */
const purchaseSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      offerDetails: z.object({ basePlanId: z.string() }),
      // Missing until the first payment is made.
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export function createPlayStore({ packageName, origin, auth }: PlayStoreOptions): Store {
  const tokens = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens`;

  async function lookUp(token: string): Promise<StoreRecord | null> {
    if (!TOKEN_PATTERN.test(token)) return null;
    const response = await fetch(`${tokens}/${token}`, { headers: await auth.getRequestHeaders() });
    if (DISOWNED_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play answered ${response.status}`);
    return recordOf(token, purchaseSchema.parse(await response.json()));
  }

  // Google's receipt is the token itself, and means nothing until Google is asked.
  return { verify: lookUp, lookUp };
}

function recordOf(token: string, purchase: z.infer<typeof purchaseSchema>): StoreRecord | null {
  const state = purchase.subscriptionState;
  // A plan change that waits for the next renewal lists both plans.
  const [latest] = purchase.lineItems
    .flatMap(({ productId, offerDetails, expiryTime, autoRenewingPlan }) => {
      const plan = planOf(`${productId}.${offerDetails.basePlanId}`);
      const renewal = renewalOf(state, autoRenewingPlan?.autoRenewEnabled);
      return plan && expiryTime ? [{ plan, renewal, expiresAt: Date.parse(expiryTime) }] : [];
    })
    .sort((a, b) => b.expiresAt - a.expiresAt);
  if (!latest) return null;

  return {
    ...latest,
    platform: 'android',
    platformTxId: token,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    entitled: ENTITLED_STATES.includes(state),
  };
}

function renewalOf(state: string, autoRenewEnabled = false): Renewal {
  if (PAYMENT_FAILED_STATES.includes(state)) return 'paymentFailed';
  return autoRenewEnabled ? 'automatic' : 'off';
}
