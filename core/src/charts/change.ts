import { pairs, sum } from 'd3-array';
import { toFigure } from '../coach/facts';
import type { Axis } from '../mood/draft';
import type { DailyMood } from '../statistics/dailyMeans';
import type { PeriodStatistics } from '../statistics/periodStatistics';
import { tallyOf, type Summary } from '../statistics/Tally';
import { welchInterval } from '../statistics/welchInterval';

const MIN_DAYS = 3;
/** A smaller difference is not worth a headline, however sure it is. */
export const MIN_DIFFERENCE = 0.1;

export interface Change {
  earlierMean: number;
  difference: number;
  /** `unclear` is within the usual ups and downs. `untested` has too few days to judge. */
  verdict: 'higher' | 'lower' | 'unclear' | 'untested';
}

/**
 * Check-ins on one day share a mood, and a mood lingers into the next. So the evidence is counted
 * in days, and in fewer of them the more each resembles the one before.
 */
function evidenceIn(days: DailyMood[], axis: Axis): Summary | null {
  const values = days.flatMap((day) => day[axis] ?? []);
  const tally = tallyOf(values);
  const summary = tally.summarise();
  if (!summary || summary.count < MIN_DAYS) return null;

  const carried = sum(pairs(values, (a, b) => (a - tally.mean) * (b - tally.mean)));
  const lingering = carried > 0 ? carried / tally.squaredDeviations : 0;
  const count = (summary.count * (1 - lingering)) / (1 + lingering);
  return { ...summary, count: Math.max(MIN_DAYS, count) };
}

/** How an axis moved between two periods. Null when either has no value on it. */
export function changeOf(
  axis: Axis,
  current: PeriodStatistics,
  earlier: PeriodStatistics,
): Change | null {
  const [now, before] = [current[axis], earlier[axis]];
  if (!now || !before) return null;
  // From the means as they are shown, so that the figures on a page add up.
  const difference = toFigure(toFigure(now.mean) - toFigure(before.mean));
  const figures = { earlierMean: before.mean, difference };
  const interval = welchInterval(evidenceIn(current.days, axis), evidenceIn(earlier.days, axis));

  if (!interval) return { ...figures, verdict: 'untested' };
  if (interval.low > 0 && difference >= MIN_DIFFERENCE) return { ...figures, verdict: 'higher' };
  if (interval.high < 0 && difference <= -MIN_DIFFERENCE) return { ...figures, verdict: 'lower' };
  return { ...figures, verdict: 'unclear' };
}
