import type { Entry } from '@pado/core/model/entry';
import type { Coordinates } from '@pado/core/model/place';
import type { PlaceEntry } from '@pado/core/places/clusterPlaces';
import { and, desc, isNotNull } from 'drizzle-orm';
import type { Sql } from './Database';
import { isShown } from './entries';
import { defineLocalValue } from './localValue';
import { entries } from './tables/content';

export type LocatedEntry = PlaceEntry & Coordinates & Pick<Entry, 'arousal' | 'dominance'>;

/** The user's own switch. It stays on through a refusal, so allowing it later is enough. */
export const wantsLocation = defineLocalValue('wantsLocation', false);

/** The entries that have a position, newest first. */
export async function readLocatedEntries(sql: Sql, limit = -1): Promise<LocatedEntry[]> {
  const { id, createdAt, pleasure, arousal, dominance, situations, lat, lng, accuracy } = entries;
  const located = await sql
    .select({ id, createdAt, pleasure, arousal, dominance, situations, lat, lng, accuracy })
    .from(entries)
    .where(and(isShown, isNotNull(lat), isNotNull(lng)))
    .orderBy(desc(entries.localDate), desc(createdAt))
    .limit(limit);
  return located as LocatedEntry[];
}
