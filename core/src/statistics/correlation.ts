import { mean, sum } from 'd3-array';
import type { HealthDay } from '../model/health';
import { clamp } from '../numbers';
import type { DailyMood } from './dailyMeans';

export const MIN_PAIRED_DAYS = 7;

const Z_95 = 1.959964;
/** A sum of squares below this is rounding error, not variation. */
const NO_VARIATION = 1e-18;

export interface Interval {
  low: number;
  high: number;
}

export interface Correlation {
  pairedDays: number;
  /** Pearson's r. Null under 7 paired days, or when either side never varies. */
  r: number | null;
  /** The 95% interval of r, by Fisher's transformation. */
  interval: Interval | null;
  /** Whether the interval excludes zero. */
  isLink: boolean;
}

type Pair = { x: number; y: number };

function pearson(pairs: Pair[]): number | null {
  const meanX = mean(pairs, ({ x }) => x) ?? 0;
  const meanY = mean(pairs, ({ y }) => y) ?? 0;
  const squaresX = sum(pairs, ({ x }) => (x - meanX) ** 2);
  const squaresY = sum(pairs, ({ y }) => (y - meanY) ** 2);
  if (Math.min(squaresX, squaresY) < NO_VARIATION) return null;
  const r = sum(pairs, ({ x, y }) => (x - meanX) * (y - meanY)) / Math.sqrt(squaresX * squaresY);
  return clamp(r, -1, 1);
}

/** How daily mean Pleasure moves with a health measure, over the days that have both. */
export function healthCorrelation(
  days: readonly Pick<DailyMood, 'date' | 'pleasure'>[],
  healthDays: readonly HealthDay[],
  measure: 'steps' | 'sleepHours',
): Correlation {
  const readings = new Map(healthDays.map((day) => [day.date, day[measure]]));
  const pairs = days.flatMap(({ date, pleasure }) => {
    const reading = readings.get(date) ?? null;
    return reading === null ? [] : { x: reading, y: pleasure };
  });
  const pairedDays = pairs.length;
  const r = pairedDays < MIN_PAIRED_DAYS ? null : pearson(pairs);
  if (r === null) return { pairedDays, r, interval: null, isLink: false };

  const margin = Z_95 / Math.sqrt(pairedDays - 3);
  const low = Math.tanh(Math.atanh(r) - margin);
  const high = Math.tanh(Math.atanh(r) + margin);
  return { pairedDays, r, interval: { low, high }, isLink: low > 0 || high < 0 };
}
