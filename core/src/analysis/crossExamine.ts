import { sum } from 'd3-array';
import type { Estimate } from './effect';
import { evidenceIn, freedomOf } from './evidence';
import { association, RELATED, type Group, type History } from './groups';
import type { NoiseFilter } from './noiseFilter';
import { dot, removingAll, type Series } from './series';
import type { Suspect } from './shortlist';

/** A factor whose first and last days hold less of the history than this belongs to one stretch. */
const MOST_OF_HISTORY = 0.75;

export interface Hearing {
  history: History;
  filter: NoiseFilter;
  /** Pleasure, put through the filter. */
  mood: Series;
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

function measure(suspect: Suspect, mood: Series, heldFixed: readonly Series[]) {
  const adjust = removingAll(heldFixed);
  const [moodLeft, factorLeft] = [adjust(mood), adjust(suspect.series)];
  const evidenceFor = evidenceIn(moodLeft, heldFixed.length);
  const size = dot(factorLeft, factorLeft);
  const difference = dot(factorLeft, moodLeft) / size;
  const unexplained = Math.max(0, dot(moodLeft, moodLeft) - difference ** 2 * size);
  const freedom = freedomOf(mood, heldFixed.length);
  return {
    estimate: { difference, standardError: Math.sqrt(unexplained / freedom / size), freedom },
    evidence: evidenceFor(factorLeft),
    evidenceForRival: (rival: Suspect) => evidenceFor(adjust(rival.series)),
  };
}

/** Tests one shortlisted factor with the others held fixed, and against those it could stand for. */
export function crossExamine(suspect: Suspect, hearing: Hearing): Finding {
  const { history, filter, mood, shortlisted, passedOver } = hearing;
  const others = shortlisted.filter((other) => other !== suspect).map((other) => other.series);
  const overall = measure(suspect, mood, others);

  // A hotel seen only in one hard fortnight must stand out from the rest of that fortnight.
  const stretch = stretchOf(suspect.group, history);
  const local = stretch ? measure(suspect, mood, [...others, filter.surprises(stretch)]) : overall;

  const rivals = passedOver.filter(
    (other) => Math.abs(association(suspect.group, other.group)) >= RELATED,
  );
  return {
    estimate: local.estimate,
    evidence: Math.min(overall.evidence, local.evidence),
    rivalry: sum(rivals, (rival) => Math.exp(overall.evidenceForRival(rival) - overall.evidence)),
  };
}
