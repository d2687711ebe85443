import type { DateRange } from '@pado/core/time/localTime';
import { writePadoCsv } from '@pado/core/transfer/padoCsv';
import { writeExport } from '@pado/core/transfer/writeExport';
import { countEntries, readArchive } from '../../database/archive';
import { readHistorySpan } from '../../database/entries';
import type { Session } from '../session/Session';
import { today } from '../time';
import { shareFile } from './shareFile';

const WRITERS = { json: writeExport, csv: writePadoCsv };
export type ExportFormat = keyof typeof WRITERS;

interface ExportSummary {
  count: number;
  /** Null when there is nothing to export. */
  span: DateRange | null;
}

export function summariseExport({ db }: Session): Promise<ExportSummary> {
  return db.read(async (sql) => ({
    count: await countEntries(sql),
    span: await readHistorySpan(sql),
  }));
}

export async function shareExport(session: Session, format: ExportFormat): Promise<boolean> {
  const text = WRITERS[format](await session.db.read(readArchive));
  const name = `export-${today(session.device.clock)}`;
  return shareFile(session, name, format, new TextEncoder().encode(text));
}
