import {
  addDays,
  datesIn,
  lastDays,
  weekdayOf,
  WEEKDAYS,
  type DateRange,
  type LocalDate,
} from './localTime';

/** Any seven days, or a calendar month. */
export interface Period {
  kind: 'weekly' | 'monthly';
  range: DateRange;
}

const daysSinceSunday = (date: LocalDate) => WEEKDAYS.indexOf(weekdayOf(date));

export function isInRange(date: LocalDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

export function monthOf(date: LocalDate): DateRange {
  const firstOf = (day: LocalDate) => `${day.slice(0, 7)}-01`;
  const start = firstOf(date);
  return { start, end: addDays(firstOf(addDays(start, 31)), -1) };
}

export function yearOf(date: LocalDate): DateRange {
  const year = date.slice(0, 4);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** The twelve months of a date's year. */
export function monthsAround(date: LocalDate): DateRange[] {
  const { start } = yearOf(date);
  return Array.from({ length: 12 }, (_, month) => monthOf(addDays(start, 31 * month)));
}

/** A month as a grid seven wide from Sunday: one null for each weekday before its first date. */
export function monthSlots(date: LocalDate): (LocalDate | null)[] {
  const month = monthOf(date);
  return [...Array<null>(daysSinceSunday(month.start)).fill(null), ...datesIn(month)];
}

/**
 * The report that a date belongs to. The unfinished week stands for the last seven days. Earlier
 * weeks run from Sunday, so that they, and what was written about them, stay put as days pass.
 */
export function periodAt(kind: Period['kind'], date: LocalDate, today: LocalDate): Period {
  if (kind === 'monthly') return { kind, range: monthOf(date) };
  const saturday = addDays(date, 6 - daysSinceSunday(date));
  return { kind, range: lastDays(7, saturday < today ? saturday : today) };
}

export function rangeBefore({ kind, range }: Period): DateRange {
  const end = addDays(range.start, -1);
  return kind === 'weekly' ? lastDays(7, end) : monthOf(end);
}
