// SEED
import type { Entry } from '../model/entry';
import type { NamedPlace } from '../model/place';
import type { Trigger } from './trigger';

/** The graded triggers in these entries: strong first, then early, then overlaps. */
export function findTriggers(
  _entries: readonly Entry[],
  _namedPlaces: readonly NamedPlace[] = [],
): Trigger[] {
  return [];
}
