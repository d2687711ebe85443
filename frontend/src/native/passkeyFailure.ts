import type { PasskeyFailure } from '../device/Passkeys';

const FAILURES: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'noneSaved',
  CredentialAlreadyExists: 'alreadySaved',
  NoCreateOption: 'noProvider',
  NotSupported: 'noProvider',
};

/** react-native-passkey rejects with a plain `{ error, message }`, not with an Error. */
export function passkeyFailure({ error = '' }: { error?: string }): PasskeyFailure {
  return FAILURES[error] ?? 'failed';
}
