import { countDays } from '../time/localTime';
import type { Group, History } from './groups';

/** A history is settled once it reaches either of these. */
export const SETTLED = { days: 28, entries: 75 };
const WELL_SEEN_DAYS = 12;
const WEEKDAY_DOUBT = 2;

/**
 * Gives a function for the odds against a factor being a trigger, before its moods are looked at.
 * The constants are set by simulation: `npm run bench -- errorRates` shows what changing one does.
 */
export function scepticismFor(history: History, factorsTried: number): (group: Group) => number {
  const days = countDays(history);
  // A young history changes a lot each day, so a person who looks daily gives chance many tries.
  const young = Math.max(1, Math.min(SETTLED.days / days, SETTLED.entries / history.length)) ** 3;
  const wellSeen = Math.min(WELL_SEEN_DAYS, days / 2);

  return (group) => {
    const seldomSeen = Math.max(1, wellSeen / group.days) ** 2;
    // A weekday is the one factor that can never be compared with the rest of the same day.
    const wholeDays = group.factor.kind === 'weekday' ? WEEKDAY_DOUBT : 1;
    return factorsTried * young * seldomSeen * wholeDays;
  };
}
