import { clockTimeOf, MINUTE_MS, minutesOf, type LocalMoment } from '../time/localTime';

/** `2027-01-07T14:41:00+09:00`, with milliseconds only where there are some. */
export function writeTimestamp(instant: number, utcOffset: number): string {
  const wallClock = new Date(instant + utcOffset * MINUTE_MS).toISOString();
  const offset = `${utcOffset < 0 ? '-' : '+'}${clockTimeOf(Math.abs(utcOffset))}`;
  return wallClock.replace(/(\.000)?Z$/, offset);
}

/** Reads a valid ISO 8601 timestamp that ends in `Z` or an offset. */
export function readTimestamp(text: string): LocalMoment {
  const minutes = text.endsWith('Z') ? 0 : minutesOf(text.slice(-5));
  return { createdAt: Date.parse(text), utcOffset: text.at(-6) === '-' ? 0 - minutes : minutes };
}
