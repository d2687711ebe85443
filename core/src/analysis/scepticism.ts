import type { Group } from './groups';

const WELL_SEEN_DAYS = 12;
export const SETTLED_HISTORY_DAYS = 28;
const WEEKDAY_DOUBT = 2;

/**
 * The odds against a factor being a trigger, before its moods are looked at. The constants are set
 * by simulation; `npm run bench -- errorRates` shows what changing one does.
 */
export function oddsAgainst(group: Group, factorsTried: number, historyDays: number): number {
  const seldomSeen = Math.max(1, WELL_SEEN_DAYS / group.days) ** 2;
  // A young history changes a lot each day, so a person who looks daily gives chance many tries.
  const young = Math.max(1, SETTLED_HISTORY_DAYS / historyDays) ** 3;
  // A weekday is the one factor that can never be compared with the rest of the same day.
  const wholeDays = group.factor.kind === 'weekday' ? WEEKDAY_DOUBT : 1;
  return factorsTried * seldomSeen * young * wholeDays;
}
