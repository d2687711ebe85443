import { writePadoCsv } from '@pado/core/transfer/padoCsv';
import { writeExport } from '@pado/core/transfer/writeExport';
import { readArchive } from '../../database/archive';
import type { Session } from '../session/Session';
import { today } from '../time';
import { shareFile } from './shareFile';

const WRITERS = { json: writeExport, csv: writePadoCsv };
export type ExportFormat = keyof typeof WRITERS;

export async function shareExport(session: Session, format: ExportFormat): Promise<boolean> {
  const text = WRITERS[format](await session.db.read(readArchive));
  const name = `export-${today(session.device.clock)}`;
  return shareFile(session, name, format, new TextEncoder().encode(text));
}
