import { HOUR_MS, type LocalDate, localDateAt } from '../time/localTime';

/** From one instant up to, but not including, another. */
export interface Period {
  start: number;
  end: number;
}

/** Lying awake for longer than this ends a night. */
const LONGEST_WAKING_MS = 2 * HOUR_MS;

interface Sleep {
  wokeAt: number;
  asleepMs: number;
}

/**
 * Hours asleep by the date of waking. Time that a phone and a watch both recorded counts once, and
 * a broken night stays whole, so the part before midnight is not credited to the day before.
 */
export function sleepHoursByDate(
  asleep: Period[],
  utcOffsetAt: (instant: number) => number,
): Map<LocalDate, number> {
  const hours = new Map<LocalDate, number>();
  for (const { wokeAt, asleepMs } of joinIntoSleeps(asleep)) {
    const date = localDateAt(wokeAt, utcOffsetAt(wokeAt));
    hours.set(date, (hours.get(date) ?? 0) + asleepMs / HOUR_MS);
  }
  return hours;
}

function joinIntoSleeps(asleep: Period[]): Sleep[] {
  const inOrder = asleep.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start);
  const sleeps: Sleep[] = [];
  for (const { start, end } of inOrder) {
    const sleep = sleeps.at(-1);
    if (!sleep || start - sleep.wokeAt > LONGEST_WAKING_MS) {
      sleeps.push({ wokeAt: end, asleepMs: end - start });
    } else if (end > sleep.wokeAt) {
      sleep.asleepMs += end - Math.max(start, sleep.wokeAt);
      sleep.wokeAt = end;
    }
  }
  return sleeps;
}
