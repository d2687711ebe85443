import { PLACE_CATEGORIES } from '@pado/core/model/place';
import { LOCALES } from '@pado/core/model/settings';
import { BUILT_IN_SITUATIONS } from '@pado/core/model/situation';
import { DAY_PARTS, WEEKDAYS } from '@pado/core/time/localTime';
import { cross } from 'd3-array';
import { expect, it } from 'vitest';
import { triggerWords } from './triggerWords';

const factor = (kind) => (key) => ({ id: `${kind}:${key}`, kind, key, category: key });
const situation = factor('situation');
const FACTORS = [
  ...[...BUILT_IN_SITUATIONS, 'locked'].map(situation),
  ...PLACE_CATEGORIES.map(factor('place')),
  ...DAY_PARTS.map(factor('daypart')),
  ...WEEKDAYS.map(factor('weekday')),
];
const aTrigger = (fields) => ({ grade: 'strong', effect: -0.3, n: 9, overlaps: [], ...fields });

it.each(LOCALES)('states every strong pattern and asks about every early one in %s', (locale) => {
  const { sentence } = triggerWords(locale, []);
  const triggers = cross(FACTORS, ['strong', 'early'], [0.3, -0.3]).map(([one, grade, effect]) =>
    aTrigger({ ...one, grade, effect }),
  );
  expect(new Set(triggers.map(sentence)).size).toBe(triggers.length);
  for (const trigger of triggers) {
    expect(sentence(trigger).includes('?')).toBe(trigger.grade === 'early');
    expect(sentence(trigger)).not.toMatch(locale === 'ko' ? /[a-z{]/i : /[가-힣{]|\w\.\w/);
  }
});

it('counts what an overlap shares with its reason', () => {
  const overlaps = [{ factor: situation('meeting'), role: 'explains', relation: 'with', count: 7 }];
  const cafe = aTrigger({ ...situation('cafe'), grade: 'overlaps', overlaps });
  expect(LOCALES.map((locale) => triggerWords(locale, []).sentence(cafe))).toEqual([
    '기분이 가라앉긴 했지만, 9개 중 7개는 회의가 있을 때 남긴 기록이에요.',
    'Low here too, but 7 of these 9 were logged around meetings.',
  ]);
  expect(triggerWords('en', []).sentence({ ...cafe, n: 7 })).toContain('all 7 of these');
});

it('says so when two factors cannot be told apart', () => {
  const overlaps = [{ factor: factor('daypart')('morning'), role: 'inseparable' }];
  const commute = aTrigger({ ...situation('commute'), grade: 'early', overlaps });
  expect(triggerWords('en', []).sentence(commute)).toMatch(/your commute\?.*in the morning/);
});

it('keeps an own situation’s name as it was typed', () => {
  const name = '$t(lifts.with) {{when}} $& <b>';
  const words = triggerWords('en', [{ id: 'own', name, hidden: false }]);
  expect(words.name(situation('own'))).toBe(name);
  expect(words.sentence(aTrigger(situation('own')))).toContain(`“${name}”`);
});
