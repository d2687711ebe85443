import type { Locale } from '@pado/core/model/settings';
import { toHundredths } from '@pado/core/numbers';
import {
  addDays,
  clockTimeOf,
  minuteOfDayAt,
  WEEKDAYS,
  type DateRange,
  type LocalDate,
  type LocalMoment,
  type Weekday,
} from '@pado/core/time/localTime';
import dayjs from 'dayjs';
import 'dayjs/locale/ko.js';
import { translatorFor } from './translate';

const PATTERNS = {
  full: { en: 'dddd, MMMM D, YYYY', ko: 'YYYY년 M월 D일 dddd' },
  long: { en: 'dddd, MMMM D', ko: 'M월 D일 dddd' },
  short: { en: 'ddd, MMM D', ko: 'M월 D일 (ddd)' },
  day: { en: 'MMM D', ko: 'M월 D일' },
  dayWithYear: { en: 'MMM D, YYYY', ko: 'YYYY년 M월 D일' },
  month: { en: 'MMM', ko: 'M월' },
  monthWithYear: { en: 'MMMM YYYY', ko: 'YYYY년 M월' },
  year: { en: 'YYYY', ko: 'YYYY년' },
};
export type DateStyle = keyof typeof PATTERNS;

const TIME_PATTERN = { en: 'h:mm A', ko: 'A h:mm' };

/** A Sunday on which no zone changed its clocks. */
const PLAIN_SUNDAY = '2001-01-07';

export interface Format {
  date: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday", or the date, with its year if that is not this one. */
  relativeDate: (date: LocalDate, today: LocalDate) => string;
  range: (range: DateRange, style?: DateStyle) => string;
  weekday: (weekday: Weekday, length: 'short' | 'long') => string;
  /** The clock time at which it happened, wherever the phone is now. */
  time: (moment: LocalMoment) => string;
  /** From `HH:mm`. */
  clockTime: (clockTime: string) => string;
  number: (value: number) => string;
  /** A value from −1 to 1: "+0.32". */
  signed: (value: number) => string;
  duration: (minutes: number) => string;
}

function createFormat(locale: Locale): Format {
  const t = translatorFor(locale, 'common');
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const print = (date: LocalDate, time: string, pattern: string): string =>
    dayjs(`${date}T${time}`).locale(locale).format(pattern);
  const date: Format['date'] = (day, style) => print(day, '12:00', PATTERNS[style][locale]);
  const clockTime: Format['clockTime'] = (time) => print(PLAIN_SUNDAY, time, TIME_PATTERN[locale]);

  return {
    date,
    clockTime,
    relativeDate: (day, today) => {
      if (day === today) return t('today');
      if (day === addDays(today, -1)) return t('yesterday');
      return date(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'dayWithYear');
    },
    range: ({ start, end }, style = 'day') =>
      t('range', { start: date(start, style), end: date(end, style) }),
    weekday: (weekday, length) => {
      const day = addDays(PLAIN_SUNDAY, WEEKDAYS.indexOf(weekday));
      return print(day, '12:00', length === 'long' ? 'dddd' : 'ddd');
    },
    time: ({ createdAt, utcOffset }) => clockTime(clockTimeOf(minuteOfDayAt(createdAt, utcOffset))),
    number: (value) => numbers.format(value),
    signed: (value) => {
      const digits = Math.abs(toHundredths(value)).toFixed(2);
      return digits === '0.00' ? digits : `${value > 0 ? '+' : '−'}${digits}`;
    },
    duration: (exactMinutes) => {
      const hours = Math.floor(Math.round(exactMinutes) / 60);
      const minutes = Math.round(exactMinutes) % 60;
      if (hours === 0) return t('minutes', { minutes });
      return minutes === 0 ? t('hours', { hours }) : t('hoursAndMinutes', { hours, minutes });
    },
  };
}

const FORMATS: Record<Locale, Format> = { en: createFormat('en'), ko: createFormat('ko') };

export function formatFor(locale: Locale): Format {
  return FORMATS[locale];
}
