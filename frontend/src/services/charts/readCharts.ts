import { calendarPage, type CalendarPage } from '@pado/core/charts/calendar';
import { reportOf, sourceRangeOf, type Report } from '@pado/core/charts/report';
import { trendOf, type Trend } from '@pado/core/charts/trend';
import { addDays, lastDays, type DateRange, type LocalDate } from '@pado/core/time/localTime';
import type { Period } from '@pado/core/time/periods';
import { readEntries } from '../../database/entries';
import { readHealthDays } from '../../database/healthDays';
import { readLoggedDays } from '../../database/loggedDays';
import type { Session } from '../session/Session';

export function readTrend({ db }: Session, days: number, today: LocalDate): Promise<Trend> {
  const range = lastDays(days, today);
  return db.read(async (sql) =>
    trendOf(range, {
      entries: await readEntries(sql, range),
      earlierEntries: await readEntries(sql, lastDays(days, addDays(today, -days))),
      healthDays: await readHealthDays(sql, range),
    }),
  );
}

export function readCalendarPage({ db }: Session, range: DateRange): Promise<CalendarPage> {
  return db.read(async (sql) => calendarPage(range, await readLoggedDays(sql, range)));
}

export function readReport({ db }: Session, period: Period): Promise<Report> {
  const source = sourceRangeOf(period);
  return db.read(async (sql) =>
    reportOf(period, await readEntries(sql, source), await readHealthDays(sql, source)),
  );
}
