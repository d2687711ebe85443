import { sum } from 'd3-array';
import { alsoHolding, type Adjustment } from './adjustment';
import type { Estimate } from './effect';
import { evidenceIn } from './evidence';
import { association, RELATED, type Group, type History } from './groups';
import type { NoiseFilter } from './noiseFilter';
import type { Series } from './series';
import type { Suspect } from './shortlist';
import { soften } from './soften';

/** A factor whose first and last days hold less of the history than this belongs to one stretch. */
const MOST_OF_HISTORY = 0.75;

export interface Hearing {
  history: History;
  filter: NoiseFilter;
  /** Pleasure, put through the filter. */
  mood: Series;
  unadjusted: Adjustment;
  shortlisted: readonly Suspect[];
  passedOver: readonly Suspect[];
}

export interface Finding {
  estimate: Estimate;
  /** The log Bayes factor against chance. */
  evidence: number;
  /** How much likelier the moods are if a related factor is the trigger instead. */
  rivalry: number;
}

/** The days from a group's first entry to its last, unless that is most of the history. */
function stretchOf({ entries }: Group, history: History): Series | null {
  const [first, last] = [entries[0]?.localDate ?? '', entries.at(-1)?.localDate ?? ''];
  const stretch = history.map(({ localDate }) => Number(localDate >= first && localDate <= last));
  return sum(stretch) < MOST_OF_HISTORY * history.length ? new Float64Array(stretch) : null;
}

function leastSquares(mood: Series, factor: Series, { product, freedom }: Adjustment): Estimate {
  const size = product(factor, factor);
  const difference = product(mood, factor) / size;
  const unexplained = Math.max(0, product(mood, mood) - difference ** 2 * size);
  return { difference, standardError: Math.sqrt(unexplained / freedom / size), freedom };
}

/** Tests one shortlisted factor with the others held fixed, and against those it could stand for. */
export function crossExamine({ group, series }: Suspect, hearing: Hearing): Finding {
  const { history, filter, mood, unadjusted, shortlisted, passedOver } = hearing;
  // Softened afresh, because a moment that another factor explains is no longer extreme.
  const weigh = (adjustment: Adjustment) => evidenceIn(soften(adjustment.rest(mood)), adjustment);
  const overall = shortlisted
    .filter((other) => other.group !== group)
    .reduce((adjustment, other) => alsoHolding(adjustment, other.series), unadjusted);
  const evidenceFor = weigh(overall);
  const evidence = evidenceFor(series);
  const rivals = passedOver.filter((other) => Math.abs(association(group, other.group)) >= RELATED);
  const rivalry = sum(rivals, (rival) => Math.exp(evidenceFor(rival.series) - evidence));

  const stretch = stretchOf(group, history);
  if (!stretch) return { estimate: leastSquares(mood, series, overall), evidence, rivalry };

  // A hotel seen only in one hard fortnight must stand out from the rest of that fortnight.
  const local = alsoHolding(overall, filter.surprises(stretch));
  return {
    estimate: leastSquares(mood, series, local),
    evidence: Math.min(evidence, weigh(local)(series)),
    rivalry,
  };
}
