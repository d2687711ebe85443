import { DAY_MINUTES, dayNumber, MINUTE_MS, type LocalDate } from '../time/localTime';

const WIDEST_OFFSET_MINUTES = 14 * 60;

/** How the wall clock relates to UTC on a date and the night after. Minutes count from 1970. */
export interface ZonedDay {
  wallMidnight: number;
  offsetBefore: number;
  offsetAfter: number;
  /** The first minute of `offsetAfter`. */
  changesAt: number;
}

export function zonedDay(date: LocalDate, utcOffsetAt: (instant: number) => number): ZonedDay {
  const wallMidnight = dayNumber(date) * DAY_MINUTES;
  let unchangedAt = wallMidnight - WIDEST_OFFSET_MINUTES;
  let changesAt = wallMidnight + 2 * DAY_MINUTES + WIDEST_OFFSET_MINUTES;
  const offsetBefore = utcOffsetAt(unchangedAt * MINUTE_MS);
  const offsetAfter = utcOffsetAt(changesAt * MINUTE_MS);
  while (offsetBefore !== offsetAfter && changesAt - unchangedAt > 1) {
    const middle = Math.floor((unchangedAt + changesAt) / 2);
    if (utcOffsetAt(middle * MINUTE_MS) === offsetBefore) unchangedAt = middle;
    else changesAt = middle;
  }
  return { wallMidnight, offsetBefore, offsetAfter, changesAt };
}

/** When the clock really shows these minutes: never in a skipped hour, twice in a repeated one. */
export function realMinutes(wallMinutes: number[], day: ZonedDay): number[] {
  const under = (offset: number): number[] =>
    wallMinutes.map((minute) => day.wallMidnight + minute - offset);
  if (day.offsetBefore === day.offsetAfter) return under(day.offsetBefore);
  return [
    ...under(day.offsetBefore).filter((minute) => minute < day.changesAt),
    ...under(day.offsetAfter).filter((minute) => minute >= day.changesAt),
  ];
}
