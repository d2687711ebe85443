import { HOUR_MS, instantAt, MINUTE_MS, type LocalMoment } from '../../time/localTime';
import { Flaw } from '../problems';
import { createDateReader, type DateText } from './dates';
import { readTime } from './times';

/** When and where a file is being read. */
export interface HereAndNow {
  now: number;
  /** The UTC offset at an instant, for times that name no zone. */
  zone: (instant: number) => number;
}

export interface MomentText extends DateText {
  time: string;
}

const EASTERNMOST_OFFSET = 14 * 60;
const TIME_START = /[T\s](?=(?:오[전후]\s?)?\d{1,2}:\d\d)/;

/** Splits a cell that holds a date and then a time. */
export function splitMoment(text: string): MomentText {
  const index = text.search(TIME_START);
  if (index < 0) return { date: text, time: '' };
  return { date: text.slice(0, index), time: text.slice(index + 1) };
}

/** A reader for the dates and times of one file. It sees them all first, to learn their order. */
export function createMomentReader(
  column: MomentText[],
  { now, zone }: HereAndNow,
): (text: MomentText) => LocalMoment | Flaw {
  const readDate = createDateReader(column.map(({ date, day }) => ({ date: plain(date), day })));
  return (text) => {
    const date = readDate(plain(text.date));
    if (!date) return new Flaw('badDate', 'date', text.date);
    const time = readTime(plain(text.time));
    if (!time) return new Flaw('badTime', 'time', text.time);

    const minute = instantAt(date, time.minuteOfDay, (instant) => time.utcOffset ?? zone(instant));
    // Worked out backwards, so that an hour which daylight saving skipped still reads as written.
    const utcOffset = (Date.parse(date) - minute) / MINUTE_MS + time.minuteOfDay;
    const moment = { createdAt: minute + time.milliseconds, utcOffset };
    return time.utcOffset === null && moment.createdAt > now ? furtherEast(moment, now) : moment;
  };
}

/** The same clock time in the nearest zone that has reached it, if one has. */
function furtherEast(moment: LocalMoment, now: number): LocalMoment {
  const hours = Math.ceil((moment.createdAt - now) / HOUR_MS);
  const utcOffset = moment.utcOffset + hours * 60;
  if (utcOffset > EASTERNMOST_OFFSET) return moment;
  return { createdAt: moment.createdAt - hours * HOUR_MS, utcOffset };
}

/** Without narrow spaces and direction marks, and with Arabic and Persian digits as 0 to 9. */
function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
