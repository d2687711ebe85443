import { expect, it } from 'vitest';
import { checkWording } from './checkWording';

const facts = { situation: 'meeting', weekday: 'mon', pleasure: -0.4, times: 9, checkIns: 11 };
const check = (locale, text, notes = []) =>
  checkWording(text, { locale, facts, notes, maxLength: 120 });

it.each([
  ['en', 'Meetings felt heavier for you in 9 of 11 check-ins, at −0.40.'],
  ['en', 'Your mood was 0.4 lower on nine Mondays. One small step may help.'],
  ['en', 'A breathing exercise before the meeting may be worth a try.'],
  ['ko', '회의 기록 11개 중 아홉 번은 기분이 -0.4 정도였어요. 한 번 살펴볼까요?'],
  ['en', 'Steady days, brighter evenings'],
  ['ko', '월요일에는 서두를 필요가 없어요.'],
])('accepts %s: %s', (locale, text) => {
  expect(check(locale, text)).toBe(text);
});

it.each([
  ['en', 'You felt low in 8 of 11 meetings.', 'figure_not_given'],
  ['en', 'You felt low in eight meetings.', 'figure_not_given'],
  ['en', 'Your mood was +0.4.', 'figure_not_given'],
  ['en', 'Your mood was .9 lower.', 'figure_not_given'],
  ['en', 'Your mood was 9% lower.', 'figure_not_given'],
  ['en', 'You felt low twice as often.', 'figure_not_given'],
  ['ko', '회의에서 세 번 기분이 가라앉았어요.', 'figure_not_given'],
  ['ko', '사흘 동안 기분이 가라앉았어요.', 'figure_not_given'],
  ['ko', '기록 １２개가 그랬어요.', 'figure_not_given'],
  ['en', 'Your commute weighs on you.', 'not_offered'],
  ['en', 'Fridays are hard for you.', 'not_offered'],
  ['ko', '요가를 해 볼까요?', 'not_offered'],
  ['en', '회의 때 기분이 가라앉는 편이에요.', 'wrong_language'],
  ['en', 'Les réunions semblent vous peser.', 'wrong_language'],
  ['en', 'Parece que te sientes un poco peor cuando hay muchas reuniones.', 'wrong_language'],
  ['en', '', 'wrong_language'],
  ['ko', 'Meetings tend to weigh on you.', 'wrong_language'],
  ['ko', '会議のときは気分が沈みがちです。', 'wrong_language'],
  ['ko', ' ', 'wrong_language'],
  ['en', 'This may be depression.', 'out_of_voice'],
  ['en', 'Read this: https://example.com', 'out_of_voice'],
  ['en', 'You are fine. '.repeat(20), 'too_long'],
])('rejects %s: %s', (locale, text, reason) => {
  expect(() => check(locale, text)).toThrow(reason);
});

it('lets a note bring up a subject, but not a figure', () => {
  const notes = ['45 minutes of yoga'];
  expect(check('en', 'You mentioned\n yoga.', notes)).toBe('You mentioned yoga.');
  expect(() => check('en', 'You did 45 minutes.', notes)).toThrow('figure_not_given');
});

it.each([
  ['en', 'You tend to feel brighter after “Three good things”.', 'threeGoodThings'],
  ['en', 'Five senses seems to settle you.', 'grounding'],
  ['ko', '‘좋았던 일 세 가지’를 한 뒤에 기분이 나아지는 편이에요.', 'threeGoodThings'],
])('takes the name of a given action for no figure, in %s: %s', (locale, text, action) => {
  const grounds = { locale, facts: { action }, maxLength: 120 };
  expect(checkWording(text, grounds)).toBe(text);
  expect(() => checkWording(`${text} 3, 5.`, grounds)).toThrow('figure_not_given');
  expect(() => check(locale, text)).toThrow('figure_not_given');
});
