import { describe, expect, test } from 'vitest';
import { exportEntries } from '../exportedEntry';
import { rateEntries, readImport } from '../readImport';

const HEADER = 'full_date,date,weekday,time,mood,activities,scales,note_title,note';
const seoul = () => 540;

const open = (lines, zone = seoul) =>
  readImport(new TextEncoder().encode(lines.join('\n')), { now: Infinity, zone });
const entriesOf = (file, ratings = {}) =>
  exportEntries(rateEntries(file, new Map(Object.entries(ratings))));
const row = ({ day = '2026-03-08', date = '', time = '20:00', mood = 'good', ...text } = {}) =>
  `${day},${date},,${time},${mood},"${text.activities ?? ''}","","${text.title ?? ''}","${text.note ?? ''}"`;
const openRows = (...rows) => open([HEADER, ...rows.map(row)]);
const readOne = (fields) => entriesOf(openRows(fields))[0];

test('a row becomes an imported entry with no Arousal or Dominance', () => {
  expect(
    readOne({ mood: 'rad', activities: 'Work | 운동 | pottery ', title: 'Kiln', note: 'It held' }),
  ).toMatchObject({
    pleasure: 0.8,
    arousal: null,
    dominance: null,
    situations: ['work', 'exercise', 'pottery'],
    note: 'Kiln\nIt held',
    source: 'import',
    createdAt: '2026-03-08T20:00:00+09:00',
  });
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:30 pm', '12:30'],
  ['9:05\u202fPM', '21:05'],
  ['9:05 p.\u00a0m.', '21:05'],
  ['오전 12:10', '00:10'],
  ['오후 9:05:00', '21:05'],
  ['午後0:30', '12:30'],
  ['下午3:20', '15:20'],
  ['ÖS 9:05', '21:05'],
  ['٩:٠٥ م', '21:05'],
  ['21.05', '21:05'],
  ['21 h 05', '21:05'],
])('the time %s is %s', (time, expected) => {
  expect(readOne({ time }).createdAt).toBe(`2026-03-08T${expected}:00+09:00`);
});

test('a time that daylight saving skipped keeps its clock reading', () => {
  const newYork = (instant) => (instant < Date.parse('2026-03-08T07:00Z') ? -300 : -240);
  const file = open([HEADER, row({ time: '02:30' }), row({ time: '09:00' })], newYork);
  expect(entriesOf(file).map(({ createdAt }) => createdAt.slice(11))).toEqual([
    '02:30:00-04:00',
    '09:00:00-04:00',
  ]);
});

test.each([
  ['one<br><b>two</b>', 'one\ntwo'],
  ['To do<ul><li>tea</li><li>walk</li></ul>Done', 'To do\n• tea\n• walk\nDone'],
  ['=1+1, a <b and c> d <3 <sigh>', '=1+1, a <b and c> d <3 <sigh>'],
  ['R&D &amp; &lt;b&gt;', 'R&D & <b>'],
  ['가'.repeat(3000), '가'.repeat(3000)],
])('note %# loses its markup and nothing else', (note, expected) => {
  expect(readOne({ note }).note).toBe(expected);
});

describe('moods', () => {
  const moodsOf = (...names) => openRows(...names.map((mood) => ({ mood }))).moods;

  test('renamed ones wait for a rating, and no row is skipped', () => {
    const file = openRows({ mood: 'wired ' }, { mood: 'meh' }, { mood: 'wired' });
    expect(file).toMatchObject({
      skipped: [],
      moods: [
        { name: 'wired', count: 2, pleasure: null },
        { name: 'meh', count: 1, pleasure: 0 },
      ],
    });
    const rated = entriesOf(file, { Wired: -0.2, meh: 0.1 });
    expect(rated.map(({ pleasure }) => pleasure)).toEqual([-0.2, 0.1, -0.2]);
  });

  test('translated ones are rated, unless one word is all that matches', () => {
    expect(moodsOf('Gut', 'Ok', 'Lausig').map(({ pleasure }) => pleasure)).toEqual([0.4, 0, -0.8]);
    expect(moodsOf('OK', 'good').map(({ pleasure }) => pleasure)).toEqual([null, 0.4]);
  });
});

describe('ids', () => {
  const idsOf = (file) => file.entries.map(({ id }) => id);

  test('differ for identical rows', () => {
    expect(new Set(idsOf(openRows({}, {}))).size).toBe(2);
  });

  test('survive a later export, a renamed mood and a new time zone', () => {
    const later = open([HEADER, row({ note: 'new' }), row({ mood: 'fine' })], () => -300);
    expect(idsOf(later)[1]).toBe(idsOf(openRows({}))[0]);
  });
});

describe('dates that a spreadsheet rewrote', () => {
  const datesOf = (...rows) => openRows(...rows).entries.map(({ localDate }) => localDate);

  test.each(['2026/3/8', '2026. 3. 8.', '2026년 3월 8일', '8.3.2026', '08-Mar-26', '46089'])(
    '%s is 8 March',
    (day) => expect(datesOf({ day })).toEqual(['2026-03-08']),
  );

  test('take their order from the other rows, or from the row itself', () => {
    expect(datesOf({ day: '3/8/2026' }, { day: '3/28/2026' })[0]).toBe('2026-03-08');
    expect(datesOf({ day: '3/8/2026' }, { day: '28/8/2026' })[0]).toBe('2026-08-03');
    expect(datesOf({ day: '3/8/26', date: '3 agosto' })).toEqual(['2026-08-03']);
  });
});

test('each unreadable row is listed, and a stray quotation mark costs only its own', () => {
  const file = open([
    HEADER,
    row({ day: '2026-02-30' }),
    row({ time: '9:05 evening' }),
    row({ mood: '' }),
    row({ mood: 'so, so' }),
    row({ note: 'cut short' }).slice(0, -1),
    row({ note: 'kept' }),
    row({ note: 'also\nkept' }),
  ]);
  expect(file.skipped.map(({ row, reason }) => [row, reason])).toEqual([
    [2, 'badDate'],
    [3, 'badTime'],
    [4, 'missingValue'],
    [5, 'extraCells'],
    [6, 'unclosedQuote'],
  ]);
  expect(file.entries.map(({ note }) => note)).toEqual(['kept', 'also\nkept']);
});

test('a file from before 2018 is read in English, and otherwise refused by name', () => {
  const old = (line) => open(['year,date,weekday,time,mood,activities,note', line]);
  expect(old('2017,9 July,Sunday,20:00,good,"",""').entries[0].localDate).toBe('2017-07-09');
  expect(() => old('2017,9 lipca,niedziela,20:00,dobrze,"",""')).toThrow(/oldDaylio/);
});
