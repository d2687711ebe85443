export interface Summary {
  count: number;
  mean: number;
  /** The sample standard deviation (n − 1), which a single value does not have. */
  sd: number | null;
}

/** A running mean and spread by Welford's method, which keeps identical values exact. */
export class Tally {
  count = 0;
  mean = 0;
  squaredDeviations = 0;

  add(value: number): void {
    const deviation = value - this.mean;
    this.mean += deviation / ++this.count;
    this.squaredDeviations += deviation * (value - this.mean);
  }

  summarise(): Summary | null {
    const { count, mean, squaredDeviations } = this;
    if (count === 0) return null;
    return { count, mean, sd: count > 1 ? Math.sqrt(squaredDeviations / (count - 1)) : null };
  }
}

export function tallyOf(values: readonly number[]): Tally {
  const tally = new Tally();
  for (const value of values) tally.add(value);
  return tally;
}
