import type { HealthDay, HealthReading } from '@pado/core/model/health';
import type { DateRange } from '@pado/core/time/localTime';
import type { Archive, ArchivedEntry } from '@pado/core/transfer/archive';
import { checkImportSize, readImport, type ImportFile } from '@pado/core/transfer/readImport';
import { range, sort } from 'd3-array';
import { addArchivedEntries, sortByStanding } from '../../database/archive';
import type { Sql } from '../../database/Database';
import { readStoredHealthDays } from '../../database/healthDays';
import { putRows } from '../../database/rows';
import type { ChosenFile } from '../../device/Files';
import { appLockOf } from '../lock/appLock';
import type { Session } from '../session/Session';
import { adoptSituations } from './adoptSituations';

const ENTRIES_PER_STEP = 1000;
const ENTRIES_PER_RUN = 5000;

/** What importing a file would do. */
export interface ImportPreview {
  name: string;
  file: ImportFile;
  span: DateRange | null;
  counts: { new: number; present: number; deleted: number; healthDays: number };
}

/** Lets the user choose a file, and reads it. Rejects with `RefusedFile` if it cannot be used. */
export async function chooseImport(session: Session): Promise<ImportPreview | null> {
  const { files } = session.device;
  const chosen = await appLockOf(session).runErrand(files.choose);
  return chosen && preview(session, chosen).finally(files.removeTemporary);
}

async function preview({ db, device }: Session, chosen: ChosenFile): Promise<ImportPreview> {
  checkImportSize(chosen.size);
  const { clock } = device;
  const file = readImport(await chosen.read(), { now: clock.now(), zone: clock.utcOffsetAt });
  const standing = await db.read((sql) => sortByStanding(sql, 'entry', file.entries));
  const health = await db.read((sql) => missingHealth(sql, file.healthDays));
  const counts = {
    new: standing.new.length,
    present: standing.present.length,
    deleted: standing.deleted.length,
    healthDays: health.length,
  };
  const dates = file.entries.map(({ localDate }) => localDate).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return { name: chosen.name, file, counts, span: start && end ? { start, end } : null };
}

interface ImportOptions {
  /** A deletion counts as a later edit, unless the user asks for those entries back. */
  restoreDeleted?: boolean;
  onProgress?: (fraction: number) => void;
}

/** Adds what is missing, all or nothing, and changes nothing that is there. Gives the count. */
export function saveImport(
  { db }: Session,
  archive: Archive,
  { restoreDeleted, onProgress }: ImportOptions = {},
): Promise<number> {
  return db.write(async (writer) => {
    const standing = await sortByStanding(writer.sql, 'entry', archive.entries);
    const restored = restoreDeleted ? standing.deleted : [];
    const arriving = [...standing.new, ...restored];
    const keys = await adoptSituations(writer, archive.situations, arriving);
    const rekey = (entry: ArchivedEntry): ArchivedEntry => ({
      ...entry,
      situations: [...new Set(entry.situations.map((key) => keys.get(key) ?? key))],
    });

    const queue = inWritingOrder(standing.new);
    for (let done = 0; done < queue.length; done += ENTRIES_PER_STEP) {
      const step = queue.slice(done, done + ENTRIES_PER_STEP);
      await addArchivedEntries(writer, step.map(rekey));
      onProgress?.((done + step.length) / arriving.length);
    }
    await putRows(writer, 'entry', restored.map(rekey));
    await putRows(writer, 'health', await missingHealth(writer.sql, archive.healthDays));
    await putRows(writer, 'place', (await sortByStanding(writer.sql, 'place', archive.places)).new);
    return arriving.length;
  });
}

/**
 * By id, so that each statement touches few pages of the id indexes however large they grow. But
 * only within runs of the file, so that entries of one time still lie close together on disk.
 */
function inWritingOrder(entries: ArchivedEntry[]): ArchivedEntry[] {
  return range(0, entries.length, ENTRIES_PER_RUN).flatMap((start) =>
    sort(entries.slice(start, start + ENTRIES_PER_RUN), ({ id }) => id),
  );
}

/** Imported days are filed as the readings of one more phone, and only fill gaps. */
async function missingHealth(sql: Sql, days: HealthDay[]): Promise<HealthReading[]> {
  const known = new Set((await readStoredHealthDays(sql)).map(({ date }) => date));
  const missing = days.filter(({ date }) => !known.has(date));
  return missing.map((day) => ({ ...day, id: `${day.date}:import` }));
}
