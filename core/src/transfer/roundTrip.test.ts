import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { PLACE_CATEGORIES } from '../model/place';
import { BUILT_IN_SITUATIONS } from '../model/situation';
import { FEELINGS } from '../mood/feelings';
import { localDateAt } from '../time/localTime';
import { exportEntries } from './exportedEntry';
import { writePadoCsv } from './padoCsv';
import { rateEntries, readImport } from './readImport';
import { foldName } from './stableIds';
import { writeExport } from './writeExport';

const AWKWARD = [...'=+-@\'",;|\\<>\t\r\n ＝', '\r\n', '<br>', '&amp;', 'null', '풋', '😀'];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);
const between = (limit) => fc.double({ min: -limit, max: limit, noNaN: true }).map((x) => x + 0);
const instant = fc.integer({ min: Date.UTC(1971, 0), max: Date.UTC(2200, 0) });
const name = text.map((typed) => typed.normalize('NFC').trim()).filter(Boolean);

const entryWith = (situations) =>
  fc
    .record({
      id: fc.uuid(),
      pleasure: between(1),
      arousal: fc.option(between(1)),
      dominance: fc.option(between(1)),
      label: fc.option(fc.constantFrom(...FEELINGS)),
      situations: fc.shuffledSubarray([...BUILT_IN_SITUATIONS, ...situations.map(({ id }) => id)]),
      note: fc.option(text),
      lat: fc.option(between(90)),
      lng: fc.option(between(180)),
      accuracy: fc.option(between(5000).map(Math.abs)),
      placeName: fc.option(fc.constantFrom(...PLACE_CATEGORIES)),
      source: fc.constantFrom('manual', 'notification', 'import'),
      createdAt: instant,
      updatedAt: instant,
      utcOffset: fc.integer({ min: -840, max: 840 }),
    })
    .map((entry) => ({ ...entry, localDate: localDateAt(entry.createdAt, entry.utcOffset) }));

const archives = fc
  .uniqueArray(fc.record({ id: fc.noBias(fc.uuid()), name, hidden: fc.boolean() }), {
    selector: (situation) => foldName(situation.name),
  })
  .chain((situations) =>
    fc
      .uniqueArray(entryWith(situations), { selector: ({ id }) => id })
      .map((entries) => archiveOf(entries, situations)),
  );

const archiveOf = (entries, situations = []) => ({
  entries: entries.map((entry) => ({ updatedAt: entry.createdAt, ...entry })),
  situations,
  healthDays: [{ date: '2027-01-07', steps: 8432, sleepHours: null }],
  places: [{ id: 'a3bb189e-8bf9-4888-9912-ace4e6543002', lat: 37.5, lng: 127, category: 'gym' }],
});

function reopen(file) {
  const read = readImport(new TextEncoder().encode(file), { now: Infinity, zone: () => -300 });
  expect(read.skipped).toEqual([]);
  return rateEntries(read, new Map());
}

test('anything comes back from JSON as it was', () => {
  fc.assert(
    fc.property(archives, (archive) => {
      expect(reopen(writeExport(archive))).toEqual(archive);
    }),
  );
});

describe('CSV', () => {
  test('any entry comes back as it was, with its own situations by name', () => {
    fc.assert(
      fc.property(archives, (archive) => {
        expect(exportEntries(reopen(writePadoCsv(archive)))).toEqual(exportEntries(archive));
      }),
      { numRuns: 300 },
    );
  });

  test('no cell can run as a formula', () => {
    fc.assert(
      fc.property(archives, (archive) => {
        const cells = Papa.parse(writePadoCsv(archive), { delimiter: ',' }).data.flat();
        const risky = cells.filter((cell) => /^\s*[=+\-@＝]|^[\t\r]/.test(cell));
        expect(risky.filter((cell) => !/^-[\d.e+-]+$/.test(cell))).toEqual([]);
      }),
    );
  });

  test('starts with a byte-order mark, so that Excel shows Korean', () => {
    const file = writePadoCsv(archiveOf([anEntry({ note: '산책', pleasure: -0.25 })]));
    expect([...new TextEncoder().encode(file).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(file).toContain('2027-01-07,14:41,-0.25,0.2,0.1,,,산책,');
  });

  test.each(['=1+1', "'=1+1", '-5', '3 < 5 <b>really</b>', 'said "no"', 'one\r\ntwo\nthree '])(
    'the note %j stays text and comes back unchanged',
    (note) => {
      expect(reopen(writePadoCsv(archiveOf([anEntry({ note })]))).entries[0].note).toBe(note);
    },
  );
});
