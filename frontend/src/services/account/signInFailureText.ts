import type { Locale } from '@pado/core/model/settings';
import { translatorFor } from '../../i18n/translate';
import { failureCodeOf } from '../api/ApiError';
import { failureText } from '../api/failureText';
import { PasskeyError } from './passkeys';

const EXPLAINED = [
  'code_refused',
  'mail_unavailable',
  'email_taken',
  'passkey_refused',
  'not_found',
] as const;

/** Nothing is said when there was no error, or the user closed the passkey sheet. */
export function signInFailureText(locale: Locale, error: Error | null): string | undefined {
  if (!error) return undefined;
  const t = translatorFor(locale, 'signIn');
  if (error instanceof PasskeyError) {
    return error.failure === 'cancelled' ? undefined : t(`failure.${error.failure}`);
  }
  const code = EXPLAINED.find((explained) => explained === failureCodeOf(error));
  return code ? t(`failure.${code}`) : failureText(locale, error);
}
