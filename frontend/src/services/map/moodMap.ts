import type { PlaceCategory } from '@pado/core/model/place';
import type { Mood } from '@pado/core/mood/feelings';
import { clusterPlaces, type Place } from '@pado/core/places/clusterPlaces';
import { PLACE_RADIUS_METRES } from '@pado/core/places/distance';
import { greatest, mean, sum } from 'd3-array';
import { readRows } from '../../database/content';
import { readLocatedEntries, type LocatedEntry } from '../../database/places';
import { putRows } from '../../database/rows';
import type { Session } from '../session/Session';
import { indexPins, type PinIndex } from './pins';

/** The map opens on this many, about a year's worth, so it opens as fast in any year. */
export const LATEST_ENTRIES = 1000;
export type Reach = 'latest' | 'all';

export interface MapPlace extends Place<LocatedEntry> {
  /** Made of fixes vaguer than a place is wide, so it has no halo and no category. */
  isRough: boolean;
  /** Counts the places of one kind from 1, most visited first. */
  ordinal: number;
}

export interface MoodMap {
  /** Most visited first, then the rough ones. */
  places: MapPlace[];
  pins: PinIndex<MapPlace>;
  entryCount: number;
  /** There are more located entries than the map opens on. */
  hasOlder: boolean;
}

export async function readMoodMap({ db }: Session, reach: Reach): Promise<MoodMap> {
  const limit = reach === 'latest' ? LATEST_ENTRIES : undefined;
  const found = await db.read((sql) => readLocatedEntries(sql, limit && limit + 1));
  const namedPlaces = await db.read((sql) => readRows(sql, 'place'));

  const entries = found.slice(0, limit);
  const vague = entries
    .filter(({ accuracy }) => accuracy !== null && accuracy > PLACE_RADIUS_METRES)
    .map((entry) => ({ ...entry, accuracy: null }));
  const places = numberByKind([
    ...clusterPlaces(entries, namedPlaces).map((place) => ({ ...place, isRough: false })),
    ...clusterPlaces(vague).map((place) => ({ ...place, isRough: true })),
  ]);
  return {
    places,
    pins: indexPins<MapPlace>(places),
    entryCount: entries.length,
    hasOlder: found.length > LATEST_ENTRIES,
  };
}

function numberByKind(places: Omit<MapPlace, 'ordinal'>[]): MapPlace[] {
  const counts = new Map<string, number>();
  return places.map((place) => {
    const kind = place.isRough ? 'rough' : place.category;
    const ordinal = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, ordinal);
    return { ...place, ordinal };
  });
}

export function meanMoodOf({ entries, meanPleasure }: MapPlace): Mood {
  return {
    pleasure: meanPleasure,
    arousal: mean(entries, ({ arousal }) => arousal) ?? null,
    dominance: mean(entries, ({ dominance }) => dominance) ?? null,
  };
}

/** One small row names the place. It takes the place's id, so two phones write the same row. */
export function namePlace(
  { db }: Session,
  place: MapPlace,
  category: PlaceCategory,
): Promise<void> {
  const row = { id: place.namedPlaceId ?? place.id, ...place.centre, category };
  return db.write((writer) => putRows(writer, 'place', [row]));
}

/** The same place after its entries have changed, if any of them is left. */
export function findAgain({ places }: MoodMap, earlier: MapPlace): MapPlace | undefined {
  const ids = new Set(earlier.entries.map(({ id }) => id));
  const kept = (place: MapPlace): number => sum(place.entries, ({ id }) => Number(ids.has(id)));
  const closest = greatest(places, kept);
  return closest && kept(closest) > 0 ? closest : undefined;
}
