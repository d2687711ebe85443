import type { ActionKey } from '@pado/core/actions/catalogue';
import type { MomentFacts, PeriodFacts, TriggerFacts, writeReport } from '@pado/core/api/ai';
import type { ResponseOf } from '@pado/core/api/contract';
import type { Observation } from '@pado/core/coach/observation';
import type { Locale } from '@pado/core/model/settings';
import type { Feeling } from '@pado/core/mood/feelings';
import { mood } from '../../../frontend/src/i18n/messages/mood';

/** The stand-in's wording in one language. */
export interface Phrasebook {
  observation: (observation: Observation) => string;
  trigger: (trigger: TriggerFacts) => string;
  moment: (moment: MomentFacts) => string;
  offer: (action: ActionKey) => string;
  report: (period: PeriodFacts) => ResponseOf<typeof writeReport>;
}

export const signed = (value: number): string =>
  `${value < 0 ? '−' : '+'}${Math.abs(value).toFixed(2)}`;

/** Picks the wording for a low, a middling or a high value. */
export function byLevel(value: number | null, low: string, middling: string, high: string): string {
  if (value === null || Math.abs(value) < 0.15) return middling;
  return value < 0 ? low : high;
}

export const paragraph = (...sentences: (string | false | null | undefined)[]): string =>
  sentences.filter(Boolean).join(' ');

export const feelingWord = (locale: Locale, feeling: Feeling): string =>
  mood[locale].feeling[feeling];
