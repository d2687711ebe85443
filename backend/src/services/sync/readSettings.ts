import { type Settings, settingsFrom } from '@pado/core/model/settings';
import type { SyncRow } from '@pado/core/sync/syncRow';
import { and, eq } from 'drizzle-orm';
import { syncRows } from '../../database/tables/sync';
import type { Dependencies } from '../../dependencies';
import { openBody } from './storedRow';

/** The account's settings as last synced. One that never was has its default: no consent. */
export async function readSettings({ db, keys }: Dependencies, userId: string): Promise<Settings> {
  const stored = await db
    .select({ sealedBody: syncRows.sealedBody })
    .from(syncRows)
    .where(and(eq(syncRows.userId, userId), eq(syncRows.kind, 'setting')));
  const rows = stored.map(
    ({ sealedBody }) => JSON.parse(openBody(keys, userId, sealedBody)) as SyncRow,
  );
  return settingsFrom(rows.map(({ id, fields }) => ({ id, value: fields.value })));
}
