import type { Locale } from '@pado/core/model/settings';
import { translatorFor } from '../../i18n/translate';
import { failureCodeOf } from './ApiError';

/** What to say about a failure that the screen has no better words for. */
export function failureText(locale: Locale, error: unknown): string {
  const t = translatorFor(locale, 'errors');
  switch (failureCodeOf(error)) {
    case null:
      return t('local');
    case 'offline':
      return t('offline');
    case 'rate_limited':
      return t('rateLimited');
    case 'invalid_request':
    case 'too_large':
      return t('refused');
    default:
      return t('server');
  }
}
