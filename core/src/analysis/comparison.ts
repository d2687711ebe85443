import { tallyOf } from '../statistics/Tally';
import { countDays } from '../time/localTime';
import type { Estimate } from './effect';
import type { Group, History } from './groups';

const CANDIDATE_DISTANCE = 0.25;
/** Keeps a difference of exactly 0.25 from being lost to binary fractions. */
const ROUNDING = 1e-9;
/** A finger on the pad is no more exact than this, however alike the values look. */
const MIN_SPREAD = 0.05;

/** A group beside all other entries, with nothing allowed for. */
export interface Comparison {
  meanWith: number;
  meanWithout: number;
  nWithout: number;
  estimate: Estimate;
}

export function meanPleasure(entries: History): number {
  return entries.reduce((total, entry) => total + entry.pleasure, 0) / entries.length;
}

export function isCandidate(group: Group, overallMean: number): boolean {
  return Math.abs(meanPleasure(group.entries) - overallMean) >= CANDIDATE_DISTANCE - ROUNDING;
}

const tally = (entries: History) => tallyOf(entries.map((entry) => entry.pleasure));

export function compareWithRest(group: Group, history: History): Comparison {
  const rest = history.filter((_, row) => group.indicator[row] === 0);
  const [inside, outside] = [tally(group.entries), tally(rest)];
  const freedom = history.length - 2;
  const spread = Math.sqrt((inside.squaredDeviations + outside.squaredDeviations) / freedom);
  // Entries of one day resemble each other, so a day counts as one observation.
  const scarcity = Math.sqrt(1 / group.days + 1 / countDays(rest));
  return {
    meanWith: inside.mean,
    meanWithout: outside.mean,
    nWithout: rest.length,
    estimate: {
      difference: inside.mean - outside.mean,
      standardError: Math.max(spread, MIN_SPREAD) * scarcity,
      freedom,
    },
  };
}
