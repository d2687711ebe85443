import type { Entry, ListedEntry } from '@pado/core/model/entry';
import { addDays, type DateRange, type LocalDate } from '@pado/core/time/localTime';
import { sort } from 'd3-array';
import {
  and,
  asc,
  between,
  desc,
  eq,
  getTableColumns,
  gte,
  isNull,
  ne,
  sql as fragment,
  type SQL,
} from 'drizzle-orm';
import { isOneOf } from './content';
import type { Sql } from './Database';
import { entries } from './tables/content';
import { rowVersions } from './tables/rowVersions';

const { hiddenAt, ...entryColumns } = getTableColumns(entries);

/** Leaves out entries whose deletion can still be undone. Every read of entries needs it. */
export const isShown = isNull(hiddenAt);

export function isWithin({ start, end }: DateRange): SQL {
  return between(entries.localDate, start, end);
}

/** Oldest first. */
export function readEntries(sql: Sql, range: DateRange): Promise<Entry[]> {
  return sql
    .select(entryColumns)
    .from(entries)
    .where(and(isShown, isWithin(range)))
    .orderBy(entries.localDate, entries.createdAt);
}

/** Newest first, each with its sync state. */
export function listEntries(sql: Sql, where: SQL | undefined, limit = -1): Promise<ListedEntry[]> {
  return sql
    .select({
      ...entryColumns,
      updatedAt: rowVersions.updatedAt,
      syncState: fragment<ListedEntry['syncState']>`case
        when ${rowVersions.rivals} is not null then 'conflict'
        when ${rowVersions.unsent} then 'local'
        else 'synced' end`,
      isLocked: fragment`${rowVersions.locked} is not null`.mapWith(Boolean),
    })
    .from(entries)
    .crossJoin(rowVersions) // Makes SQLite walk the entries' own index, and stop at the limit.
    .where(and(eq(rowVersions.kind, 'entry'), eq(rowVersions.id, entries.id), isShown, where))
    .orderBy(desc(entries.localDate), desc(entries.createdAt), desc(entries.id))
    .limit(limit);
}

/** The last ones made. After a flight west, they can be dated up to two days before older ones. */
export async function listLatestEntries(
  sql: Sql,
  count: number,
  where?: SQL,
): Promise<ListedEntry[]> {
  const last = (await listEntries(sql, where, count)).at(-1);
  if (!last) return [];
  const near = await listEntries(
    sql,
    and(where, gte(entries.localDate, addDays(last.localDate, -2))),
  );
  return sort(near, ({ createdAt }) => -createdAt).slice(0, count);
}

export function listEntriesOn(sql: Sql, date: LocalDate): Promise<ListedEntry[]> {
  return listEntries(sql, eq(entries.localDate, date));
}

export function listEntriesById(sql: Sql, ids: readonly string[]): Promise<ListedEntry[]> {
  return listEntries(sql, isOneOf(entries.id, ids));
}

/** What the free limit counts: entries awaiting Undo too, but none that were imported. */
export function countCheckInsOn(sql: Sql, date: LocalDate): Promise<number> {
  return sql.$count(entries, and(eq(entries.localDate, date), ne(entries.source, 'import')));
}

/** How many entries there are, counting no further than `limit`. */
export async function countEntriesUpTo(sql: Sql, limit: number): Promise<number> {
  const found = await sql.select({ id: entries.id }).from(entries).where(isShown).limit(limit);
  return found.length;
}

export async function readFirstDate(
  sql: Sql,
  order: SQL,
  where?: SQL,
): Promise<LocalDate | undefined> {
  const dates = sql.select({ date: entries.localDate }).from(entries).where(and(isShown, where));
  const [first] = await dates.orderBy(order).limit(1);
  return first?.date;
}

/** From the first entry's date to the last's, or null in an empty app. */
export async function readHistorySpan(sql: Sql): Promise<DateRange | null> {
  const start = await readFirstDate(sql, asc(entries.localDate));
  const end = await readFirstDate(sql, desc(entries.localDate));
  return start && end ? { start, end } : null;
}
