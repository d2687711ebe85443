import type { Entry } from '@pado/core/model/entry';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import { openRow } from '@pado/core/sync/sealing';
import { contentOf, type KnownRow } from '@pado/core/sync/syncRow';
import { compareVersions, havingSeen, nextVersion, type Stamp } from '@pado/core/sync/version';
import { readEntryCopy, storeCopies, storeVersions } from '../../database/copies';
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

export interface Verdict {
  entryId: string;
  rival: Rival;
  choice: 'keep' | 'useOther';
}

async function findConflict(
  session: Session,
  sql: Sql,
  entryId: string,
): Promise<{ copy: LocalCopy; other: KnownRow } | null> {
  const copy = await readEntryCopy(sql, entryId);
  if (!copy?.rivals[0]) return null;
  return { copy, other: openRow(await readKeyRing(session, sql), copy.rivals[0]) };
}

/** With several rivals, the user judges them one at a time. */
export async function readRival(session: Session, entryId: string): Promise<Rival | null> {
  const conflict = await session.db.read((sql) => findConflict(session, sql, entryId));
  if (!conflict) return null;
  const { other } = conflict;
  return {
    updatedAt: other.updatedAt,
    installId: other.installId,
    entry: other.deleted ? null : (contentOf(other) as Entry),
    isNoteLocked: 'note' in other.sealed,
  };
}

/** Drops the rival, or makes it the entry's next version. A second tap changes nothing. */
export function settleConflict(
  session: Session,
  { entryId, rival, choice }: Verdict,
): Promise<void> {
  return session.db.write(async (writer) => {
    const conflict = await findConflict(session, writer.sql, entryId);
    if (!conflict || compareVersions(conflict.other, rival) !== 0) return;
    const { copy, other } = conflict;
    const rivals = copy.rivals.slice(1);
    if (choice === 'keep') return storeVersions(writer, [{ ...copy, rivals }]);

    const version = nextVersion(havingSeen(copy.row, other), writer.installId, writer.now);
    const row = { ...other, ...version };
    await storeCopies(writer, [{ row, unsent: true, rivals: row.deleted ? [] : rivals }]);
    await deleteOrphanedInsights(writer);
    writer.touch('edits');
  });
}
