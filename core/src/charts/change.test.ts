import { mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, it } from 'vitest';
import { entriesOn, PLEASURE_ONLY } from '../../../test/support/chartHistories';
import { periodStatistics } from '../statistics/periodStatistics';
import { changeOf } from './change';

const change = (now, before, axis = 'pleasure') =>
  changeOf(axis, periodStatistics(now), periodStatistics(before));

/** The share of 500 people told of a change. Each day keeps `lingering` of the day before. */
function shareTold({ days, lingering, shift = 0 }) {
  const noise = randomNormal.source(randomLcg(1))(0, 0.2);
  const entries = entriesOn(range(6 * days).map((index) => Math.floor(index / 3)));
  return mean(range(500), () => {
    let level = noise();
    const lived = entries.map((entry, index) => {
      if (index % 3 === 0) level = lingering * level + noise();
      return { ...entry, pleasure: level + noise() + (index < 3 * days ? shift : 0) };
    });
    return Number(change(lived.slice(0, 3 * days), lived.slice(3 * days)).verdict !== 'unclear');
  });
}

it.each([
  { days: 7, lingering: 0, atMost: 0.05 },
  { days: 30, lingering: 0, atMost: 0.05 },
  { days: 7, lingering: 0.4, atMost: 0.12 },
  { days: 30, lingering: 0.4, atMost: 0.1 },
])(
  'seldom takes noise for a change over $days days that keep $lingering',
  ({ atMost, ...life }) => {
    expect(shareTold(life)).toBeLessThanOrEqual(atMost);
  },
);

it('finds a real change', () => {
  expect(shareTold({ days: 30, lingering: 0.4, shift: 0.3 })).toBeGreaterThan(0.85);
});

it('gives the difference but no verdict on two days, however many check-ins they hold', () => {
  const now = entriesOn(
    range(40).map((index) => index % 2),
    { pleasure: 0.9 },
  );
  const before = entriesOn(range(7, 14), { pleasure: -0.5 });
  expect(change(now, before)).toEqual({ earlierMean: -0.5, difference: 1.4, verdict: 'untested' });
});

it.each([
  [0.3, 'unclear'],
  [0.35, 'unclear'],
  [0.6, 'higher'],
  [0, 'lower'],
])('calls a steady %d after a steady 0.3 %s', (pleasure, verdict) => {
  const before = entriesOn(range(30, 60), { pleasure: 0.3 });
  expect(change(entriesOn(range(30), { pleasure }), before).verdict).toBe(verdict);
});

it('compares nothing with an axis that was not recorded', () => {
  expect(change(entriesOn(range(7)), entriesOn(range(7, 14), PLEASURE_ONLY), 'arousal')).toBeNull();
});
