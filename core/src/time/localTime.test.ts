import { describe, expect, it } from 'vitest';
import { zoneOffset } from '../../../test/fakes/clock';
import { datesIn, dayPartAt, instantAt, lastDays, localDateAt, weekdayOf } from './localTime';

describe('local time', () => {
  it('gives 00:30 in Seoul the Seoul date', () => {
    expect(localDateAt(Date.parse('2027-01-08T00:30:00+09:00'), 540)).toBe('2027-01-08');
  });

  it('has seven distinct dates in the week after clocks go forward', () => {
    const today = localDateAt(Date.parse('2027-03-15T00:30:00-04:00'), -240);
    const dates = datesIn(lastDays(7, today));
    expect([new Set(dates).size, dates[0], dates[6]]).toEqual([7, '2027-03-09', '2027-03-15']);
  });

  it.each([
    ['04:59', 'night'],
    ['05:00', 'morning'],
    ['11:00', 'afternoon'],
    ['17:00', 'evening'],
    ['22:00', 'night'],
  ])('counts %s as %s', (time, part) => {
    expect(dayPartAt(Date.parse(`2027-01-07T${time}:00-05:00`), -300)).toBe(part);
  });

  it('finds wall-clock times on both sides of a daylight saving change', () => {
    const newYork = (instant) => zoneOffset('America/New_York', instant);
    expect(instantAt('2027-11-07', 0, newYork)).toBe(Date.parse('2027-11-07T00:00:00-04:00'));
    expect(instantAt('2027-11-07', 180, newYork)).toBe(Date.parse('2027-11-07T03:00:00-05:00'));
  });

  it('names the weekday', () => {
    expect(weekdayOf('2027-01-07')).toBe('thu');
  });
});
