import { pairs, range } from 'd3-array';
import { expect, it } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { findTriggers } from '../analysis/findTriggers';
import { addDays } from '../time/localTime';
import { chooseFinding } from './chooseFinding';
import { observationSchema } from './observation';
import { commonFeeling, weekShift } from './observers';

const TODAY = '2027-01-07';
const OWN = '7b0c2f0e-52a3-4a6c-9d0e-0d6f1b1f7a11';

const entryOn = (daysAgo, hour, fields) =>
  anEntry({ at: `${addDays(TODAY, -daysAgo)}T${hour}:00:00+09:00`, ...fields });

function lifeOf(allEntries, today = TODAY) {
  const entries = allEntries.filter(({ localDate }) => localDate <= today);
  return { today, entries, triggers: findTriggers(entries, []), healthDays: [], tendencies: [] };
}

/** Sixty days at three a day, with one low check-in a day in this situation. */
const historyWith = (situation) =>
  range(180).map((index) => {
    const day = Math.floor(index / 3);
    const isLow = index % 3 === day % 3;
    return entryOn(59 - day, 10 + 4 * (index % 3), {
      pleasure: (isLow ? -0.4 : 0.3) + 0.1 * Math.sin(index ** 2),
      situations: isLow ? [situation] : [],
      label: isLow ? 'tense' : 'calm',
    });
  });

it('has nothing to say about an empty app', () => {
  expect(chooseFinding(lifeOf([]), [])).toBeNull();
});

it('reflects a first check-in back, and does not say it again the next day', () => {
  const entries = [entryOn(0, 14, { label: 'happy' })];
  const { topic, observation } = chooseFinding(lifeOf(entries), []);
  expect(observation).toMatchObject({ weekday: 'thu', dayPart: 'afternoon', feeling: 'happy' });
  expect(chooseFinding(lifeOf(entries, addDays(TODAY, 1)), [{ topic, date: TODAY }])).toBeNull();
});

it('counts the small hours as the night before', () => {
  const { observation } = chooseFinding(lifeOf([entryOn(0, '01')]), []);
  expect(observation).toMatchObject({ weekday: 'wed', dayPart: 'night' });
});

it('calls no feeling the commonest while another is as common', () => {
  const entries = range(7).map((day) => entryOn(day, 12, { label: day % 2 ? 'calm' : 'sad' }));
  expect(commonFeeling(lifeOf(entries))).toMatchObject([{ observation: { feeling: 'sad' } }]);
  expect(commonFeeling(lifeOf(entries.slice(1)))).toEqual([]);
});

it('leads with a strong pattern, and how often it held', () => {
  expect(chooseFinding(lifeOf(historyWith('meeting')), []).observation).toEqual({
    kind: 'pattern',
    subject: { situation: 'meeting' },
    direction: 'lower',
    grade: 'strong',
    times: 60,
    checkIns: 60,
  });
});

it('speaks of a hard day before any pattern, even if the day before was bright', () => {
  const life = lifeOf(historyWith('meeting'));
  const yesterday = addDays(TODAY, -1);
  const entries = life.entries.map((entry) =>
    entry.localDate === yesterday ? { ...entry, pleasure: -0.8 } : entry,
  );
  const told = [{ topic: 'yesterday:higher', date: yesterday }];
  expect(chooseFinding({ ...life, entries }, told).topic).toBe('yesterday:lower');
});

it('keeps an own situation out of the observation', () => {
  expect(chooseFinding(lifeOf(historyWith(OWN)), [])).toMatchObject({
    observation: { subject: { situation: 'other' } },
    ownSituationId: OWN,
  });
});

it('compares this week with the last', () => {
  const entries = range(14).map((day) => entryOn(day, 12, { pleasure: day < 7 ? 0.456 : 0.1 }));
  expect(chooseFinding(lifeOf(entries), []).observation).toEqual({
    kind: 'weekShift',
    direction: 'higher',
    pleasure: 0.46,
    earlierPleasure: 0.1,
  });
});

it("does not let today's first check-in decide how the week went", () => {
  const entries = [0, 1, 2, 7, 8, 9].map((day) => entryOn(day, 12, { pleasure: day < 7 ? 0 : 1 }));
  expect(weekShift(lifeOf(entries))).toEqual([]);
});

it("never repeats yesterday's topic over a month, and moves through several", () => {
  const entries = historyWith('meeting');
  const told = [];
  for (const date of range(-29, 1).map((days) => addDays(TODAY, days))) {
    const { topic, observation } = chooseFinding(lifeOf(entries, date), told);
    expect(observationSchema.safeParse(observation).success).toBe(true);
    told.push({ topic, date });
  }
  expect(pairs(told).filter(([before, after]) => before.topic === after.topic)).toEqual([]);
  expect(new Set(told.map(({ topic }) => topic)).size).toBeGreaterThan(5);
});
