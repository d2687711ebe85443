import { greatest } from 'd3-array';
import { alsoHolding, type Adjustment } from './adjustment';
import { evidenceIn } from './evidence';
import type { Group } from './groups';
import type { Series } from './series';

const MAX_SHORTLIST = 6;
/** A low bar: a factor is worth allowing for long before it is worth announcing. */
const MIN_ODDS = 0.3;

/** A factor under test, with its indicator put through the noise filter. */
export interface Suspect {
  group: Group;
  series: Series;
}

/** Takes the best-supported factor, holds it fixed, and repeats while any has support left. */
export function shortlist(
  mood: Series,
  suspects: readonly Suspect[],
  start: Adjustment,
): Suspect[] {
  const bar = Math.log(MIN_ODDS * suspects.length);
  const chosen: Suspect[] = [];
  let adjustment = start;

  while (chosen.length < MAX_SHORTLIST) {
    const evidenceFor = evidenceIn(mood, adjustment);
    const waiting = suspects.filter((suspect) => !chosen.includes(suspect));
    const best = greatest(waiting, ({ series }) => evidenceFor(series));
    if (!best || evidenceFor(best.series) < bar) break;
    chosen.push(best);
    adjustment = alsoHolding(adjustment, best.series);
  }
  return chosen;
}
