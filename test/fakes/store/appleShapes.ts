import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
  type StatusResponse,
  Type,
} from '@apple/app-store-server-library';
import { APP_ID } from '@pado/core/model/subscription';
import type { Sale, SaleState } from './ledger';
import type { SigningChain } from './signingChain';

/** Chosen so that every receipt also passes through the production verifier's refusal. */
export const SELLING_IN = Environment.SANDBOX;

const STATUSES: Record<SaleState, Status | undefined> = {
  pending: undefined,
  active: Status.ACTIVE,
  grace: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

export function appleTransaction(sale: Sale): JWSTransactionDecodedPayload {
  return {
    transactionId: sale.id,
    originalTransactionId: sale.id,
    bundleId: APP_ID,
    productId: sale.productId,
    appAccountToken: sale.accountId,
    type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
    inAppOwnershipType: InAppOwnershipType.PURCHASED,
    expiresDate: sale.expiresAt,
    revocationDate: sale.refundedAt,
    environment: SELLING_IN,
    signedDate: Date.now(),
  };
}

function renewalInfo(sale: Sale): JWSRenewalInfoDecodedPayload {
  return {
    originalTransactionId: sale.id,
    productId: sale.productId,
    autoRenewStatus: sale.renews ? AutoRenewStatus.ON : AutoRenewStatus.OFF,
    isInBillingRetryPeriod: sale.graceUntil !== undefined,
    gracePeriodExpiresDate: sale.graceUntil,
    environment: SELLING_IN,
    signedDate: Date.now(),
  };
}

/** The reply to Get All Subscription Statuses. */
export function appleStatuses(sale: Sale, state: SaleState, chain: SigningChain): StatusResponse {
  const latest = {
    originalTransactionId: sale.id,
    status: STATUSES[state],
    signedTransactionInfo: chain.sign(appleTransaction(sale)),
    signedRenewalInfo: chain.sign(renewalInfo(sale)),
  };
  return { environment: SELLING_IN, bundleId: APP_ID, data: [{ lastTransactions: [latest] }] };
}
