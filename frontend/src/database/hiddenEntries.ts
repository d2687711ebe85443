import { and, eq, isNotNull } from 'drizzle-orm';
import { isOneOf } from './content';
import type { Writer } from './Database';
import { deleteRows } from './rows';
import { entries, recommendations } from './tables/content';

export async function setHidden(writer: Writer, ids: string[], isHidden: boolean): Promise<void> {
  const hiddenAt = isHidden ? writer.now : null;
  await writer.sql.update(entries).set({ hiddenAt }).where(isOneOf(entries.id, ids));
  writer.touch('entry');
}

/** Deletes one hidden entry for good, or all of them, with their recommendations. */
export async function eraseHidden(writer: Writer, entryId?: string): Promise<void> {
  const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
  const isDue = and(isNotNull(entries.hiddenAt), entryId ? eq(entries.id, entryId) : undefined);
  const entryIds = idsOf(await writer.sql.select({ id: entries.id }).from(entries).where(isDue));
  if (entryIds.length === 0) return;

  const offered = await writer.sql
    .select({ id: recommendations.id })
    .from(recommendations)
    .where(isOneOf(recommendations.entryId, entryIds));
  await deleteRows(writer, 'recommendation', idsOf(offered));
  await deleteRows(writer, 'entry', entryIds);
}
