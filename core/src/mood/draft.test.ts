import { expect, test } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { countCharacters } from '../text/typedText';
import { changesBetween, draftOf, emptyDraft, fieldsOf, noteLimitFor, withMood } from './draft';

const mood = (pleasure, arousal, dominance = 0) => ({ pleasure, arousal, dominance });
const now = { createdAt: Date.parse('2027-01-08T00:30:00+09:00'), utcOffset: 540 };

test('the label follows the pad until a word is chosen', () => {
  const anxious = withMood(emptyDraft('id'), mood(-0.5, 0.5));
  expect(anxious.label).toBe('anxious');
  const tense = { ...anxious, label: 'tense', isLabelChosen: true };
  expect(withMood(tense, mood(-0.2, -0.1, 0.4)).label).toBe('tense');
  expect(withMood(tense, mood(0.6, 0.5)).label).toBe('exuberant');
});

test('a word chosen before the first touch stays', () => {
  const sad = { ...emptyDraft('id'), label: 'sad', isLabelChosen: true };
  expect(withMood(sad, mood(-0.6, -0.5)).label).toBe('sad');
});

test('an entry opened and saved is the same entry', () => {
  const entry = anEntry({ label: 'proud', note: '해냈다', situations: ['work'], arousal: null });
  expect(entry).toMatchObject(fieldsOf(draftOf(entry), now));
});

test('moving an imported mood invents no Dominance', () => {
  const before = draftOf(anEntry({ arousal: null, dominance: null }));
  const after = withMood(before, mood(0.7, -0.4, null));
  expect(changesBetween(fieldsOf(before, now), fieldsOf(after, now))).toEqual({
    pleasure: 0.7,
    arousal: -0.4,
    label: 'relaxed',
  });
});

test('half past midnight in Seoul belongs to the new day', () => {
  expect(fieldsOf(withMood(emptyDraft('id'), mood(0, 0)), now).localDate).toBe('2027-01-08');
});

test('a syllable or an emoji counts once, however it is spelled', () => {
  expect(countCharacters(`${'가'.repeat(498)}${'풋'.normalize('NFD')}🌊`)).toBe(500);
});

test('a long imported note may be edited but not grow', () => {
  expect([noteLimitFor(''), noteLimitFor('a'.repeat(800))]).toEqual([500, 800]);
});
