import { dot, EXHAUSTED, subtractScaled, type Series } from './series';

/** How series look once least squares has taken out all that moves with some held fixed. */
export interface Adjustment {
  /** Degrees of freedom for testing one more series. */
  freedom: number;
  rest: (series: Series) => Series;
  /** The dot product of two rests, which is found without working either out. */
  product: (a: Series, b: Series) => number;
}

function remembering<Result>(compute: (series: Series) => Result): (series: Series) => Result {
  const results = new Map<Series, Result>();
  return (series) => {
    let result = results.get(series);
    if (result === undefined) results.set(series, (result = compute(series)));
    return result;
  };
}

function rememberingPairs(compute: Adjustment['product']): Adjustment['product'] {
  const productWith = remembering((b) => remembering((a) => compute(a, b)));
  return (a, b) => productWith(b)(a);
}

/** Every adjustment built on this one shares its passes over the rows. */
export function nothingHeld(rows: number): Adjustment {
  // One degree of freedom goes to the person's level and one to the series under test.
  return { freedom: rows - 2, rest: (series) => series, product: rememberingPairs(dot) };
}

export function alsoHolding(earlier: Adjustment, held: Series): Adjustment {
  const { freedom, rest, product } = earlier;
  const size = product(held, held);
  if (size < EXHAUSTED) return earlier;
  const slopeOf = (series: Series) => product(series, held) / size;
  return {
    freedom: freedom - 1,
    rest: remembering((series) => subtractScaled(rest(series), slopeOf(series), rest(held))),
    product: rememberingPairs((a, b) => product(a, b) - slopeOf(a) * product(b, held)),
  };
}
