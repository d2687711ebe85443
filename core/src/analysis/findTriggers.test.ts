import { mean } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { createDice } from '../../../test/support/simulation/dice';
import { SPOTS } from '../../../test/support/simulation/routine';
import { strongTriggers } from '../../../test/support/simulation/scoring';
import { simulatePerson } from '../../../test/support/simulation/simulatePerson';
import { metresBetween } from '../places/distance';
import { HOUR_MS } from '../time/localTime';
import { findTriggers } from './findTriggers';

const MONDAY = Date.parse('2026-11-02T00:00+09:00');

const entryAt = (day, hour, pleasure, situations = []) =>
  anEntry({ createdAt: MONDAY + (24 * day + hour) * HOUR_MS, pleasure, situations });
const eachDay = (days, entriesOn) =>
  Array.from({ length: days }, (_, day) => entriesOn(day)).flat();
const strongIds = (entries) => strongTriggers(entries).map(({ id }) => id);
const triggerIn = (entries, id) => findTriggers(entries).find((trigger) => trigger.id === id);

describe('candidates', () => {
  const afternoon = (tagged, pleasure) =>
    eachDay(2 * tagged, (at) =>
      entryAt(0, 12 + at / 4, at % 2 ? pleasure : 0.1, at % 2 ? ['cafe'] : []),
    );

  it('have 4 entries whose mean is 0.25 from the overall mean', () => {
    expect(findTriggers(afternoon(4, 0.6))).toMatchObject([
      { key: 'cafe', candidate: true, n: 4, days: 1, nWithout: 4, meanWith: 0.6, meanWithout: 0.1 },
    ]);
    expect(findTriggers(afternoon(4, 0.59))).toEqual([]);
    expect(findTriggers(afternoon(3, 1))).toEqual([]);
  });

  it('stay early when they rest on one day, however stark', () => {
    expect(findTriggers(afternoon(8, -1))).toMatchObject([{ key: 'cafe', grade: 'early' }]);
  });

  it('stay early when one awful moment made them', () => {
    const entries = eachDay(60, (day) =>
      entryAt(day, 12, day === 30 ? -1 : 0.6 + 0.1 * Math.sin(day * 2), day % 15 ? [] : ['social']),
    );
    expect(triggerIn(entries, 'situation:social')).toMatchObject({
      candidate: true,
      grade: 'early',
    });
  });
});

describe('strong patterns', () => {
  it('are found for each kind of factor at once, at about their true sizes', () => {
    const effects = { exercise: 0.5, annex: -0.4, morning: -0.35, wed: 0.45 };
    const found = strongTriggers(simulatePerson({ perDay: 6, effects }));
    expect(found.map(({ kind }) => kind).sort()).toEqual([
      'daypart',
      'place',
      'situation',
      'weekday',
    ]);
    for (const { key = 'annex', effect } of found) {
      expect(Math.abs(effect - effects[key])).toBeLessThan(0.15);
    }
  });

  it('include a situation so common that it drags the overall mean along', () => {
    const entries = simulatePerson().map((entry, at) =>
      at % 5
        ? { ...entry, situations: ['home'] }
        : { ...entry, situations: [], pleasure: entry.pleasure - 0.4 },
    );
    expect(triggerIn(entries, 'situation:home')).toMatchObject({
      grade: 'strong',
      candidate: false,
    });
  });

  it('give a place its centre and the category the user chose, and an id without either', () => {
    const entries = simulatePerson({ effects: { annex: -0.6 } });
    const [annex] = findTriggers(entries, [{ id: 'chosen', ...SPOTS.annex, category: 'school' }]);
    expect(annex).toMatchObject({ id: `place:${annex.entryIds[0]}`, category: 'school' });
    expect(metresBetween(annex, SPOTS.annex)).toBeLessThan(30);
  });

  it('are found for someone who logs only mornings and evenings', () => {
    const { normal } = createDice(1);
    const entries = eachDay(21, (day) => [
      entryAt(day, 8, -0.3 + 0.2 * normal()),
      entryAt(day, 20, 0.4 + 0.2 * normal()),
    ]);
    expect(findTriggers(entries)).toMatchObject([
      { key: 'evening', grade: 'strong' },
      { key: 'morning', grade: 'overlaps', overlaps: [{ role: 'explains', relation: 'without' }] },
    ]);
  });

  it('are found in a daily five-level import with dozens of own situations', () => {
    const dice = createDice(2);
    const habits = Array.from({ length: 40 }, dice.uuid);
    const entries = eachDay(90, (day) => {
      const situations = habits.filter(() => dice.chance(0.25));
      const level = Math.round(0.6 * dice.normal() + (situations.includes(habits[7]) ? 1.2 : 0));
      return {
        ...entryAt(day, 21, Math.min(1, level / 2), situations),
        arousal: null,
        dominance: null,
      };
    });
    expect(strongIds(entries)).toEqual([`situation:${habits[7]}`]);
  });

  it.each([10, 1500])('are found in %d days without any noise', (days) => {
    const entries = eachDay(days, (day) =>
      [9, 14, 19].map((hour, at) =>
        at === day % 3 ? entryAt(day, hour, -0.5, ['meeting']) : entryAt(day, hour, 0.5),
      ),
    );
    expect(findTriggers(entries)).toMatchObject([
      { key: 'meeting', grade: 'strong', effect: expect.closeTo(-1) },
    ]);
  });
});

describe('overlaps', () => {
  it('put the cafe down to the meetings held there', () => {
    const entries = simulatePerson({ effects: { meeting: -0.7 } });
    const inCafe = entries.filter(({ situations }) => situations.includes('cafe'));
    const cafe = triggerIn(entries, 'situation:cafe');
    expect(strongIds(entries)).toEqual(['situation:meeting']);
    expect(cafe).toMatchObject({ grade: 'overlaps', entryIds: inCafe.map(({ id }) => id) });
    expect(cafe.overlaps[0]).toMatchObject({
      factor: { key: 'meeting' },
      role: 'explains',
      relation: 'with',
      count: inCafe.filter(({ situations }) => situations.includes('meeting')).length,
    });
  });

  it('name the situation, not the place that is the same entries', () => {
    const entries = simulatePerson({ effects: { home: -0.6 } });
    const flat = findTriggers(entries).find(({ category }) => category === 'home');
    expect(strongIds(entries)).toEqual(['situation:home']);
    expect(flat.overlaps[0]).toMatchObject({ role: 'explains', factor: { id: 'situation:home' } });
  });

  it('blame neither of two factors that always come together', () => {
    const { normal } = createDice(3);
    const entries = eachDay(40, (day) => [
      entryAt(day, 8, -0.4 + 0.2 * normal(), ['commute']),
      entryAt(day, 14, 0.2 + 0.2 * normal()),
      entryAt(day, 20, 0.2 + 0.2 * normal()),
    ]);
    expect(strongIds(entries)).toEqual([]);
    expect(triggerIn(entries, 'situation:commute').overlaps).toMatchObject([
      { factor: { key: 'morning' }, role: 'inseparable', count: 40 },
    ]);
  });
});

describe('any history', () => {
  it('has no triggers when it is empty or never varies', () => {
    expect(findTriggers([])).toEqual([]);
    for (const pleasure of [0, 0.3, -1]) {
      expect(findTriggers(simulatePerson().map((entry) => ({ ...entry, pleasure })))).toEqual([]);
    }
  });

  it('gives every candidate, finite figures, and the same answer in any order', () => {
    const tags = ['work', 'home', 'cafe'];
    const moment = fc.tuple(
      fc.oneof(fc.nat(6), fc.nat(4000)),
      fc.nat(23),
      fc.constantFrom(-1, -0.5, 0, 0.5, 1),
      fc.subarray(tags),
    );
    fc.assert(
      fc.property(fc.array(moment, { maxLength: 40, size: 'max' }), (moments) => {
        const entries = moments.map((values) => entryAt(...values));
        const triggers = findTriggers(entries);
        expect(findTriggers(entries.toReversed())).toEqual(triggers);
        for (const { effect, range, grade, candidate } of triggers) {
          expect([range.low <= effect, effect <= range.high, effect !== 0]).toEqual([
            true,
            true,
            true,
          ]);
          expect(candidate || grade === 'strong').toBe(true);
        }
        const meanOf = (list) => mean(list, (entry) => entry.pleasure);
        for (const tag of tags) {
          const tagged = entries.filter(({ situations }) => situations.includes(tag));
          const standsOut =
            tagged.length >= 4 && Math.abs(meanOf(tagged) - meanOf(entries)) > 0.249999;
          expect(triggers.some(({ key, candidate }) => key === tag && candidate)).toBe(standsOut);
        }
      }),
    );
  });
});
