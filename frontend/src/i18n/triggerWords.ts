import type { Factor, Trigger } from '@pado/core/analysis/trigger';
import type { Locale } from '@pado/core/model/settings';
import { isBuiltInSituation, type OwnSituation } from '@pado/core/model/situation';
import { formatFor } from './format';
import { situationName } from './moodWords';
import { translatorFor } from './translate';

const TURNS_OF_PHRASE = ['a', 'b', 'c'] as const;

/** Pado's own wording of triggers. It holds own situations' names, so it is never sent anywhere. */
export interface TriggerWords {
  /** "Meetings" */
  name: (factor: Factor) => string;
  /** A statement for a strong pattern, a question for an early signal. */
  sentence: (trigger: Trigger) => string;
  /** "likely −0.48 to −0.22" */
  range: (trigger: Trigger) => string;
  /** "21 check-ins on 16 days" */
  counts: (trigger: Trigger) => string;
}

/** Neighbouring cards read differently, yet each reads the same from one day to the next. */
function turnOfPhrase({ id }: Factor) {
  const total = [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return TURNS_OF_PHRASE[total % TURNS_OF_PHRASE.length] ?? 'a';
}

export function triggerWords(locale: Locale, own: OwnSituation[]): TriggerWords {
  const t = translatorFor(locale, 'triggers');
  const factors = translatorFor(locale, 'factors');
  const sentences = translatorFor(locale, 'triggerSentences');
  const format = formatFor(locale);

  function word(factor: Factor, form: 'name' | 'when'): string {
    switch (factor.kind) {
      case 'place':
        return factors(`place.${factor.category}.${form}`);
      case 'daypart':
        return factors(`daypart.${factor.key}.${form}`);
      case 'weekday':
        return factors(`weekday.${form}`, { name: format.weekday(factor.key, 'long') });
      case 'situation':
        return isBuiltInSituation(factor.key)
          ? factors(`situation.${factor.key}.${form}`)
          : factors(`ownSituation.${form}`, { name: situationName(locale, own, factor.key) });
    }
  }

  function sentence(trigger: Trigger): string {
    const { grade, n, effect, overlaps } = trigger;
    const direction = effect > 0 ? 'lifts' : 'weighs';
    const when = word(trigger, 'when');
    const [overlap] = overlaps;
    if (grade === 'strong')
      return sentences(`${direction}.strong.${turnOfPhrase(trigger)}`, { when });
    if (overlap?.role === 'explains') {
      const other = word(overlap.factor, 'when');
      const tie = overlap.relation === 'with' && overlap.count === n ? 'always' : overlap.relation;
      return sentences(`${direction}.${tie}`, { other, n, shared: overlap.count });
    }
    // That exercise happens at the gym is no reason to doubt it.
    if (overlap?.role === 'inseparable' && overlap.factor.kind !== 'place') {
      return sentences(`${direction}.inseparable`, { when, other: word(overlap.factor, 'when') });
    }
    return sentences(`${direction}.early.${turnOfPhrase(trigger)}`, { when });
  }

  return {
    sentence,
    name: (factor) => word(factor, 'name'),
    range: ({ range }) =>
      t('range', { low: format.signed(range.low), high: format.signed(range.high) }),
    counts: ({ n, days }) => t('counts', { n, count: days }),
  };
}
