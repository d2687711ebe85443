import { dot, EXHAUSTED, type Series } from './series';

/** In standard deviations: how far out a surprise stops counting for more. */
const SOFT_LIMIT = 1.7;
/** Moods fall further than they rise, so the limit is centred a little above the mean. */
const LEAN = 0.45;

/** Bends extreme surprises towards the rest, so that one awful moment cannot make a trigger. */
export function soften(surprises: Series): Series {
  const { length } = surprises;
  const size = dot(surprises, surprises);
  if (size < EXHAUSTED) return surprises;
  const spread = Math.sqrt(size / length);
  const bent = surprises.map((surprise) => Math.tanh((surprise / spread - LEAN) / SOFT_LIMIT));
  const middle = bent.reduce((total, value) => total + value) / length;
  // Dividing by the bend's mean slope puts the values back on the scale of Pleasure.
  const slope = (1 - dot(bent, bent) / length) / (SOFT_LIMIT * spread);
  return bent.map((value) => (value - middle) / slope);
}
