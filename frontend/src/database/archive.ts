import type { RowKind } from '@pado/core/model/rowKinds';
import { nearestName } from '@pado/core/places/clusterPlaces';
import { applyEdit } from '@pado/core/sync/applyEdit';
import type { DateRange } from '@pado/core/time/localTime';
import type { Archive, ArchivedEntry } from '@pado/core/transfer/archive';
import { and, eq, isNotNull } from 'drizzle-orm';
import { isOneOf, readRows } from './content';
import { storeCopies } from './copies';
import type { Sql, Writer } from './Database';
import { isShown, isWithin, listEntries } from './entries';
import { readStoredHealthDays } from './healthDays';
import { entries } from './tables/content';
import { rowVersions } from './tables/rowVersions';

export function countEntries(sql: Sql, range: DateRange): Promise<number> {
  return sql.$count(entries, and(isShown, isWithin(range)));
}

/** Both counts come from an index. Asking for the shown ones would read every row. */
export async function countAllEntries(sql: Sql): Promise<number> {
  return (await sql.$count(entries)) - (await sql.$count(entries, isNotNull(entries.hiddenAt)));
}

/** Everything this phone can read, oldest first. Names and places that are locked stay behind. */
export async function readArchive(sql: Sql): Promise<Archive> {
  const situations = await readRows(sql, 'situation');
  const places = await readRows(sql, 'place');
  // An entry holds the category suggested at the time, which the user may since have changed.
  function withChosenCategory(entry: ArchivedEntry): ArchivedEntry {
    const { lat, lng, placeName } = entry;
    if (lat === null || lng === null || placeName === null) return entry;
    const chosen = nearestName({ lat, lng }, places);
    return chosen ? { ...entry, placeName: chosen.category } : entry;
  }
  return {
    entries: (await listEntries(sql, undefined)).reverse().map(withChosenCategory),
    healthDays: await readStoredHealthDays(sql),
    situations: situations.flatMap(({ name, ...rest }) => (name === null ? [] : { ...rest, name })),
    places: places.filter(({ lat, category }) => lat !== null && category !== null),
  };
}

export type Standing<Row> = Record<'new' | 'present' | 'deleted', Row[]>;

/** Sorts rows by what this phone knows of their ids. */
export async function sortByStanding<Row extends { id: string }>(
  sql: Sql,
  kind: RowKind,
  rows: Row[],
): Promise<Standing<Row>> {
  const ids = rows.map(({ id }) => id);
  const known = await sql
    .select({ id: rowVersions.id, deleted: rowVersions.deleted })
    .from(rowVersions)
    .where(and(eq(rowVersions.kind, kind), isOneOf(rowVersions.id, ids)));
  const isDeleted = new Map(known.map(({ id, deleted }) => [id, deleted]));
  return {
    new: rows.filter(({ id }) => !isDeleted.has(id)),
    present: rows.filter(({ id }) => isDeleted.get(id) === false),
    deleted: rows.filter(({ id }) => isDeleted.get(id)),
  };
}

/**
 * Adds entries that this phone has never seen. Each is dated by its last edit and not by the
 * import, so it loses to any later edit that is still on its way from another phone.
 */
export async function addArchivedEntries(writer: Writer, rows: ArchivedEntry[]): Promise<void> {
  const copies = rows.map(({ id, updatedAt, ...fields }) =>
    applyEdit(
      undefined,
      { kind: 'entry', id, deleted: false, fields },
      { installId: writer.installId, now: Math.min(updatedAt, writer.now) },
    ),
  );
  await storeCopies(writer, copies);
  writer.touch('edits');
}
