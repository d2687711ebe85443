import type { Entry } from '@pado/core/model/entry';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import { openRow } from '@pado/core/sync/sealing';
import { contentOf, type KnownRow } from '@pado/core/sync/syncRow';
import { compareVersions, havingSeen, nextVersion, type Stamp } from '@pado/core/sync/version';
import { readCopies, storeCopies, storeVersions } from '../../database/copies';
import type { Sql } from '../../database/Database';
import { deleteOrphanedInsights } from '../../database/rows';
import type { Session } from '../session/Session';
import { readKeyRing } from './keys';

/** A version of an entry that lost to a later one written on another phone. */
export interface Rival extends Stamp {
  /** Null when that version is a deletion. */
  entry: Entry | null;
  isNoteLocked: boolean;
}

async function findConflict(
  session: Session,
  sql: Sql,
  id: string,
): Promise<{ copy: LocalCopy; rival: KnownRow } | null> {
  const [copy] = (await readCopies(sql, [{ kind: 'entry', id }])).values();
  if (!copy?.rivals[0]) return null;
  return { copy, rival: openRow(await readKeyRing(session, sql), copy.rivals[0]) };
}

/** With several rivals, the user judges them one at a time. */
export async function readRival(
  session: Session,
  sql: Sql,
  entryId: string,
): Promise<Rival | null> {
  const conflict = await findConflict(session, sql, entryId);
  if (!conflict) return null;
  const { rival } = conflict;
  return {
    updatedAt: rival.updatedAt,
    installId: rival.installId,
    entry: rival.deleted ? null : (contentOf(rival) as Entry),
    isNoteLocked: 'note' in rival.sealed,
  };
}

/** Drops `judged`, or makes it the entry's next version. A second tap changes nothing. */
export function settleConflict(
  session: Session,
  entryId: string,
  judged: Stamp,
  choice: 'keep' | 'useOther',
): Promise<void> {
  return session.db.write(async (writer) => {
    const conflict = await findConflict(session, writer.sql, entryId);
    if (!conflict || compareVersions(conflict.rival, judged) !== 0) return;
    const { copy, rival } = conflict;
    const rivals = copy.rivals.slice(1);
    if (choice === 'keep') return storeVersions(writer, [{ ...copy, rivals }]);

    const version = nextVersion(havingSeen(copy.row, rival), writer.installId, writer.now);
    const row = { ...rival, ...version };
    await storeCopies(writer, [{ row, unsent: true, rivals: row.deleted ? [] : rivals }]);
    await deleteOrphanedInsights(writer);
    writer.touch('edits');
  });
}
