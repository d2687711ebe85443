import type { CheckedRow } from '@pado/core/sync/checkRow';
import { rowKey, type SyncRow } from '@pado/core/sync/syncRow';

/** Over a million entries with notes, whatever the tier. */
export const ACCOUNT_BYTES = 1024 ** 3;
/** Holds a tombstone or a setting, so a full account can still delete and withdraw consent. */
const SMALL_ROW_BYTES = 2048;

/**
 * The rate limit counts batches: each page over this size, and each hundredth row pushed. So the
 * sync after a check-in costs no extra statement.
 */
export const BATCH_BYTES = 64 * 1024;
export const BATCH_ROWS = 100;

/** For a full account: a row may only replace its earlier version, and take no more room. */
export function refuseGrowth(
  offers: CheckedRow[],
  stored: ReadonlyMap<string, { bytes: number }>,
  sizeOf: (row: SyncRow) => number,
): CheckedRow[] {
  return offers.map((offer) => {
    if ('fault' in offer) return offer;
    const held = stored.get(rowKey(offer.row));
    const fits = held && sizeOf(offer.row) <= Math.max(held.bytes, SMALL_ROW_BYTES);
    return fits ? offer : { fault: `The account is over ${ACCOUNT_BYTES} bytes` };
  });
}
