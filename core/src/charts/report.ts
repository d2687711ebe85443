import { sort } from 'd3-array';
import type { Entry } from '../model/entry';
import type { HealthDay } from '../model/health';
import type { Axis } from '../mood/draft';
import { MIN_PAIRED_DAYS, type Correlation } from '../statistics/correlation';
import { periodStatistics, type PeriodStatistics } from '../statistics/periodStatistics';
import { welchInterval } from '../statistics/welchInterval';
import { DAY_PARTS, lastDays, type DateRange, type DayPart } from '../time/localTime';
import { isInRange, rangeBefore, type Period } from '../time/periods';
import { changeOf, MIN_DIFFERENCE, type Change } from './change';

/** A week that is short of paired days takes its correlations from this many. */
export const WIDENED_DAYS = 30;
const MIN_ENTRIES_IN_PART = 4;

export interface HealthFigure extends Correlation {
  measure: 'steps' | 'sleep';
  isWidened?: boolean;
}

export interface Report extends Period {
  entries: Entry[];
  statistics: PeriodStatistics;
  changes: Record<Axis, Change | null>;
  /** The two parts of the day furthest apart, if chance does not explain the distance. */
  contrast: { brightest: DayPart; heaviest: DayPart } | null;
  /** Only the measures with a reading on some logged day. */
  health: HealthFigure[];
}

function contrastOf({ dayParts }: PeriodStatistics): Report['contrast'] {
  const attested = DAY_PARTS.flatMap((part) => {
    const summary = dayParts[part];
    return summary && summary.count >= MIN_ENTRIES_IN_PART ? { part, ...summary } : [];
  });
  const [low, ...others] = sort(attested, ({ mean }) => mean);
  const high = others.at(-1);
  if (!low || !high || high.mean - low.mean < MIN_DIFFERENCE) return null;
  // The widest of several gaps is wide by luck more often, so the pairs share the risk.
  const pairCount = (attested.length * others.length) / 2;
  const interval = welchInterval(high, low, 0.05 / pairCount);
  return interval && interval.low > 0 ? { brightest: high.part, heaviest: low.part } : null;
}

/** The dates that a report draws on: its own, the period before, and a week's widened days. */
export function sourceRangeOf(period: Period): DateRange {
  const { end } = period.range;
  if (period.kind === 'weekly') return lastDays(WIDENED_DAYS, end);
  return { start: rangeBefore(period).start, end };
}

/** Takes the entries and health days of `sourceRangeOf(period)`. */
export function reportOf(period: Period, source: Entry[], healthDays: HealthDay[]): Report {
  const within = (range: DateRange) =>
    source.filter(({ localDate }) => isInRange(localDate, range));
  const entries = within(period.range);
  const statistics = periodStatistics(entries, healthDays);
  const earlier = periodStatistics(within(rangeBefore(period)));
  const widened = period.kind === 'weekly' ? periodStatistics(source, healthDays) : statistics;

  const health = (['steps', 'sleep'] as const).map((measure) => {
    const { pairedDays } = statistics[measure];
    const isWidened = pairedDays < Math.min(MIN_PAIRED_DAYS, widened[measure].pairedDays);
    return { ...(isWidened ? widened : statistics)[measure], measure, isWidened };
  });
  return {
    ...period,
    entries,
    statistics,
    changes: {
      pleasure: changeOf('pleasure', statistics, earlier),
      arousal: changeOf('arousal', statistics, earlier),
      dominance: changeOf('dominance', statistics, earlier),
    },
    contrast: contrastOf(statistics),
    health: health.filter(({ pairedDays }) => pairedDays > 0),
  };
}
