import { greatest, rollups } from 'd3-array';
import { foldName } from '../stableIds';

/** Daylio's five levels, worst first, at the centres of five equal bands of Pleasure. */
export const MOOD_LEVELS = [-0.8, -0.4, 0, 0.4, 0.8] as const;

const ENGLISH = ['awful', 'bad', 'meh', 'good', 'rad'];
const TRANSLATIONS = [
  ['최악', '나쁨', '보통', '좋음', '최고'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ['horrible', 'mal', 'meh', 'bien', 'increíble'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  ['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale'],
];

export interface NamedMood {
  name: string;
  count: number;
  /** Null for a name of the user's own, which only they can rate. */
  pleasure: number | null;
}

/** The moods of a file, most used first, with Daylio's own names already rated. */
export function listMoods(names: string[]): NamedMood[] {
  const counts = rollups(
    names,
    (uses) => uses.length,
    (name) => name,
  );
  const translation = translationOf(counts.map(([name]) => foldName(name)));
  return counts
    .map(([name, count]) => {
      const level = Math.max(ENGLISH.indexOf(foldName(name)), translation.indexOf(foldName(name)));
      return { name, count, pleasure: MOOD_LEVELS[level] ?? null };
    })
    .sort((a, b) => b.count - a.count);
}

/** One shared word is no sign of a language: an English speaker's own "OK" need not be the middle. */
function translationOf(names: string[]): string[] {
  const matches = (scale: string[]): number => scale.filter((name) => names.includes(name)).length;
  const likely = TRANSLATIONS.filter((scale) => matches(scale) > Math.max(1, matches(ENGLISH)));
  return greatest(likely, matches) ?? [];
}
