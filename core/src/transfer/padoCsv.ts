import Papa from 'papaparse';
import type { Archive, Reading } from './archive';
import { createEntryReader, exportEntries } from './exportedEntry';
import { Flaw } from './problems';
import { createEntryIds, createSituationList } from './stableIds';
import { createMomentReader, splitMoment, type HereAndNow, type MomentText } from './table/moments';
import { readRows, type Row, type Table } from './table/table';
import { readNumber, readOptional } from './table/values';
import { writeTimestamp } from './timestamp';

// prettier-ignore
const COLUMNS = [
  'date', 'time', 'pleasure', 'arousal', 'dominance', 'label', 'situations', 'note',
  'placeName', 'lat', 'lng', 'accuracy', 'source', 'createdAt', 'updatedAt', 'id',
];

/** Text that a spreadsheet would run, or that looks like such text once guarded by apostrophes. */
const FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Excel takes a file for UTF-8 only when it starts with a byte-order mark. */
export function writePadoCsv(archive: Archive): string {
  const data = exportEntries(archive).map((entry) => ({
    ...entry,
    date: entry.createdAt.slice(0, 10),
    time: entry.createdAt.slice(11, 16),
    situations: entry.situations.map((name) => name.replace(/[\\|]/g, '\\$&')).join(' | '),
  }));
  const text = Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA });
  return `${Papa.BYTE_ORDER_MARK}${text.trimEnd()}\r\n`;
}

export function readPadoCsv(table: Table, here: HereAndNow): Reading {
  table.require('pleasure', ...(table.has('createdAt') ? [] : ['date', 'time']));
  const readMoment = createMomentReader(table.rows.map(createdText), here);
  const situationList = createSituationList();
  const readEntry = createEntryReader(situationList, here.now);
  const nextId = createEntryIds('csv');

  const { kept, skipped } = readRows(table, (row) => {
    const created = readMoment(createdText(row));
    if (created instanceof Flaw) return created;
    // The time of the last edit is not worth losing an entry for.
    const edited = readMoment(splitMoment(row.text('updatedAt')));
    const updated = edited instanceof Flaw ? created : edited;
    return readEntry({
      id: row.text('id') || nextId(created),
      pleasure: readNumber(row.text('pleasure')),
      arousal: readNumber(row.text('arousal')),
      dominance: readNumber(row.text('dominance')),
      label: readOptional(row.text('label')),
      situations: readNames(unguard(row.text('situations'))),
      note: unguard(row.untrimmed('note')),
      placeName: readOptional(row.text('placeName')),
      lat: readNumber(row.text('lat')),
      lng: readNumber(row.text('lng')),
      accuracy: readNumber(row.text('accuracy')),
      source: readOptional(row.text('source')),
      createdAt: writeTimestamp(created.createdAt, created.utcOffset),
      updatedAt: writeTimestamp(updated.createdAt, updated.utcOffset),
    });
  });
  const { situations } = situationList;
  return { entries: kept, healthDays: [], situations, places: [], skipped };
}

/** `date` and `time` are there for pivot tables. They count only in rows that were added by hand. */
function createdText(row: Row): MomentText {
  const createdAt = row.text('createdAt');
  return createdAt ? splitMoment(createdAt) : { date: row.text('date'), time: row.text('time') };
}

function unguard(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

function readNames(text: string): string[] {
  const names = text.match(/(?:\\[\\|]|[^|])+/g) ?? [];
  return names.map((name) => name.replace(/\\([\\|])/g, '$1').trim()).filter(Boolean);
}
