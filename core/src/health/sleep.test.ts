import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { zoneOffset } from '../../../test/fakes/clock';
import { HOUR_MS } from '../time/localTime';
import { sleepHoursByDate } from './sleep';

const seoul = (time) => Date.parse(`2027-01-${time}+09:00`);

function minutesByDate(...stretches) {
  const periods = stretches.map(([start, end]) => ({ start: seoul(start), end: seoul(end) }));
  const hours = [...sleepHoursByDate(periods, () => 540)];
  return Object.fromEntries(hours.map(([date, slept]) => [date, Math.round(slept * 60)]));
}

describe('sleep by date', () => {
  it('counts once what a phone and a watch both recorded', () => {
    expect(minutesByDate(['06T23:00', '07T03:40'], ['06T23:00', '07T06:05'])).toEqual({
      '2027-01-07': 7 * 60 + 5,
    });
  });

  it('credits a broken night to the morning, without the time awake', () => {
    expect(minutesByDate(['07T00:20', '07T06:20'], ['06T22:00', '06T23:50'])).toEqual({
      '2027-01-07': 470,
    });
  });

  it('adds a nap to its own day', () => {
    expect(
      minutesByDate(['06T00:00', '06T06:00'], ['06T15:00', '06T15:30'], ['06T23:00', '07T07:00']),
    ).toEqual({ '2027-01-06': 390, '2027-01-07': 480 });
  });

  it('makes no day out of empty or backward records', () => {
    expect(minutesByDate(['07T03:00', '07T03:00'], ['07T09:00', '07T08:00'])).toEqual({});
  });

  it('counts the extra hour when the clocks go back', () => {
    const start = Date.parse('2027-11-06T23:00-04:00');
    const night = { start, end: Date.parse('2027-11-07T07:00-05:00') };
    const hours = sleepHoursByDate([night], (instant) => zoneOffset('America/New_York', instant));
    expect([...hours]).toEqual([['2027-11-07', 9]]);
  });

  it('adds up to the time covered, whatever the order and overlap', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(100), fc.nat(10))), (records) => {
        const covered = new Set(records.flatMap(([from, length]) => range(from, from + length)));
        const periods = records.map(([from, length]) => ({
          start: from * HOUR_MS,
          end: (from + length) * HOUR_MS,
        }));
        expect(sum(sleepHoursByDate(periods, () => 0).values())).toBe(covered.size);
      }),
    );
  });
});
