import { type PulledPage, pullRows } from '@pado/core/api/sync';
import { mergePulled } from '@pado/core/sync/mergePulled';
import { openRow, withoutPrivateFields } from '@pado/core/sync/sealing';
import { contentError, isKnownRow, type KnownRow, rowKey } from '@pado/core/sync/syncRow';
import { readCopies, storeCopies, storeVersions } from '../../database/copies';
import type { Writer } from '../../database/Database';
import { revealEditedLater } from '../../database/hiddenEntries';
import { defineLocalValue } from '../../database/localValue';
import { deleteOrphanedInsights } from '../../database/rows';
import { markAllUnsent } from '../../database/unsentRows';
import type { Session } from '../session/Session';
import { readKeyRing } from './keys';
import { patientApiOf } from './patientApi';
import { countRestored } from './restoreProgress';

interface Bookmark {
  since?: string;
  /** The version of the app that last had to pass over a row which it could not read. */
  skippedBy?: string;
}
export const bookmark = defineLocalValue<Bookmark>('syncBookmark', {});

export async function pullToEnd(session: Session): Promise<void> {
  const { db } = session;
  let hasNews = false;
  let page: PulledPage;
  do {
    const from = await db.read(bookmark.read);
    page = await patientApiOf(session).call(pullRows, { since: from.since });
    if (page.rows.length > 0 || page.restarted) await applyPage(session, page, from);
    hasNews ||= page.rows.some((row) => row.installId !== db.installId);
  } while (page.remaining > 0);
  // One phone may have deleted a note while another had an insight written from it.
  if (hasNews) await db.write(deleteOrphanedInsights);
}

/** After an update, the rows that the old version passed over deserve another look. */
export async function rewindIfUpdated({ db, device }: Session): Promise<void> {
  const { skippedBy } = await db.read(bookmark.read);
  if (!skippedBy || skippedBy === device.info.appVersion) return;
  await db.write(async (writer) => {
    // Without the cursor a restored server would go unnoticed, so act as if it had been.
    await markAllUnsent(writer);
    await bookmark.write(writer, {});
  });
}

/** The rows and their cursor commit together. Rows that are absent are left alone. */
function applyPage(session: Session, page: PulledPage, { skippedBy }: Bookmark): Promise<void> {
  return session.db.write(async (writer) => {
    if (page.restarted) await markAllUnsent(writer);
    const ring = await readKeyRing(session, writer.sql);
    const readable = page.rows
      .filter(isKnownRow)
      // Only an envelope proves that the user wrote a private field.
      .map((row) => openRow(ring, withoutPrivateFields(row)))
      .filter((row) => !contentError(row));
    await mergeRows(writer, readable);
    if (session.isRestoring.getState()) await countRestored(writer, page);
    await bookmark.write(writer, {
      since: page.cursor ?? undefined,
      skippedBy: readable.length < page.rows.length ? session.device.info.appVersion : skippedBy,
    });
  });
}

async function mergeRows(writer: Writer, pulled: KnownRow[]): Promise<void> {
  const copies = await readCopies(writer.sql, pulled);
  const merged = pulled.map((row) => mergePulled(copies.get(rowKey(row)), row));
  const replaced = merged.filter((copy, index) => copy.row === pulled[index]);
  const kept = merged.filter((copy, index) => copy.row !== pulled[index]);
  await storeCopies(writer, replaced);
  await storeVersions(writer, kept);
  await revealEditedLater(writer, replaced);
}
