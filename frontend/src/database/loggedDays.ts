import type { LoggedDay } from '@pado/core/charts/calendar';
import type { DateRange, LocalDate } from '@pado/core/time/localTime';
import { yearOf } from '@pado/core/time/periods';
import { and, asc, avg, count, desc, gt, lt } from 'drizzle-orm';
import type { Sql } from './Database';
import { isShown, isWithin, readFirstDate } from './entries';
import { entries } from './tables/content';

const { localDate: date } = entries;

/** Oldest first. SQLite does the sums, so a year costs 365 rows however much was logged. */
export function readLoggedDays(sql: Sql, range: DateRange): Promise<LoggedDay[]> {
  return sql
    .select({ date, count: count(), pleasure: avg(entries.pleasure).mapWith(Number) })
    .from(entries)
    .where(and(isShown, isWithin(range)))
    .groupBy(date)
    .orderBy(date);
}

/** The closest logged date on each side of a range. */
export async function readNeighbours(
  sql: Sql,
  { start, end }: DateRange,
): Promise<{ before?: LocalDate; after?: LocalDate }> {
  return {
    before: await readFirstDate(sql, desc(date), lt(date, start)),
    after: await readFirstDate(sql, asc(date), gt(date, end)),
  };
}

/** The last logged date of each year that has one, newest first, at one index seek a year. */
export async function readYearEnds(sql: Sql): Promise<LocalDate[]> {
  const ends: LocalDate[] = [];
  let end = await readFirstDate(sql, desc(date));
  while (end) {
    ends.push(end);
    end = await readFirstDate(sql, desc(date), lt(date, yearOf(end).start));
  }
  return ends;
}
