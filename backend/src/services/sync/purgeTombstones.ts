import { lte, sql } from 'drizzle-orm';
import { syncRows } from '../../database/tables/sync';
import type { Dependencies } from '../../dependencies';

const BATCH_ROWS = 5000;

/**
 * Cuts old tombstones down to an id and a version. Those stay for good, or a long-absent phone
 * would bring the row back. Rows that a push or another server is writing wait for the next round.
 */
export async function purgeTombstones({ db, now }: Dependencies): Promise<void> {
  const { userId, kind, id, purgeAt } = syncRows;
  const due = db
    .select({ userId, kind, id })
    .from(syncRows)
    .where(lte(purgeAt, now()))
    .limit(BATCH_ROWS)
    .for('update', { skipLocked: true });
  const purge = db
    .update(syncRows)
    .set({ sealedBody: null, purgeAt: null })
    .where(sql`(${userId}, ${kind}, ${id}) in ${due}`);
  while ((await purge.execute()).rowCount === BATCH_ROWS);
}
