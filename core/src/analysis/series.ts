// Indexed loops over typed arrays, because these run thousands of times on an engine with no JIT.

/** One number for each row of a history. */
export type Series = Float64Array;

/** A series with a smaller sum of squares than this has nothing left to tell. */
export const EXHAUSTED = 1e-3;

export function dot(a: Series, b: Series): number {
  let total = 0;
  for (let row = a.length - 1; row >= 0; row--) total += (a[row] as number) * (b[row] as number);
  return total;
}

/** Gives a function that takes out of a series the part that moves with `known`. */
export function removing(known: Series): (series: Series) => Series {
  const size = dot(known, known);
  return (series) => {
    if (size < EXHAUSTED) return series;
    const slope = dot(series, known) / size;
    const rest = new Float64Array(series.length);
    for (let row = rest.length - 1; row >= 0; row--) {
      rest[row] = (series[row] as number) - slope * (known[row] as number);
    }
    return rest;
  };
}

/** The same for several series at once: what least squares on all of them leaves over. */
export function removingAll(known: readonly Series[]): (series: Series) => Series {
  const steps: ((series: Series) => Series)[] = [];
  const removeAll = (series: Series) => steps.reduce((rest, step) => step(rest), series);
  for (const series of known) steps.push(removing(removeAll(series)));
  return removeAll;
}
