import { rollup, sum } from 'd3-array';
import { toneOf, TONES, type PleasureTone } from '../mood/feelings';
import type { DailyMood } from '../statistics/dailyMeans';
import type { DateRange, LocalDate } from '../time/localTime';
import { isInRange, monthsAround } from '../time/periods';

export type LoggedDay = Pick<DailyMood, 'date' | 'count' | 'pleasure'>;

/** A month or a year of the calendar. */
export interface CalendarPage {
  range: DateRange;
  /** Oldest first. */
  days: LoggedDay[];
  /** Of check-ins, as is the mean. */
  count: number;
  pleasure: number | null;
  dayCounts: Record<PleasureTone, number>;
  /** The tone of more than half of the logged days. */
  mainTone: PleasureTone | null;
}

export function calendarPage(range: DateRange, days: LoggedDay[]): CalendarPage {
  const count = sum(days, (day) => day.count);
  const tones = rollup(days, (same) => same.length, toneOf);
  const dayCounts = { low: 0, neutral: 0, high: 0, ...Object.fromEntries(tones) };
  return {
    range,
    days,
    count,
    pleasure: count > 0 ? sum(days, (day) => day.count * day.pleasure) / count : null,
    dayCounts,
    mainTone: TONES.find((tone) => 2 * dayCounts[tone] > days.length) ?? null,
  };
}

export function monthPages({ range, days }: CalendarPage): CalendarPage[] {
  return monthsAround(range.start).map((month) =>
    calendarPage(
      month,
      days.filter(({ date }) => isInRange(date, month)),
    ),
  );
}

export function daysByDate({ days }: CalendarPage): Map<LocalDate, LoggedDay> {
  return new Map(days.map((day) => [day.date, day]));
}
