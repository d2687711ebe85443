import { deviation, mean } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { addDays } from '../time/localTime';
import { periodStatistics } from './periodStatistics';

const dateOf = (day) => addDays('2027-01-01', day);
const daily = (pleasures) =>
  pleasures.map((pleasure, day) => anEntry({ pleasure, at: `${dateOf(day)}T12:00+09:00` }));
const walked = (counts) =>
  counts.map((steps, day) => ({ date: dateOf(day), steps, sleepHours: null }));

describe('periodStatistics', () => {
  it('has nulls, not zeros, for a period without entries', () => {
    expect(periodStatistics([])).toMatchObject({
      count: 0,
      pleasure: null,
      topLabel: null,
      bestSituation: null,
      days: [],
      dayParts: { morning: null },
      steps: { pairedDays: 0, r: null, isLink: false },
    });
  });

  it('gives the mean and the sample standard deviation', () => {
    const axis = fc.double({ min: -1, max: 1, noNaN: true });
    fc.assert(
      fc.property(fc.array(axis, { minLength: 2 }), (values) => {
        const { pleasure } = periodStatistics(daily(values));
        expect(pleasure.mean).toBeCloseTo(mean(values), 12);
        expect(pleasure.sd).toBeCloseTo(deviation(values), 12);
      }),
    );
  });

  it('has no spread for one value and exactly none for identical ones', () => {
    expect(periodStatistics(daily([0.3])).pleasure).toEqual({ count: 1, mean: 0.3, sd: null });
    expect(periodStatistics(daily([0.1, 0.1, 0.1])).pleasure).toEqual({
      count: 3,
      mean: 0.1,
      sd: 0,
    });
  });

  it('leaves a missing axis out, of the period and of each day', () => {
    const imported = { arousal: null, dominance: null };
    const { arousal, dominance, days } = periodStatistics([
      anEntry({ at: '2027-01-02T09:00+09:00', pleasure: 1, arousal: 0.8, dominance: null }),
      anEntry({ at: '2027-01-02T10:00+09:00', pleasure: 0, ...imported }),
      anEntry({ at: '2027-01-01T10:00+09:00', pleasure: -1, ...imported }),
    ]);
    expect(arousal).toEqual({ count: 1, mean: 0.8, sd: null });
    expect(dominance).toBeNull();
    expect(days).toEqual([
      { date: '2027-01-01', count: 1, pleasure: -1, arousal: null, dominance: null },
      { date: '2027-01-02', count: 2, pleasure: 0.5, arousal: 0.8, dominance: null },
    ]);
  });

  it('names the commonest label and the best and worst situations, in any order', () => {
    const entries = [
      anEntry({ pleasure: 0.5, label: 'happy', situations: ['exercise', 'social'] }),
      anEntry({ pleasure: 0.5, label: 'happy', situations: ['social'] }),
      anEntry({ pleasure: -0.5, label: 'tense', situations: ['work', 'meeting'] }),
      anEntry({ pleasure: 0, label: 'tense', situations: ['work'] }),
    ];
    for (const order of [entries, entries.toReversed()]) {
      expect(periodStatistics(order)).toMatchObject({
        topLabel: { label: 'happy', count: 2 },
        bestSituation: { key: 'social', count: 2, mean: 0.5 },
        worstSituation: { key: 'meeting', count: 1, mean: -0.5 },
      });
    }
  });

  it('takes the part of the day from the clock where the entry was made', () => {
    const at = '2027-01-07T08:00+09:00';
    const { dayParts } = periodStatistics([
      anEntry({ at, pleasure: 0.2 }),
      anEntry({ at, pleasure: -0.4, utcOffset: -300 }),
    ]);
    expect(dayParts).toMatchObject({
      morning: { mean: 0.2 },
      evening: { mean: -0.4 },
      night: null,
    });
  });
});

describe('health correlations', () => {
  const week = daily([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7]);

  it('needs 7 paired days, and counts 0 steps but not a missing reading', () => {
    const short = periodStatistics(week, walked([null, 1, 2, 3, 4, 5, 6]));
    expect(short.steps).toMatchObject({ pairedDays: 6, r: null });
    expect(short.sleep).toMatchObject({ pairedDays: 0, r: null });
    const { steps } = periodStatistics(week, walked([0, 1, 2, 3, 4, 5, 6]));
    expect(steps).toMatchObject({ pairedDays: 7, r: expect.closeTo(1), isLink: true });
  });

  it('does not call r = 0.61 over one week a link', () => {
    expect(periodStatistics(week, walked([3, 1, 5, 2, 7, 4, 6])).steps).toEqual({
      pairedDays: 7,
      r: expect.closeTo(17 / 28, 10),
      interval: { low: expect.closeTo(-0.269, 3), high: expect.closeTo(0.933, 3) },
      isLink: false,
    });
  });

  it('has no r when either side never varies', () => {
    expect(periodStatistics(week, walked(Array(7).fill(5000))).steps.r).toBeNull();
    const level = daily(Array(7).fill(0.1));
    expect(periodStatistics(level, walked([1, 2, 3, 4, 5, 6, 7])).steps.r).toBeNull();
  });
});
