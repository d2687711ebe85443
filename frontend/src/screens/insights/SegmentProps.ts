import type { DateRange, LocalDate } from '@pado/core/time/localTime';

/** What the Insights screen tells each of its segments. */
export interface SegmentProps {
  today: LocalDate;
  /** From the first entry's date to the last's. */
  history: DateRange;
  /** How far back Trend and Space look. */
  recentDays: number;
  onRecentDays: (days: number) => void;
  /** Scrolls just far enough to show the page down to that depth. */
  onReveal: (depth: number) => void;
  /** The day that Calendar was asked to show. */
  calendarDate?: LocalDate;
  onOpenCalendar: (date: LocalDate) => void;
}
