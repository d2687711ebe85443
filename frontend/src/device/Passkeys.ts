import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@pado/core/api/passkeys';

/** Why the system's passkey sheet closed without a result. */
export type PasskeyFailure = 'cancelled' | 'noneSaved' | 'alreadySaved' | 'noProvider' | 'failed';

/** The handle is the `user.id` that the passkey was made with. */
export type OwnedAssertion = Assertion & { response: { userHandle?: string } };

export interface Passkeys {
  isSupported: boolean;
  create: (options: CreationOptions) => Promise<Attestation | PasskeyFailure>;
  get: (options: RequestOptions) => Promise<OwnedAssertion | PasskeyFailure>;
}
