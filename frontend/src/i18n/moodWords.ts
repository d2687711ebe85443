import type { Locale } from '@pado/core/model/settings';
import {
  isBuiltInSituation,
  type OwnSituation,
  type SituationKey,
} from '@pado/core/model/situation';
import { toneOf, type Feeling } from '@pado/core/mood/feelings';
import { translatorFor } from './translate';

const STRONG_PLEASURE = 0.6;

/** Pleasure in words, from "Very unpleasant" through "So-so" to "Very pleasant". */
export function pleasureName(locale: Locale, pleasure: number): string {
  const t = translatorFor(locale, 'mood');
  if (Math.abs(pleasure) <= STRONG_PLEASURE) return t(`pleasure.${toneOf({ pleasure })}`);
  return t(pleasure > 0 ? 'pleasure.highest' : 'pleasure.lowest');
}

/** What an entry is called: its label, or else its Pleasure in words. */
export function feelingName(
  locale: Locale,
  { label, pleasure }: { label: Feeling | null; pleasure: number },
): string {
  return label ? translatorFor(locale, 'mood')(`feeling.${label}`) : pleasureName(locale, pleasure);
}

export function situationName(locale: Locale, own: OwnSituation[], key: SituationKey): string {
  const t = translatorFor(locale, 'mood');
  if (isBuiltInSituation(key)) return t(`situation.${key}`);
  return own.find(({ id }) => id === key)?.name ?? t('lockedSituation');
}
