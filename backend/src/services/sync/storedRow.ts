import type { SyncRow } from '@pado/core/sync/syncRow';
import { syncRows } from '../../database/tables/sync';
import type { Keys } from '../../keys';

type Body = Pick<SyncRow, 'lineage' | 'fields' | 'sealed'>;
type Header = Omit<SyncRow, keyof Body>;

export interface StoredRow extends Header {
  sealedBody: Buffer | null;
}

const { kind, id, updatedAt, installId, deleted, sealedBody } = syncRows;
export const storedRowColumns = { kind, id, updatedAt, installId, deleted, sealedBody };

const PURGED: Body = { lineage: {}, fields: {}, sealed: {} };

const contextOf = (userId: string, row: Header): string => `sync:${userId}:${row.kind}:${row.id}`;

export function sealBody(keys: Keys, userId: string, row: SyncRow): Buffer {
  const body: Body = { lineage: row.lineage, fields: row.fields, sealed: row.sealed };
  return keys.seal(JSON.stringify(body), contextOf(userId, row));
}

export function openStoredRow(keys: Keys, userId: string, stored: StoredRow): SyncRow {
  const { kind, id, updatedAt, installId, deleted, sealedBody } = stored;
  const { lineage, fields, sealed } = sealedBody
    ? (JSON.parse(keys.open(sealedBody, contextOf(userId, stored))) as Body)
    : PURGED;
  return { kind, id, updatedAt, installId, lineage, deleted, fields, sealed };
}
