import { sum } from 'd3-array';
import { randomExponential, randomLcg, randomNormal, randomUniform } from 'd3-random';
import { v4 } from 'uuid';

/** Random draws that the same seed always repeats. */
export function createDice(seed: number) {
  // Neighbouring seeds start a linear generator on nearly the same numbers, so they are scattered.
  const source = randomLcg(Math.abs(Math.sin(seed + 1) * 10_000) % 1);
  return {
    normal: randomNormal.source(source)(),
    exponential: randomExponential.source(source)(1),
    between: (low: number, high: number) => randomUniform.source(source)(low, high)(),
    chance: (probability: number) => source() < probability,
    uuid: () => v4({ random: new Uint8Array(16).map(() => source() * 256) }),
    weighted<Key extends string>(weights: Partial<Record<Key, number>>): Key {
      const options = Object.entries(weights) as [Key, number][];
      let left = source() * sum(options, ([, weight]) => weight);
      return options.find(([, weight]) => (left -= weight) <= 0)?.[0] as Key;
    },
  };
}
export type Dice = ReturnType<typeof createDice>;
