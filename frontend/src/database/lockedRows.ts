import { PAGE_ROWS } from '@pado/core/sync/limits';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import type { KnownRow } from '@pado/core/sync/syncRow';
import { and, count, sql as fragment, like, or } from 'drizzle-orm';
import { findCopies, hasCopy } from './copies';
import type { Sql } from './Database';
import { isLocked, rowVersions } from './tables/rowVersions';

const { kind, id, locked, rivals } = rowVersions;

export interface LockedCounts {
  notes: number;
  places: number;
}

/** How many entries have a note, and how many a place, that this phone cannot open. */
export async function countLocked(sql: Sql): Promise<LockedCounts> {
  const [counts = { notes: 0, places: 0 }] = await sql
    .select({
      notes: count(fragment`${locked} -> 'note'`),
      places: count(fragment`${locked} -> 'location'`),
    })
    .from(rowVersions)
    .where(and(isLocked, fragment`${kind} = 'entry'`));
  return counts;
}

export function hasLocked(sql: Sql): Promise<boolean> {
  return hasCopy(sql, isLocked);
}

/** Whether a locked envelope, in a row or in one of its rivals, names any of these keys. */
export function awaitsAnyKey(sql: Sql, keyIds: string[]): Promise<boolean> {
  const patterns = keyIds.map((keyId) => `%.${keyId}.%`);
  return hasCopy(sql, or(...patterns.flatMap((key) => [like(locked, key), like(rivals, key)])));
}

/** A page of the rows that have a locked part. */
export function readLocked(sql: Sql, after: KnownRow | undefined): Promise<LocalCopy[]> {
  const isNext = after && fragment`(${kind}, ${id}) > (${after.kind}, ${after.id})`;
  return findCopies(sql, and(isLocked, isNext), PAGE_ROWS);
}
