import { studentt } from 'jstat';
import type { Trigger } from './trigger';

/** The mean size of an effect before any data is seen: most things matter little. */
const USUAL_EFFECT = 0.12;
/** No two points on the Pleasure axis are further apart. */
const WIDEST = 2;

/** A measured difference in Pleasure. */
export interface Estimate {
  difference: number;
  standardError: number;
  freedom: number;
}

/**
 * Whatever stands out among many factors has usually had some luck, so it is drawn towards zero:
 * much when it is uncertain, hardly at all when it is large or well measured.
 */
export function cautiousEffect({ difference, standardError }: Estimate): number {
  const priorVariance = USUAL_EFFECT * Math.abs(difference);
  return difference === 0 ? 0 : (difference * priorVariance) / (priorVariance + standardError ** 2);
}

export function effectWithRange(estimate: Estimate): Pick<Trigger, 'effect' | 'range'> {
  const effect = cautiousEffect(estimate);
  const margin = studentt.inv(0.975, estimate.freedom) * estimate.standardError;
  const low = Math.max(-WIDEST, effect - margin);
  const high = Math.min(WIDEST, effect + margin);
  return { effect, range: { low, high } };
}
