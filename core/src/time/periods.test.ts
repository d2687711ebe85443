import { expect, it } from 'vitest';
import { addDays, datesIn, lastDays } from './localTime';
import { monthOf, monthsAround, monthSlots, periodAt, rangeBefore } from './periods';

it('knows the length of every month, in a leap year too', () => {
  const lengths = monthsAround('2028-06-15').map((month) => datesIn(month).length);
  expect(lengths).toEqual([31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
  expect(rangeBefore({ kind: 'monthly', range: monthOf('2027-03-31') })).toEqual({
    start: '2027-02-01',
    end: '2027-02-28',
  });
});

it('starts a month under its weekday', () => {
  expect(monthSlots('2026-12-18').slice(0, 3)).toEqual([null, null, '2026-12-01']);
  expect(monthSlots('2026-02-10')).toHaveLength(28);
});

it.each(datesIn(lastDays(7, '2027-01-09')))(
  'on %s, steps from the last 7 days to a fixed week and back',
  (today) => {
    const weekAt = (date) => periodAt('weekly', date, today).range;
    const earlier = weekAt(addDays(weekAt(today).start, -1));
    expect(earlier).toEqual({ start: '2026-12-27', end: '2027-01-02' });
    expect(weekAt(addDays(earlier.end, 1))).toEqual(lastDays(7, today));
  },
);
