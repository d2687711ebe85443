import { sum } from 'd3-array';
import { dot, EXHAUSTED, type Series } from './series';

/** The effects worth telling someone about, all taken as equally likely. */
const EFFECTS = [0.2, 0.3, 0.4, 0.5, 0.6].flatMap((size) => [size, -size]);
/** In standard deviations: how far out a surprise stops counting for more. */
const SOFT_LIMIT = 1.7;
/** Moods fall further than they rise, so the limit is centred a little above the mean. */
const LEAN = 0.45;

/** Bends extreme surprises towards the rest, so that one awful moment cannot make a trigger. */
function soften(surprises: Series): Series {
  const { length } = surprises;
  const spread = Math.sqrt(dot(surprises, surprises) / length);
  const bent = surprises.map((surprise) => Math.tanh((surprise / spread - LEAN) / SOFT_LIMIT));
  const middle = bent.reduce((total, value) => total + value) / length;
  // Dividing by the bend's mean slope puts the values back on the scale of Pleasure.
  const slope = (1 - dot(bent, bent) / length) / (SOFT_LIMIT * spread);
  return bent.map((value) => (value - middle) / slope);
}

/** Degrees of freedom, after one each for the person's level and the factor under test. */
export function freedomOf(mood: Series, heldFixed: number): number {
  return mood.length - heldFixed - 2;
}

/**
 * Gives a function that says how much likelier `mood` is if a factor has an effect than if it has
 * none: the logarithm of a Bayes factor, since years of entries would overflow the factor itself.
 * Whatever is held fixed must already be removed from both series.
 */
export function evidenceIn(mood: Series, heldFixed: number): (factor: Series) => number {
  const freedom = freedomOf(mood, heldFixed);
  if (freedom < 1 || dot(mood, mood) < EXHAUSTED) return () => -Infinity;
  const softened = soften(mood);
  const unexplained = dot(softened, softened);

  return (factor) => {
    const size = dot(factor, factor);
    if (size < EXHAUSTED) return -Infinity;
    const agreement = dot(factor, softened);
    const logRatios = EFFECTS.map((effect) => {
      const shareLeft = 1 + (effect * (effect * size - 2 * agreement)) / unexplained;
      return (-freedom / 2) * Math.log(Math.max(shareLeft, Number.EPSILON));
    });
    const top = Math.max(...logRatios);
    return top + Math.log(sum(logRatios, (ratio) => Math.exp(ratio - top)) / EFFECTS.length);
  };
}
