import { greatest } from 'd3-array';
import { PLACE_CATEGORIES, type PlaceCategory } from '../model/place';
import type { BuiltInSituation, SituationKey } from '../model/situation';

/** Most telling first: work is done at home and in cafes, but nobody logs "home" at the office. */
const HINTS: { situation: BuiltInSituation; category: PlaceCategory }[] = [
  { situation: 'home', category: 'home' },
  { situation: 'cafe', category: 'cafe' },
  { situation: 'commute', category: 'transit' },
  { situation: 'exercise', category: 'gym' },
  { situation: 'work', category: 'work' },
  { situation: 'meeting', category: 'work' },
];

/** The kind of place that most of its entries point to. Entries without a situation abstain. */
export function suggestCategory(entries: readonly { situations: SituationKey[] }[]): PlaceCategory {
  const votes = new Map<PlaceCategory, number>();
  for (const { situations } of entries) {
    if (situations.length === 0) continue;
    const vote = HINTS.find((hint) => situations.includes(hint.situation))?.category ?? 'other';
    votes.set(vote, (votes.get(vote) ?? 0) + 1);
  }
  return greatest(PLACE_CATEGORIES, (category) => votes.get(category)) ?? 'other';
}
