import type { Entry } from '@pado/core/model/entry';
import type { Coordinates } from '@pado/core/model/place';
import type { PlaceEntry } from '@pado/core/places/clusterPlaces';
import { and, desc, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Sql } from './Database';
import { isShown } from './entries';
import { defineLocalValue } from './localValue';
import { entries } from './tables/content';

export type LocatedEntry = PlaceEntry &
  Coordinates &
  Pick<Entry, 'arousal' | 'dominance' | 'localDate'>;

/** The user's own switch. It stays on through a refusal, so allowing it later is enough. */
export const wantsLocation = defineLocalValue('wantsLocation', false);

/** The entries that have a position, newest first. */
export async function readLocatedEntries(sql: Sql, limit = -1): Promise<LocatedEntry[]> {
  const { note, label, placeName, source, utcOffset, hiddenAt, ...columns } =
    getTableColumns(entries);
  const located = await sql
    .select(columns)
    .from(entries)
    .where(and(isShown, isNotNull(entries.lat), isNotNull(entries.lng)))
    .orderBy(desc(entries.localDate), desc(entries.createdAt))
    .limit(limit);
  return located as LocatedEntry[];
}
