import { sum } from 'd3-array';
import type { MapPlace, MoodMap } from './moodMap';

const REGULAR_VISITS = 4;
const NOTABLE_GAP = 0.25;

export function isRegular({ entries }: MapPlace): boolean {
  return entries.length >= REGULAR_VISITS;
}

export type Standing = 'brighter' | 'heavier' | 'alike' | 'tooFew';

/** How a place compares with the rest of the map, or null when there is too little beside it. */
export function standingOf(place: MapPlace, { places, entryCount }: MoodMap): Standing | null {
  if (!isRegular(place)) return 'tooFew';
  const elsewhere = entryCount - place.entries.length;
  if (elsewhere < REGULAR_VISITS) return null;
  const others = places.filter((other) => other !== place);
  const usual = sum(others, (other) => other.meanPleasure * other.entries.length) / elsewhere;
  if (Math.abs(place.meanPleasure - usual) < NOTABLE_GAP) return 'alike';
  return place.meanPleasure > usual ? 'brighter' : 'heavier';
}
