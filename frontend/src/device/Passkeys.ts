import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@pado/core/api/passkeys';

/** Why the system's passkey sheet closed without a result. */
export type PasskeyFailure = 'cancelled' | 'noneSaved' | 'alreadySaved' | 'noProvider' | 'failed';

export interface Passkeys {
  isSupported: boolean;
  create: (options: CreationOptions) => Promise<Attestation | PasskeyFailure>;
  get: (options: RequestOptions) => Promise<Assertion | PasskeyFailure>;
}
