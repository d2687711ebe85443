import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** A calendar date as the person lived it, `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** An instant with the UTC offset it happened in, whatever the phone's zone is later. */
export interface LocalMoment {
  createdAt: number;
  /** Minutes east of UTC: 540 in Seoul. */
  utcOffset: number;
}

export const localDateSchema = z.iso.date();
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));
export const utcOffsetSchema = z.int().min(-840).max(840);
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export function localDateAt(instant: number, utcOffset: number): LocalDate {
  return new Date(instant + utcOffset * MINUTE_MS).toISOString().slice(0, 10);
}

export function minuteOfDayAt(instant: number, utcOffset: number): number {
  return (Math.floor(instant / MINUTE_MS) + utcOffset + DAY_MINUTES) % DAY_MINUTES;
}

export function dayPartAt(instant: number, utcOffset: number): DayPart {
  const hour = minuteOfDayAt(instant, utcOffset) / 60;
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 11) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The instant at which the wall clock shows this time. `offsetAt` knows the zone's rules. */
export function instantAt(
  date: LocalDate,
  minuteOfDay: number,
  offsetAt: (instant: number) => number,
): number {
  const wallClock = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const firstGuess = wallClock - offsetAt(wallClock) * MINUTE_MS;
  return wallClock - offsetAt(firstGuess) * MINUTE_MS;
}

/** Minutes since midnight of an `HH:mm` time. */
export function minutesOf(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function clockTimeOf(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** Days since 1970-01-01. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return localDateAt(Date.parse(date) + days * DAY_MS, 0);
}

export function weekdayOf(date: LocalDate): Weekday {
  return WEEKDAYS[new Date(date).getUTCDay()] as Weekday;
}

/** The `days` dates that end with `end`. */
export function lastDays(days: number, end: LocalDate): DateRange {
  return { start: addDays(end, 1 - days), end };
}

/** Days since the range began. */
export function positionIn({ start }: DateRange, date: LocalDate): number {
  return dayNumber(date) - dayNumber(start);
}

export function lengthOf(range: DateRange): number {
  return positionIn(range, range.end) + 1;
}

export function datesIn(range: DateRange): LocalDate[] {
  return Array.from({ length: lengthOf(range) }, (_, index) => addDays(range.start, index));
}

export function countDays(entries: readonly { localDate: LocalDate }[]): number {
  return new Set(entries.map((entry) => entry.localDate)).size;
}
