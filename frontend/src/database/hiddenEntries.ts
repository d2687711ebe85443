import type { LocalCopy } from '@pado/core/sync/mergePulled';
import { eq, isNotNull } from 'drizzle-orm';
import { isOneOf } from './content';
import type { Writer } from './Database';
import { deleteRows } from './rows';
import { entries, recommendations } from './tables/content';

export async function setHidden(writer: Writer, ids: string[], isHidden: boolean): Promise<void> {
  const hiddenAt = isHidden ? writer.now : null;
  await writer.sql.update(entries).set({ hiddenAt }).where(isOneOf(entries.id, ids));
  writer.touch('entry');
}

/** When each hidden entry was deleted, by its id. */
async function readHidden({ sql }: Writer): Promise<Map<string, number>> {
  const { id, hiddenAt } = entries;
  const hidden = await sql.select({ id, hiddenAt }).from(entries).where(isNotNull(hiddenAt));
  return new Map(hidden.map((entry) => [entry.id, Number(entry.hiddenAt)]));
}

/** Deletes one hidden entry for good, or all of them, with their recommendations. */
export async function eraseHidden(writer: Writer, only?: string): Promise<void> {
  for (const [entryId, hiddenAt] of await readHidden(writer)) {
    if (only && entryId !== only) continue;
    const offered = await writer.sql
      .select({ id: recommendations.id })
      .from(recommendations)
      .where(eq(recommendations.entryId, entryId));
    const offeredIds = offered.map(({ id }) => id);
    await deleteRows(writer, 'recommendation', offeredIds);
    // The app may have been closed for days, and an edit made elsewhere since then must win.
    await deleteRows({ ...writer, now: hiddenAt }, 'entry', [entryId]);
  }
}

/** A pulled edit that is later than an unfinished deletion keeps the entry. */
export async function revealEditedLater(writer: Writer, pulled: LocalCopy[]): Promise<void> {
  const rows = pulled.map(({ row }) => row).filter(({ kind }) => kind === 'entry');
  if (rows.length === 0) return;
  const hidden = await readHidden(writer);
  const later = rows.filter(({ id, updatedAt }) => updatedAt > (hidden.get(id) ?? Infinity));
  const ids = later.map(({ id }) => id);
  if (ids.length > 0) await setHidden(writer, ids, false);
}
