import { mean, range, rollup, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawSchedule } from './drawSchedule';

/** Every schedule of `count` prompts, by brute force. */
function allSchedules(minutes, count) {
  if (count === 0) return [[]];
  return minutes.flatMap((first) => {
    const later = minutes.filter((minute) => minute >= first + 45);
    return allSchedules(later, count - 1).map((rest) => [first, ...rest]);
  });
}

const sparseMinutes = fc
  .uniqueArray(fc.nat(24), { maxLength: 10 })
  .map((quarters) => quarters.map((quarter) => quarter * 15).sort((a, b) => a - b));
const counts = fc.integer({ min: 1, max: 6 });

function expectUniform(minutes, wanted) {
  const random = randomLcg(7);
  const possible = allSchedules(minutes, drawSchedule(minutes, wanted, random).length).map(String);
  const each = 60;
  const draws = range(possible.length * each).map(() => drawSchedule(minutes, wanted, random));
  const tally = rollup(draws, (same) => same.length, String);
  expect([...tally.keys()].sort()).toEqual(possible.sort());

  // Laurent and Massart's bound: a uniform draw exceeds it less than once in e^10 runs.
  const freedom = possible.length - 1;
  const chiSquare = sum(tally.values(), (seen) => (seen - each) ** 2 / each);
  expect(chiSquare).toBeLessThan(freedom + 2 * Math.sqrt(10 * freedom) + 20);
}

describe('drawing a schedule', () => {
  it('finds the only way to fit three into 09:00-10:30', () => {
    expect(drawSchedule(range(540, 631), 3, Math.random)).toEqual([540, 585, 630]);
  });

  it('gives a feasible schedule, shorter than asked only when no longer one exists', () => {
    fc.assert(
      fc.property(sparseMinutes, counts, fc.nat(), (minutes, wanted, seed) => {
        const schedule = drawSchedule(minutes, wanted, randomLcg(seed));
        const most = range(wanted + 1).findLast((count) => allSchedules(minutes, count).length);
        expect(allSchedules(minutes, most)).toContainEqual(schedule);
      }),
    );
  });

  it('makes every feasible schedule equally likely', () => {
    fc.assert(fc.property(sparseMinutes, counts, expectUniform), { numRuns: 40 });
  });

  it('is uniform over two windows that are closer than the gap', () => {
    expectUniform([...range(0, 50), ...range(88, 100)], 3);
  });

  it('spreads six prompts over a whole day as order statistics predict', () => {
    const random = randomLcg(11);
    const days = range(3000).map(() => drawSchedule(range(1440), 6, random));
    const slack = 1440 - 5 * 44;
    for (const nth of range(6)) {
      const expected = ((nth + 1) * (slack + 1)) / 7 - 1 + nth * 44;
      expect(Math.abs(mean(days, (day) => day[nth]) - expected)).toBeLessThan(14);
    }
  });

  it('stays in range at both extremes of the random source', () => {
    expect(drawSchedule(range(1500), 2, () => 0)).toEqual([1454, 1499]);
    expect(drawSchedule(range(1500), 2, () => 1 - Number.EPSILON / 2)).toEqual([0, 45]);
  });
});
