import { greatest } from 'd3-array';
import { evidenceIn } from './evidence';
import type { Group } from './groups';
import { removing, type Series } from './series';

const MAX_SHORTLIST = 6;
/** A low bar: a factor is worth allowing for long before it is worth announcing. */
const MIN_ODDS = 0.3;

/** A factor under test, with its indicator put through the noise filter. */
export interface Suspect {
  group: Group;
  series: Series;
}

/** Takes the best-supported factor, removes what it explains, and repeats while any is left. */
export function shortlist(mood: Series, suspects: readonly Suspect[]): Suspect[] {
  const bar = Math.log(MIN_ODDS * suspects.length);
  const chosen: Suspect[] = [];
  let unexplained = mood;
  let waiting = suspects.map((suspect) => ({ suspect, rest: suspect.series }));

  for (;;) {
    const evidenceFor = evidenceIn(unexplained, chosen.length);
    const best = greatest(waiting, ({ rest }) => evidenceFor(rest));
    if (!best || evidenceFor(best.rest) < bar) return chosen;
    if (chosen.push(best.suspect) === MAX_SHORTLIST) return chosen;

    const remove = removing(best.rest);
    unexplained = remove(unexplained);
    waiting = waiting
      .filter((other) => other !== best)
      .map(({ suspect, rest }) => ({ suspect, rest: remove(rest) }));
  }
}
