import { describe, expect, test } from 'vitest';
import { checkImportSize, readImport } from './readImport';

const ID = 'a3bb189e-8bf9-4888-9912-ace4e6543002';
const SEOUL = { now: Date.parse('2027-02-01T10:00+09:00'), zone: () => 540 };
const read = (...lines) => readImport(new TextEncoder().encode(lines.join('\n')), SEOUL);
const json = (fields) => read(JSON.stringify({ format: 'pado-export', version: 1, ...fields }));
const refusal = (reason, value = '') => expect.objectContaining({ reason, value });

describe('a JSON export', () => {
  const entry = { id: ID, pleasure: 0.5, createdAt: '2027-01-07T00:30:00-05:00' };

  test('needs only an id, Pleasure and a time, and may hold fields from a later app', () => {
    const { entries } = json({ entries: [{ ...entry, weather: 'rain' }], photos: [] });
    expect(entries).toMatchObject([
      { arousal: null, situations: [], utcOffset: -300, localDate: '2027-01-07' },
    ]);
    expect(entries[0]).not.toHaveProperty('weather');
  });

  test('lists each unreadable record and keeps the rest', () => {
    const { entries, skipped } = json({
      entries: [{ ...entry, pleasure: 7 }, entry, entry, { ...entry, createdAt: undefined }, 5],
      healthDays: [{ date: '2027-01-07', steps: -1 }],
    });
    expect(entries).toHaveLength(1);
    expect(skipped).toMatchObject([
      { row: 1, reason: 'badValue', field: 'pleasure', value: '7' },
      { row: 3, reason: 'repeatedId' },
      { row: 4, reason: 'missingValue', field: 'createdAt' },
      { row: 5, reason: 'badValue', value: '5' },
      { row: 1, reason: 'badValue', field: 'healthDays.steps', value: '-1' },
    ]);
  });
});

describe('a Pado CSV that has been through a spreadsheet', () => {
  const clean = read('createdAt,pleasure,note', '2027-01-17T21:05:00+09:00,-0.5,"a, b"').entries;

  test.each([
    ['semicolons', 'createdAt;pleasure;note\r\n2027-01-17T21:05:00+09:00;-0,5;a, b\r\n'],
    ['tabs', 'createdAt\tpleasure\tnote\r2027-01-17 21:05:00+0900\t−0.50\ta, b'],
    ['a title', 'My "moods;;\n\nNote;Created At;PLEASURE\n;;\na, b;17.01.2027 21:05;-5E-01\n;;'],
    ['American dates', 'createdAt,pleasure,note,\n1/17/27 9:05 PM, -.5 ,"a, b",'],
    ['padding and accounting style', 'createdAt; pleasure; note\n2027-01-17 21:05; (０.50); a, b'],
    ['a row typed in', 'date,time,pleasure,note,createdAt\n17 Jan 2027,21:05,-0.5,"a, b"'],
  ])('reads the same with %s', (_, file) => {
    expect(clean).toMatchObject([{ pleasure: -0.5, note: 'a, b', source: 'import' }]);
    expect(read(file)).toMatchObject({ entries: clean, skipped: [] });
  });

  test('reads a feeling or a kind of place as a person would type it', () => {
    const { entries } = read('createdAt,pleasure,label,placeName', '2027-01-07 9:00,1,At ease,GYM');
    expect(entries).toMatchObject([{ label: 'atEase', placeName: 'gym' }]);
  });

  test('never takes an empty or wordy cell for 0', () => {
    const { skipped } = read('date,time,pleasure', '2027-01-07,9:00,', '', '2027-01-07,9:00,fine');
    expect(skipped).toMatchObject([
      { row: 2, reason: 'missingValue', field: 'pleasure' },
      { row: 4, reason: 'badValue', field: 'pleasure', value: 'fine' },
    ]);
  });
});

describe('no entry is later than now', () => {
  const readTimes = (...times) => read('createdAt,pleasure', ...times.map((time) => `${time},0.5`));

  test('a time that has come nowhere yet is skipped', () => {
    const file = readTimes('2027-02-01 10:00+09:00', '2027-02-01 10:01+09:00', '2027-02-01 15:01');
    expect(file.entries).toHaveLength(1);
    expect(file.skipped).toMatchObject([
      { row: 3, reason: 'future', value: '2027-02-01 10:01' },
      { row: 4, reason: 'future', value: '2027-02-01 15:01' },
    ]);
  });

  test('a time without a zone may have been written further east', () => {
    expect(readTimes('2027-02-01 11:30').entries).toMatchObject([
      { createdAt: Date.parse('2027-02-01T11:30+11:00'), utcOffset: 660 },
    ]);
  });

  test('an edit time in the future cannot outrank real edits', () => {
    const file = read('createdAt,updatedAt,pleasure', '2027-01-07 9:00,2099-01-07 9:00,0.5');
    expect(file.entries).toMatchObject([{ updatedAt: SEOUL.now }]);
  });
});

describe('a refused file names its cause', () => {
  test.each([
    [' \n', refusal('empty')],
    ['{"format":"pado-export","version":1,"entries":[{"id"', refusal('damagedJson')],
    ['// Mine\n{"format":"pado-export","version":1,"entries":[]}', refusal('damagedJson')],
    ['{"format":"pado-export","version":2}', refusal('newerVersion')],
    ['{"name":"pado"}', refusal('unknownFormat')],
    ['Date,Payee,Amount\n2027-01-07,Cafe,4', refusal('unknownFormat')],
    ['PK\x03\x04', refusal('zipped')],
    ['full_date,mood\n2027-01-07,good', refusal('missingColumn', 'time')],
    ['full_date,time,mood,Mood\n2027-01-07,9:00,good,bad', refusal('repeatedColumn', 'mood')],
    ['date,time,pleasure\n03/04/2026,9:00,0.5', refusal('ambiguousDates', '03/04/2026')],
  ])('%j', (file, expected) => {
    expect(() => read(file)).toThrow(expected);
  });

  test.each([
    ['EUC-KR', [...Buffer.from('full_date,time,mood\n2027-01-07,9:00,'), 0xc1, 0xc1, 0xc0, 0xbd]],
    ['UTF-16', [...Buffer.from('\ufefffull_date,time,mood', 'utf16le')]],
  ])('%s', (_, bytes) => {
    expect(() => readImport(Uint8Array.from(bytes), SEOUL)).toThrow(refusal('notUtf8'));
  });

  test('over 100 MB', () => {
    expect(() => checkImportSize(100_000_000)).not.toThrow();
    expect(() => checkImportSize(100_000_001)).toThrow(refusal('tooLarge', '100'));
  });
});
