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

export function subtractScaled(from: Series, scale: number, part: Series): Series {
  const rest = new Float64Array(from.length);
  for (let row = rest.length - 1; row >= 0; row--) {
    rest[row] = (from[row] as number) - scale * (part[row] as number);
  }
  return rest;
}
