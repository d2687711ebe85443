import type { Archive, ArchivedEntry, Reading, UnratedEntry } from './archive';
import { listMoods, type NamedMood } from './daylio/moods';
import { readDaylio } from './daylio/readDaylio';
import { readPadoCsv } from './padoCsv';
import { RefusedFile } from './problems';
import { readExport } from './readExport';
import { foldName } from './stableIds';
import type { HereAndNow } from './table/moments';
import { openTable } from './table/table';

const IMPORT_LIMIT_MB = 100;
const JSON_AFTER_OTHER_TEXT = /^[^{]{1,1000}\{\s*"format"\s*:/;

export interface ImportFile extends Reading<ArchivedEntry | UnratedEntry> {
  origin: 'pado' | 'daylio';
  /** Empty unless the file names its moods. */
  moods: NamedMood[];
}

/** The Pleasure that the user gave each mood, by name. */
export type MoodRatings = ReadonlyMap<string, number>;

/** Call this before loading a file, so that a huge one is refused at once. */
export function checkImportSize(bytes: number): void {
  if (bytes > IMPORT_LIMIT_MB * 1_000_000) throw new RefusedFile('tooLarge', `${IMPORT_LIMIT_MB}`);
}

/** Reads a Pado or Daylio export, told apart by content. Throws `RefusedFile` for anything else. */
export function readImport(bytes: Uint8Array, here: HereAndNow): ImportFile {
  const text = decode(bytes);
  if (!/\S/.test(text)) throw new RefusedFile('empty');
  if (/^\s*\{/.test(text)) return { ...readExport(text, here.now), origin: 'pado', moods: [] };
  if (JSON_AFTER_OTHER_TEXT.test(text)) throw new RefusedFile('damagedJson');

  const table = openTable(text, ['pleasure', 'createdAt', 'mood', 'full_date']);
  if (table.has('pleasure') || table.has('createdAt')) {
    return { ...readPadoCsv(table, here), origin: 'pado', moods: [] };
  }
  const reading = readDaylio(table, here);
  const moods = listMoods(reading.entries.map(({ mood }) => mood));
  return { ...reading, origin: 'daylio', moods };
}

/** The file's moods with the user's ratings in place of the suggested ones. */
export function rateMoods(moods: NamedMood[], ratings: MoodRatings): NamedMood[] {
  const folded = new Map([...ratings].map(([name, pleasure]) => [foldName(name), pleasure]));
  return moods.map((mood) => ({
    ...mood,
    pleasure: ratings.get(mood.name) ?? folded.get(foldName(mood.name)) ?? mood.pleasure,
  }));
}

/** What there is to save. Entries whose mood is still unrated are not part of it. */
export function rateEntries(file: ImportFile, ratings: MoodRatings): Archive {
  const moods = new Map(rateMoods(file.moods, ratings).map((mood) => [mood.name, mood.pleasure]));
  const entries = file.entries.flatMap((entry) => {
    if (!('mood' in entry)) return entry;
    const { mood, ...rest } = entry;
    const pleasure = moods.get(mood) ?? null;
    return pleasure === null ? [] : { ...rest, pleasure };
  });
  return { entries, healthDays: file.healthDays, situations: file.situations, places: file.places };
}

function decode(bytes: Uint8Array): string {
  // Excel workbooks and Daylio's backups are both ZIP archives, and both get picked by mistake.
  if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04') {
    throw new RefusedFile('zipped');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFile('notUtf8');
  }
}
