import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { zoneOffset } from '../../../test/fakes/clock';
import { isInsideAWindow, shortestGap, windowsOf } from '../../../test/support/prompts';
import { clockTimeOf, DAY_MS, MINUTE_MS } from '../time/localTime';
import { plannedTimes, planPrompts } from './planPrompts';

const SEOUL = 'Asia/Seoul';
const NEW_YORK = 'America/New_York';
const random = randomLcg(3);

const rule = (perDay, ...spans) => ({ perDay, windows: windowsOf(...spans) });
const seoul = (time, day = '07') => Date.parse(`2027-01-${day}T${time}:00+09:00`);
const between = (plan, from, to = Infinity) =>
  plannedTimes(plan).filter((time) => time > from && time <= to);

function planAt(now, chosen, { previous = [], zone = SEOUL } = {}) {
  const utcOffsetAt = (instant) => zoneOffset(zone, instant);
  return planPrompts(chosen, previous, { now, utcOffsetAt, random });
}

const zones = fc.constantFrom(
  SEOUL,
  NEW_YORK,
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const nearClockChanges = fc
  .tuple(
    fc.constantFrom('03-12', '03-26', '04-02', '09-03', '10-01', '10-29', '11-05'),
    fc.nat(4 * DAY_MS),
  )
  .map(([day, later]) => Date.parse(`2027-${day}`) + later);
const windows = fc
  .tuple(fc.nat(1439), fc.oneof(fc.nat(120), fc.nat(1439)), fc.nat(5))
  .map(([start, length, odds]) => ({
    start: clockTimeOf(start),
    end: clockTimeOf(start + length),
    enabled: odds > 0,
  }));
const rules = fc.record({
  windows: fc.array(windows, { minLength: 1, maxLength: 3 }),
  perDay: fc.integer({ min: 1, max: 6 }),
});

describe('planning prompts, for any zone, windows and count', () => {
  it('keeps to the windows, the gap and the limits through edits and travel', () => {
    const visits = fc.array(fc.tuple(fc.nat(DAY_MS), rules, zones), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(nearClockChanges, visits, (now, steps) => {
        let previous = [];
        for (const [wait, chosen, zone] of steps) {
          now += wait;
          const plan = planAt(now, chosen, { previous, zone });
          const [came, pending] = [between(previous, 0, now), between(plan, now)];
          expect(pending.filter((at) => !isInsideAWindow(at, chosen.windows, zone))).toEqual([]);
          expect(shortestGap([...came, ...pending])).toBeGreaterThanOrEqual(45 * MINUTE_MS);
          expect(came).toEqual(expect.arrayContaining(between(plan, 0, now)));
          expect(pending.length).toBeLessThanOrEqual(48);
          const isOn = chosen.windows.some(({ enabled }) => enabled);
          expect(pending.length > 48 - chosen.perDay).toBe(isOn);
          for (const { times } of plan.filter((day) => day.times.at(-1) > now)) {
            expect(times.length).toBeLessThanOrEqual(chosen.perDay);
          }
          previous = plan;
        }
      }),
    );
  });

  it('only ever adds days at the end while nothing changes', () => {
    fc.assert(
      fc.property(nearClockChanges, fc.nat(5 * DAY_MS), rules, zones, (now, wait, chosen, zone) => {
        const previous = planAt(now, chosen, { zone });
        const before = between(previous, now + wait);
        const after = between(planAt(now + wait, chosen, { previous, zone }), now + wait);
        expect(after.slice(0, before.length)).toEqual(before);
      }),
    );
  });

  it('gives every day as many as fit', () => {
    fc.assert(
      fc.property(rules, (chosen) => {
        // Taking each minute as early as the gap allows is the densest packing there is.
        const isOpen = range(1440).map((at) => isInsideAWindow(at * 60_000, chosen.windows, 'UTC'));
        const packed = [-Infinity];
        for (const minute of range(3 * 1440)) {
          if (isOpen[minute % 1440] && minute >= packed.at(-1) + 45) packed.push(minute);
        }
        const fit = packed.filter((minute) => minute >= 2 * 1440).length;
        const wholeDays = planAt(seoul('12:00'), chosen).slice(2);
        expect(new Set(wholeDays.map(({ times }) => times.length))).toEqual(
          new Set([Math.min(fit, chosen.perDay)]),
        );
      }),
      { numRuns: 60 },
    );
  });
});

describe('planning prompts', () => {
  it('fits what it can into the rest of today', () => {
    const plan = planAt(seoul('11:14'), rule(3, '09:00-12:00'));
    expect(between(plan, 0, seoul('23:59'))).toEqual([seoul('11:15'), seoul('12:00')]);
  });

  it('counts the prompts that already came when the windows change', () => {
    const previous = planAt(seoul('08:00'), rule(2, '09:00-10:00'));
    const plan = planAt(seoul('13:00'), rule(3, '14:00-20:00'), { previous });
    expect(between(plan, seoul('13:00'), seoul('23:59'))).toHaveLength(1);
  });

  it('treats a night as one day, also when it is planned after midnight', () => {
    const night = rule(3, '23:30-01:00');
    expect(between(planAt(seoul('12:00'), night), 0, seoul('12:00', '08'))).toEqual([
      seoul('23:30'),
      seoul('00:15', '08'),
      seoul('01:00', '08'),
    ]);
    expect(between(planAt(seoul('00:30'), night), 0, seoul('12:00'))).toHaveLength(1);
  });

  it('gives one a day to two windows that midnight parts by less than the gap', () => {
    const plan = planAt(seoul('12:00'), rule(2, '23:40-23:50', '00:05-00:15'));
    expect(between(plan, 0, seoul('12:00', '14'))).toHaveLength(7);
  });

  it('does not favour the hours that two windows share', () => {
    const overlapping = rule(1, '09:00-10:59', '10:00-11:59');
    const times = range(40).flatMap(() => plannedTimes(planAt(seoul('08:00'), overlapping)));
    const shared = times.filter((time) => isInsideAWindow(time, windowsOf('10:00-10:59'), SEOUL));
    expect(shared.length / times.length).toBeCloseTo(1 / 3, 1);
  });

  it('keeps a week across the end of daylight saving inside its windows', () => {
    const chosen = rule(6, '00:30-03:00', '09:00-10:30');
    const plan = planAt(Date.parse('2027-11-04T00:00-04:00'), chosen, { zone: NEW_YORK });
    const week = between(plan, 0, Date.parse('2027-11-11T00:00-05:00'));
    expect(week.filter((time) => isInsideAWindow(time, chosen.windows, NEW_YORK))).toHaveLength(42);
  });

  it.each([
    ['uses both passes of a repeated hour', '2027-11-07T00:00-04:00', '01:00-01:30', 2],
    ['plans nothing in a skipped hour', '2027-03-14T00:00-05:00', '02:00-02:59', 0],
  ])('%s', (_, midnight, span, count) => {
    const now = Date.parse(midnight);
    const plan = planAt(now, rule(3, span), { zone: NEW_YORK });
    expect(between(plan, now, now + DAY_MS / 2)).toHaveLength(count);
  });

  it('leaves the times alone in another zone with the same clock', () => {
    const chosen = rule(3, '09:00-21:00');
    const previous = planAt(seoul('08:00'), chosen);
    expect(planAt(seoul('08:30'), chosen, { previous, zone: 'Asia/Tokyo' })).toEqual(previous);
  });

  it.each([-400, 400])('starts afresh when the clock jumps by %i days', (days) => {
    const chosen = rule(3, '09:00-21:00');
    const now = seoul('08:00') + days * DAY_MS;
    const plan = planAt(now, chosen, { previous: planAt(seoul('08:00'), chosen) });
    expect([between(plan, 0, now + DAY_MS).length, plannedTimes(plan).length]).toEqual([3, 48]);
  });
});
