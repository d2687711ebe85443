import type { SyncRow } from '@pado/core/sync/syncRow';
import { SEALED } from '../../database/sealedColumns';
import type { Keys } from '../../keys';

// The whole row is sealed, id and version included, so it cannot be passed off as another.

export function sealBody(keys: Keys, userId: string, row: SyncRow): Buffer {
  return keys.seal(JSON.stringify(row), SEALED.syncRow.contextOf(userId));
}

/** The row, as JSON. */
export function openBody(keys: Keys, userId: string, sealedBody: Buffer): string {
  return keys.open(sealedBody, SEALED.syncRow.contextOf(userId));
}
