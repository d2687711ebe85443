import { sum } from 'd3-array';
import type { Adjustment } from './adjustment';
import { EXHAUSTED, type Series } from './series';

/** The effects worth telling someone about, all taken as equally likely. */
const EFFECTS = [0.2, 0.3, 0.4, 0.5, 0.6].flatMap((size) => [size, -size]);

/**
 * Gives a function that says how much likelier `mood` is if a factor has an effect than if it has
 * none: the logarithm of a Bayes factor, since years of entries would overflow the factor itself.
 */
export function evidenceIn(mood: Series, adjustment: Adjustment): (factor: Series) => number {
  const { freedom, product } = adjustment;
  const unexplained = product(mood, mood);
  if (freedom < 1 || unexplained < EXHAUSTED) return () => -Infinity;

  return (factor) => {
    const size = product(factor, factor);
    if (size < EXHAUSTED) return -Infinity;
    const agreement = product(factor, mood);
    const logRatios = EFFECTS.map((effect) => {
      const shareLeft = 1 + (effect * (effect * size - 2 * agreement)) / unexplained;
      return (-freedom / 2) * Math.log(Math.max(shareLeft, Number.EPSILON));
    });
    const top = Math.max(...logRatios);
    return top + Math.log(sum(logRatios, (ratio) => Math.exp(ratio - top)) / EFFECTS.length);
  };
}
