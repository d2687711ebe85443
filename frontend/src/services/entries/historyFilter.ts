import type { Locale } from '@pado/core/model/settings';
import { allSituationKeys, type OwnSituation, type SituationKey } from '@pado/core/model/situation';
import { EVERYDAY_WORDS, FEELINGS, type Octant } from '@pado/core/mood/feelings';
import { tidyText } from '@pado/core/text/typedText';
import type { EntryFilter } from '../../database/findEntries';
import { situationName } from '../../i18n/moodWords';
import { translatorFor } from '../../i18n/translate';

/** More than enough to find any note, and far below what SQLite refuses as a pattern. */
const LONGEST_SEARCH = 500;

export interface HistoryChoices {
  text: string;
  situations: SituationKey[];
  /** Each stands for its everyday words too. */
  feelings: Octant[];
}

/** Labels and situations are stored as keys, so the text is matched against their names here. */
export function historyFilter(
  locale: Locale,
  own: OwnSituation[],
  choices: HistoryChoices,
): EntryFilter {
  const t = translatorFor(locale, 'mood');
  const text = tidyText(choices.text).slice(0, LONGEST_SEARCH);
  const holdsText = (name: string): boolean => name.toLowerCase().includes(text.toLowerCase());
  const search = {
    text,
    labels: FEELINGS.filter((feeling) => holdsText(t(`feeling.${feeling}`))),
    situations: allSituationKeys(own).filter((key) => holdsText(situationName(locale, own, key))),
  };
  return {
    situations: choices.situations,
    labels: choices.feelings.flatMap((octant) => [octant, ...EVERYDAY_WORDS[octant]]),
    search: text ? search : undefined,
  };
}
