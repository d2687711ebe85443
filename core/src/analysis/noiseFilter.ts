import { DAY_MS, HOUR_MS } from '../time/localTime';
import type { History } from './groups';
import type { Series } from './series';

/** A feeling fades to about a third in this time. */
const CARRY_OVER_MS = 4 * HOUR_MS;
/** Nothing is assumed about a person's usual level, which makes an intercept unnecessary. */
const UNKNOWN_LEVEL = 1e8;

/** How mood wanders for no reason. Each variance is relative to that of a single moment. */
export interface Noise {
  /** A slow random walk, per day. */
  drift: number;
  /** Good and bad days: a level shared by the entries of one date. */
  day: number;
  /** What lingers from one check-in to the next. */
  carry: number;
}

/** What lies between an entry and the one before. */
export interface Gap {
  days: number;
  dayKept: 0 | 1;
  carryKept: number;
}

export interface NoiseFilter {
  /**
   * How far each value is from what the earlier ones led us to expect. These are uncorrelated and
   * equally spread, so ordinary least squares on them is generalised least squares on the values.
   */
  surprises: (values: Series) => Series;
  /** The log determinant of the covariance, which the likelihood needs. */
  logDeterminant: number;
}

export function gapsIn(history: History): Gap[] {
  return history.map((entry, row) => {
    const previous = history[row - 1] ?? entry;
    const elapsed = entry.createdAt - previous.createdAt;
    return {
      days: elapsed / DAY_MS,
      dayKept: entry.localDate === previous.localDate ? 1 : 0,
      carryKept: Math.exp(-elapsed / CARRY_OVER_MS),
    };
  });
}

/** How much of each surprise to credit to drift, day and carry. It depends on the times alone. */
function kalmanGains(gaps: readonly Gap[], noise: Noise) {
  // The covariance of the three hidden levels: their variances, then each pair.
  let [drift, day, carry] = [UNKNOWN_LEVEL, noise.day, noise.carry];
  let [driftDay, driftCarry, dayCarry] = [0, 0, 0];

  return gaps.map(({ days, dayKept, carryKept }) => {
    drift += noise.drift * days;
    day = noise.day + (day - noise.day) * dayKept;
    carry = noise.carry + (carry - noise.carry) * carryKept * carryKept;
    driftDay *= dayKept;
    driftCarry *= carryKept;
    dayCarry *= dayKept * carryKept;

    const withDrift = drift + driftDay + driftCarry;
    const withDay = driftDay + day + dayCarry;
    const withCarry = driftCarry + dayCarry + carry;
    const variance = withDrift + withDay + withCarry + 1;
    const toDrift = withDrift / variance;
    const toDay = withDay / variance;
    const toCarry = withCarry / variance;

    drift -= toDrift * withDrift;
    day -= toDay * withDay;
    carry -= toCarry * withCarry;
    driftDay -= toDrift * withDay;
    driftCarry -= toDrift * withCarry;
    dayCarry -= toDay * withCarry;
    return { dayKept, carryKept, toDrift, toDay, toCarry, spread: Math.sqrt(variance) };
  });
}

/** A Kalman filter for mood = drift + the day's level + carry-over + the moment. */
export function createNoiseFilter(gaps: readonly Gap[], noise: Noise): NoiseFilter {
  const steps = kalmanGains(gaps, noise);
  return {
    logDeterminant: 2 * steps.reduce((total, step) => total + Math.log(step.spread), 0),
    surprises(values) {
      const surprises = new Float64Array(steps.length);
      let [drift, day, carry] = [0, 0, 0];
      for (let row = 0; row < steps.length; row++) {
        const step = steps[row] as (typeof steps)[number];
        day *= step.dayKept;
        carry *= step.carryKept;
        const surprise = (values[row] as number) - drift - day - carry;
        drift += step.toDrift * surprise;
        day += step.toDay * surprise;
        carry += step.toCarry * surprise;
        surprises[row] = surprise / step.spread;
      }
      return surprises;
    },
  };
}
