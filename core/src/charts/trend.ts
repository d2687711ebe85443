import { sum } from 'd3-array';
import type { HealthDay } from '../model/health';
import type { Axis } from '../mood/draft';
import {
  periodStatistics,
  type CountedEntry,
  type PeriodStatistics,
} from '../statistics/periodStatistics';
import { lengthOf, positionIn, type DateRange, type LocalDate } from '../time/localTime';
import { changeOf, type Change } from './change';

/** Days on each side that a smoothed day draws on. */
const SMOOTHING_REACH = 3;

export interface Trend {
  range: DateRange;
  /** Days in the range, logged or not. */
  length: number;
  statistics: PeriodStatistics;
  /** Of Pleasure, from as many days before. */
  change: Change | null;
}

export interface TrendPoint {
  date: LocalDate;
  /** Days since the range began. */
  position: number;
  value: number;
}

interface TrendSource {
  entries: CountedEntry[];
  earlierEntries: CountedEntry[];
  healthDays: HealthDay[];
}

export function trendOf(range: DateRange, source: TrendSource): Trend {
  const statistics = periodStatistics(source.entries, source.healthDays);
  const change = changeOf('pleasure', statistics, periodStatistics(source.earlierEntries));
  return { range, length: lengthOf(range), statistics, change };
}

/** An axis's daily means, in runs of consecutive days. A day without a value ends the run. */
export function runsOf({ range, statistics }: Trend, axis: Axis): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  let run: TrendPoint[] = [];
  for (const { date, [axis]: value } of statistics.days) {
    if (value === null) continue;
    const position = positionIn(range, date);
    if (run.at(-1)?.position !== position - 1) runs.push((run = []));
    run.push({ date, position, value });
  }
  return runs;
}

/** Each day as a mean of the week around it, nearer days weighing more. It never spans a gap. */
export function smoothed(run: TrendPoint[]): TrendPoint[] {
  return run.map((day, index) => {
    const week = run.slice(Math.max(0, index - SMOOTHING_REACH), index + SMOOTHING_REACH + 1);
    const weight = ({ position }: TrendPoint) =>
      SMOOTHING_REACH + 1 - Math.abs(position - day.position);
    return { ...day, value: sum(week, (other) => weight(other) * other.value) / sum(week, weight) };
  });
}
