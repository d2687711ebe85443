import type { BuiltInSituation } from '../../model/situation';
import type { Reading, UnratedEntry } from '../archive';
import { createEntryReader } from '../exportedEntry';
import { Flaw, RefusedFile } from '../problems';
import { createEntryIds, createSituationList, foldName } from '../stableIds';
import {
  createMomentReader,
  splitMoment,
  type HereAndNow,
  type MomentText,
} from '../table/moments';
import { readRows, type Row, type Table } from '../table/table';
import { writeTimestamp } from '../timestamp';
import { plainNote } from './notes';

/** Activities that would otherwise appear as a twin of a built-in situation. */
const BUILT_IN_NAMES = new Map<string, BuiltInSituation>([
  ['업무', 'work'],
  ['출퇴근', 'commute'],
  ['회의', 'meeting'],
  ['운동', 'exercise'],
  ['모임', 'social'],
  ['집', 'home'],
  ['카페', 'cafe'],
  ['café', 'cafe'],
  ['기타', 'other'],
]);

export function readDaylio(table: Table, here: HereAndNow): Reading<UnratedEntry> {
  const momentText = table.has('year') && !table.has('full_date') ? oldMomentText : newMomentText;
  table.require(momentText === oldMomentText ? 'date' : 'full_date', 'time', 'mood');
  const readMoment = createMomentReader(table.rows.map(momentText), here);
  const situationList = createSituationList();
  const readEntry = createEntryReader(situationList, here.now);
  const nextId = createEntryIds('daylio');

  // Daylio lists the newest first. Counting from the oldest keeps ids as they were in earlier files.
  const oldestFirst = { ...table, rows: [...table.rows].reverse() };
  const { kept, skipped } = readRows(oldestFirst, (row): UnratedEntry | Flaw => {
    const moment = readMoment(momentText(row));
    if (moment instanceof Flaw) return moment;
    const id = nextId(moment);
    const mood = row.text('mood').normalize('NFC');
    if (!mood) return new Flaw('missingValue', 'mood');
    const entry = readEntry({
      id,
      createdAt: writeTimestamp(moment.createdAt, moment.utcOffset),
      pleasure: 0,
      situations: readActivities(row.text('activities')),
      note: plainNote(row.text('note_title'), row.text('note')),
    });
    if (entry instanceof Flaw) return entry;
    const { pleasure, ...unrated } = entry;
    return { ...unrated, mood };
  });
  const { situations } = situationList;
  return { entries: kept, healthDays: [], situations, places: [], skipped };
}

/** The translated `date` (`May 4`, `5월 4일`) tells day from month after a spreadsheet's rewriting. */
function newMomentText(row: Row): MomentText {
  const day = /^\D*(\d\d?)\D*$|(\d\d?)[일日]/.exec(row.text('date'));
  return {
    date: splitMoment(row.text('full_date')).date,
    time: row.text('time'),
    day: day ? Number(day[1] ?? day[2]) : undefined,
  };
}

/** Before 2018 the month was given only by its name, in the phone's language. English is read. */
function oldMomentText(row: Row): MomentText {
  const weekday = row.text('weekday').toLowerCase();
  if (weekday && !weekday.endsWith('day')) throw new RefusedFile('oldDaylio');
  return { date: `${row.text('year')} ${row.text('date')}`, time: row.text('time') };
}

function readActivities(text: string): string[] {
  const names = text.split('|').filter((name) => name.trim());
  return names.map((name) => BUILT_IN_NAMES.get(foldName(name)) ?? name);
}
