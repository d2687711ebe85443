import { expect, test } from 'vitest';
import { formatFor } from './format';
import * as messages from './messages';

function flatten(tree, prefix) {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flatten(value, `${prefix}.${key}`),
  );
}
const allIn = (locale) =>
  new Map(Object.entries(messages).flatMap(([name, both]) => flatten(both[locale], name)));

test('Korean never hedges a particle, and avoids the words that read as translated', () => {
  const awkward =
    /을\(를\)|이\(가\)|은\(는\)|와\(과\)|\(으\)로|당신|쾌락|흥분|지배|미팅|소셜|체크인|트리거/;
  expect([...allIn('ko')].filter(([, text]) => awkward.test(text))).toEqual([]);
});

test('no English sentence is left in the Korean', () => {
  expect([...allIn('ko')].filter(([, text]) => /\b[a-z]+ [a-z]+ [a-z]+\b/.test(text))).toEqual([]);
});

test('Korean dates, times and units', () => {
  const format = formatFor('ko');
  const moment = { createdAt: Date.parse('2027-01-07T15:05+09:00'), utcOffset: 540 };
  expect([
    format.date('2027-01-07', 'full'),
    format.date('2027-01-07', 'short'),
    format.time(moment),
    format.duration(450),
    format.number(8432),
  ]).toEqual(['2027년 1월 7일 목요일', '1월 7일 (목)', '오후 3:05', '7시간 30분', '8,432']);
});

test('a date is named by how far away it is', () => {
  const names = ['2027-01-07', '2027-01-06', '2027-01-01', '2026-12-31'].map((date) =>
    formatFor('en').relativeDate(date, '2027-01-07'),
  );
  expect(names).toEqual(['Today', 'Yesterday', 'Fri, Jan 1', 'Dec 31, 2026']);
});

test('a value that rounds to nothing has no sign', () => {
  expect([0.316, -0.5, -0.001].map(formatFor('en').signed)).toEqual(['+0.32', '−0.50', '0.00']);
});
