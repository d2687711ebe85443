import { and, eq, lte } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import { syncRows } from '../../database/tables/sync';
import type { Dependencies } from '../../dependencies';
import { sealBody } from './storedRow';

const BATCH_ROWS = 200;

/**
 * Cuts old tombstones down to an id and a version. Those stay for good, or a long-absent phone
 * would bring the row back.
 */
export async function purgeTombstones(dependencies: Dependencies): Promise<void> {
  while ((await purgeBatch(dependencies)) === BATCH_ROWS);
}

/** Rows that a push or another server is writing wait for the next round. */
function purgeBatch({ db, keys, now }: Dependencies): Promise<number> {
  return transaction(db, async (tx) => {
    const due = await tx
      .select()
      .from(syncRows)
      .where(lte(syncRows.purgeAt, now()))
      .limit(BATCH_ROWS)
      .for('update', { skipLocked: true });

    for (const { userId, position, kind, id, updatedAt, installId } of due) {
      const bare = {
        kind,
        id,
        updatedAt,
        installId,
        deleted: true,
        lineage: {},
        fields: {},
        sealed: {},
      };
      await tx
        .update(syncRows)
        .set({ sealedBody: sealBody(keys, userId, bare), purgeAt: null })
        .where(and(eq(syncRows.userId, userId), eq(syncRows.position, position)));
    }
    return due.length;
  });
}
