import type { Sale, SaleState } from './ledger';

const STATES: Record<SaleState, string> = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

/** The `SubscriptionPurchaseV2` that `purchases.subscriptionsv2.get` replies with. */
export function playPurchase(sale: Sale, state: SaleState): object {
  const cancelled = state === 'active' && !sale.renews;
  const expiresAt = sale.refundedAt ?? sale.graceUntil ?? sale.expiresAt;
  const lastDot = sale.productId.lastIndexOf('.');
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${cancelled ? 'CANCELED' : STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.finished ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: sale.accountId && { obfuscatedExternalAccountId: sale.accountId },
    lineItems: [
      {
        productId: sale.productId.slice(0, lastDot),
        offerDetails: { basePlanId: sale.productId.slice(lastDot + 1) },
        expiryTime: sale.pending ? undefined : new Date(expiresAt).toISOString(),
        // Google leaves false values out.
        autoRenewingPlan: sale.renews ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}
