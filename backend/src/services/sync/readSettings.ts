import { type Settings, settingsFrom, settingsSchema } from '@pado/core/model/settings';
import type { SyncRow } from '@pado/core/sync/syncRow';
import { and, eq, inArray } from 'drizzle-orm';
import { syncRows } from '../../database/tables/sync';
import type { Dependencies } from '../../dependencies';
import { openBody } from './storedRow';

const NAMES = settingsSchema.keyof().options;

/** The account's settings as last synced. One that never was has its default: no consent. */
export async function readSettings({ db, keys }: Dependencies, userId: string): Promise<Settings> {
  const isKnown = and(eq(syncRows.kind, 'setting'), inArray(syncRows.id, NAMES));
  const stored = await db
    .select({ sealedBody: syncRows.sealedBody })
    .from(syncRows)
    .where(and(eq(syncRows.userId, userId), isKnown));
  const rows = stored.map(
    ({ sealedBody }) => JSON.parse(openBody(keys, userId, sealedBody)) as SyncRow,
  );
  return settingsFrom(rows.map(({ id, fields }) => ({ id, value: fields.value })));
}
