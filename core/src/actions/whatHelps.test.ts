import { mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../time/localTime';
import { tendencies, trackRecords } from './whatHelps';

/** A walk offered every other day, and the Pleasure of the check-in after each. */
function recordsOf(outcomes, gap = HOUR_MS) {
  const offers = Object.entries(outcomes).flatMap(([status, values]) =>
    values.map((next, index) => ({ entryId: status + index, actionKey: 'walk', status, next })),
  );
  const checkIns = offers.flatMap(({ entryId, next }, index) => [
    { id: entryId, createdAt: index * 2 * DAY_MS, pleasure: -0.5 },
    { id: `after ${entryId}`, createdAt: index * 2 * DAY_MS + gap, pleasure: next },
  ]);
  return trackRecords(checkIns, offers);
}
const around = (centre, count) => range(count).map((index) => centre + (index % 2 ? 0.1 : -0.1));

/** Someone who is offered a walk at each low point, and takes half of them. */
function simulate(seed, effect) {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)(0, 0.35);
  const checkIns = [];
  const offers = [];
  let [pleasure, lift] = [0, 0];
  for (const id of range(540)) {
    pleasure = 0.3 * pleasure + noise() + lift;
    checkIns.push({ id, createdAt: id * 8 * HOUR_MS, pleasure });
    const status = random() < 0.5 ? 'done' : 'shown';
    if (pleasure < -0.3) offers.push({ entryId: id, actionKey: 'walk', status });
    lift = pleasure < -0.3 && status === 'done' ? effect : 0;
  }
  return tendencies(trackRecords(checkIns, offers));
}
const shareToldItHelps = (effect) =>
  mean(range(400), (seed) => Number(simulate(seed, effect)[0]?.direction === 'higher'));

it("gives Welch's interval, counting ignored and dismissed offers as not done", () => {
  const [{ gain }] = recordsOf({ done: [0.3, 0.5, 0.7], shown: [-0.2, 0], dismissed: [0.2] });
  // 0.5 ± t(0.975, 4) × √(0.04 / 3 + 0.04 / 3), with t = 2.7764
  expect(gain).toEqual({ low: expect.closeTo(0.0466, 4), high: expect.closeTo(0.9534, 4) });
});

it('tells a tendency only from ten of each', () => {
  const told = (done, shown) =>
    tendencies(recordsOf({ done: around(0.6, done), shown: around(0, shown) })).length;
  expect([told(9, 30), told(30, 9), told(10, 10)]).toEqual([0, 0, 1]);
});

it('tells nothing while the interval holds zero, or of a hair between identical values', () => {
  expect(tendencies(recordsOf({ done: around(0.05, 12), shown: around(0, 12) }))).toEqual([]);
  expect(tendencies(recordsOf({ done: Array(12).fill(0.01), shown: Array(12).fill(0) }))).toEqual(
    [],
  );
});

it('says so when things went better without the action', () => {
  const [tendency] = tendencies(recordsOf({ done: around(0, 10), shown: around(0.5, 10) }));
  expect(tendency.direction).toBe('lower');
});

it('ignores a next check-in that came more than a day later', () => {
  expect(recordsOf({ done: [1] }, 25 * HOUR_MS)[0].afterDoing).toBeNull();
});

it('is not fooled by low moods recovering, and finds a real effect', () => {
  expect(shareToldItHelps(0)).toBeLessThan(0.04);
  expect(shareToldItHelps(0.25)).toBeGreaterThan(0.9);
});
