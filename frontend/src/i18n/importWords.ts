import type { Locale } from '@pado/core/model/settings';
import { RefusedFile, type SkippedRow } from '@pado/core/transfer/problems';
import { translatorFor } from './translate';

/** Why a file could not be imported, and what to do about it. */
export function refusalText(locale: Locale, error: unknown): string {
  const t = translatorFor(locale, 'importing');
  if (!(error instanceof RefusedFile)) return t('unopenable');
  return t(`refused.${error.reason}`, { value: error.value });
}

export function skipText(locale: Locale, { reason, field, value }: SkippedRow): string {
  return translatorFor(locale, 'importing')(`skip.${reason}`, { field, value });
}
