import { ascending } from 'd3-array';
import type { Entry } from '../model/entry';
import type { Coordinates, NamedPlace, PlaceCategory } from '../model/place';
import { metresBetween, PLACE_RADIUS_METRES } from './distance';
import { groupNearby } from './groupNearby';
import { suggestCategory } from './suggestCategory';

export type PlaceEntry = Pick<
  Entry,
  'id' | 'createdAt' | 'pleasure' | 'situations' | 'lat' | 'lng' | 'accuracy'
>;

export interface Place<Member extends PlaceEntry = Entry> {
  /** The id of its earliest entry, so it outlasts new visits and gives no position away. */
  id: string;
  centre: Coordinates;
  /** In the order they were given. */
  entries: (Member & Coordinates)[];
  meanPleasure: number;
  category: PlaceCategory;
  /** The row in which the user chose the category, or null while it is only suggested. */
  namedPlaceId: string | null;
}

function isWellLocated<Member extends PlaceEntry>(entry: Member): entry is Member & Coordinates {
  return entry.lat !== null && entry.lng !== null && (entry.accuracy ?? 0) <= PLACE_RADIUS_METRES;
}

export function nearestName(
  centre: Coordinates,
  namedPlaces: readonly NamedPlace[],
): NamedPlace | null {
  let nearest = null;
  let reach = PLACE_RADIUS_METRES;
  for (const named of namedPlaces) {
    const { lat, lng, category } = named;
    if (lat === null || lng === null || category === null) continue;
    const metres = metresBetween(centre, { lat, lng });
    if (metres > reach) continue;
    nearest = named;
    reach = metres;
  }
  return nearest;
}

function describePlace<Member extends PlaceEntry>(
  entries: (Member & Coordinates)[],
  namedPlaces: readonly NamedPlace[],
): Place<Member> {
  const total = { lat: 0, lng: 0, pleasure: 0 };
  for (const { lat, lng, pleasure } of entries) {
    total.lat += lat;
    total.lng += lng;
    total.pleasure += pleasure;
  }
  const centre = { lat: total.lat / entries.length, lng: total.lng / entries.length };
  const named = nearestName(centre, namedPlaces);
  return {
    id: entries.reduce((first, entry) => (entry.createdAt < first.createdAt ? entry : first)).id,
    centre,
    entries,
    meanPleasure: total.pleasure / entries.length,
    category: named?.category ?? suggestCategory(entries),
    namedPlaceId: named?.id ?? null,
  };
}

/** The user's places, most visited first. A fix vaguer than a place is wide belongs to none. */
export function clusterPlaces<Member extends PlaceEntry>(
  entries: readonly Member[],
  namedPlaces: readonly NamedPlace[] = [],
  minEntries = 1,
): Place<Member>[] {
  return groupNearby(entries.filter(isWellLocated), PLACE_RADIUS_METRES)
    .filter((members) => members.length >= minEntries)
    .map((members) => describePlace<Member>(members, namedPlaces))
    .sort((a, b) => b.entries.length - a.entries.length || ascending(a.id, b.id));
}
