import type { PulledPage } from '@pado/core/api/sync';
import type { Writer } from '../../database/Database';
import { defineLocalValue } from '../../database/localValue';

/** Saved with each page, so a restore that is interrupted carries on from the same figure. */
export const restoreProgress = defineLocalValue('restoreProgress', {
  rows: 0,
  entries: 0,
  fraction: 0,
});

export async function countRestored(writer: Writer, page: PulledPage): Promise<void> {
  const before = await restoreProgress.read(writer.sql);
  const rows = before.rows + page.rows.length;
  const entries = page.rows.filter((row) => row.kind === 'entry' && !row.deleted);
  await restoreProgress.write(writer, {
    rows,
    entries: before.entries + entries.length,
    fraction: page.remaining === 0 ? 1 : rows / (rows + page.remaining),
  });
}
