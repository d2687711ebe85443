import { lastDays } from '@pado/core/time/localTime';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { shareReport } from './shareReport';

const time = '2027-01-07T14:41:00+09:00';
const secret = anEntry({ note: 'A private thought 🙂 비밀 이야기' });
const livedIn = await openTestPhone({
  time,
  history: { days: 60, perDay: 4 },
  rows: { entry: [secret] },
});

/** The text of each page, as a PDF reader extracts it. */
async function pagesOf(phone, { days = 60, locale = 'en', ...extras } = {}) {
  await shareReport(phone.session, { range: lastDays(days, '2027-01-07'), ...extras }, locale);
  const { bytes } = phone.device.files.temporary.pop();
  expect(bytes.length, 'the fonts are subset').toBeLessThan(400_000);
  return (await extractText(bytes)).text;
}

test('shows the trend, calendar, statistics and graded triggers, and nothing private', async () => {
  const [overview, details, ...more] = await pagesOf(livedIn);
  expect(overview).toMatch(/Nov 9, 2026 – Jan 7, 2027.*Trend.*December 2026.*Statistics/s);
  expect(details).toMatch(/Meetings\s+\d+ check-ins on \d+ days\s+Strong pattern\s+−0\.\d\d/);
  expect(more).toEqual([]);
  expect(overview + details).not.toMatch(/private thought|Notes|Places|gym/i);
});

test('adds notes and kinds of place when asked, in Korean too', async () => {
  const pages = await pagesOf(livedIn, { locale: 'ko', withNotes: true, withPlaces: true });
  expect(pages[0]).toContain('기분 리포트');
  expect(pages[1]).toContain('A private thought □ 비밀 이야기');
  expect(pages[1]).toContain('헬스장');
  expect(pages.join()).not.toMatch(/37\.\d{3}/);
});

test('a single imported entry makes one page, with no made-up Arousal', async () => {
  const entry = anEntry({ pleasure: -0.4, arousal: null, dominance: null });
  const pages = await pagesOf(await openTestPhone({ time, rows: { entry: [entry] } }), { days: 1 });
  expect(pages).toEqual([expect.stringMatching(/Pleasure\s+−0\.40/)]);
  expect(pages[0]).not.toMatch(/Energised|NaN/);
});

test('years of very long notes still fit two pages, which say how many are shown', async () => {
  const entry = Array.from({ length: 40 }, (_, month) =>
    anEntry({ createdAt: Date.UTC(2023, month, 15), note: '가'.repeat(20_000) }),
  );
  const phone = await openTestPhone({ time, rows: { entry } });
  const pages = await pagesOf(phone, { days: 2000, withNotes: true });
  expect(pages).toEqual([
    expect.stringContaining('latest 12 months'),
    expect.stringMatching(/가….*The latest \d+ of 40/s),
  ]);
});
