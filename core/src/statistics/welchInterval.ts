import { studentt } from 'jstat';
import type { Interval } from './correlation';
import type { Summary } from './Tally';

/** No one places a mood more finely, so identical values must not pass for certainty. */
const MIN_SD = 0.05;

/** The interval of the first mean less the second, which misses the truth with chance `risk`. */
export function welchInterval(
  first: Summary | null,
  second: Summary | null,
  risk = 0.05,
): Interval | null {
  if (!first || !second || first.sd === null || second.sd === null) return null;
  const a = Math.max(first.sd, MIN_SD) ** 2 / first.count;
  const b = Math.max(second.sd, MIN_SD) ** 2 / second.count;
  const freedom = (a + b) ** 2 / (a ** 2 / (first.count - 1) + b ** 2 / (second.count - 1));
  const margin = studentt.inv(1 - risk / 2, freedom) * Math.sqrt(a + b);
  const difference = first.mean - second.mean;
  return { low: difference - margin, high: difference + margin };
}
