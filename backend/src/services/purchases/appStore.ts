import {
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload as RenewalInfo,
  type JWSTransactionDecodedPayload as Transaction,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { planOf, type Renewal } from '@pado/core/model/subscription';
import type { Store, StoreRecord } from './Store';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Asks Apple whether a signing certificate has been revoked. */
  onlineChecks: boolean;
  apiFor: (environment: Environment) => AppStoreServerAPIClient;
}

// App Review buys in the sandbox. The library's other environments skip signatures: never add them.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export function createAppStore(options: AppStoreOptions): Store {
  const environments = ENVIRONMENTS.map((environment) => inEnvironment(environment, options));

  const firstAnswer = (call: keyof Store) => async (argument: string) => {
    for (const environment of environments) {
      const record = await environment[call](argument);
      if (record) return record;
    }
    return null;
  };
  return { verify: firstAnswer('verify'), lookUp: firstAnswer('lookUp') };
}

function inEnvironment(environment: Environment, options: AppStoreOptions): Store {
  const { rootCertificates, onlineChecks, bundleId, appAppleId, apiFor } = options;
  const verifier = new SignedDataVerifier(
    rootCertificates,
    onlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
  const api = apiFor(environment);
  const prefix = `${environment}:`;

  async function currentRecord(originalId: string): Promise<StoreRecord | null> {
    const statuses = await api.getAllSubscriptionStatuses(originalId).catch(nullIfDisowned);
    const latest = statuses?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const plan = planOf(transaction.productId);
    const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
    const paidUntil = inGrace ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate;
    if (!plan || paidUntil === undefined) return null;

    return {
      platform: 'ios',
      platformTxId: prefix + originalId,
      accountId: transaction.appAccountToken,
      plan,
      renewal: renewalOf(transaction, renewalInfo),
      entitled: latest.status === Status.ACTIVE || inGrace,
      expiresAt: transaction.revocationDate ?? paidUntil,
    };
  }

  return {
    // A signature outlives a refund, so the receipt only names the subscription to ask about.
    async verify(receipt) {
      const signed = await verifier.verifyAndDecodeTransaction(receipt).catch(nullIfDisowned);
      return signed?.originalTransactionId ? currentRecord(signed.originalTransactionId) : null;
    },
    lookUp: async (platformTxId) =>
      platformTxId.startsWith(prefix) ? currentRecord(platformTxId.slice(prefix.length)) : null,
  };
}

function renewalOf(transaction: Transaction, renewalInfo: RenewalInfo): Renewal {
  if (transaction.revocationDate) return 'refunded';
  if (renewalInfo.isInBillingRetryPeriod) return 'paymentFailed';
  return renewalInfo.autoRenewStatus === AutoRenewStatus.ON ? 'automatic' : 'off';
}

function nullIfDisowned(error: unknown): null {
  const unknownToApple = error instanceof APIException && error.httpStatusCode === 404;
  const notGenuine =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (unknownToApple || notGenuine) return null;
  throw error;
}
