import type { Insight } from '@pado/core/model/insight';
import type { DateRange } from '@pado/core/time/localTime';
import { and, between, desc, eq, lte, ne, sql as fragment } from 'drizzle-orm';
import { v4 as uuid } from 'uuid';
import { isOneOf } from './content';
import type { Sql, Writer } from './Database';
import { isShown, isWithin } from './entries';
import { putRows } from './rows';
import { entries, insights } from './tables/content';

const hasNote = and(isShown, ne(entries.note, ''));

/** Those whose period ends within the range and which this phone can read, newest first. */
export async function readInsights(
  sql: Sql,
  kind: Insight['kind'],
  { start, end }: DateRange,
): Promise<(Insight & { text: string })[]> {
  const rows = await sql
    .select()
    .from(insights)
    .where(and(eq(insights.kind, kind), between(insights.periodEnd, start, end)))
    .orderBy(desc(insights.createdAt));
  return rows.flatMap(({ text, ...row }) => (text === null ? [] : { ...row, text }));
}

/** Keeps what the AI wrote, unless a note that it read was deleted while it was writing. */
export async function addInsight(
  writer: Writer,
  insight: Omit<Insight, 'id' | 'createdAt'>,
): Promise<void> {
  const { noteEntryIds: ids } = insight;
  const notesLeft = await writer.sql.$count(entries, and(isOneOf(entries.id, ids), hasNote));
  if (notesLeft < ids.length) return;
  await putRows(writer, 'insight', [{ ...insight, id: uuid(), createdAt: writer.now }]);
}

export function readLatestNotes(
  sql: Sql,
  range: DateRange,
  limit: number,
): Promise<{ id: string; note: string }[]> {
  return sql
    .select({ id: entries.id, note: fragment<string>`${entries.note}` })
    .from(entries)
    .where(and(isWithin(range), hasNote))
    .orderBy(desc(entries.localDate), desc(entries.createdAt))
    .limit(limit);
}

/** A checksum that changes when an entry is added, removed or given another mood or time. */
export async function readEntriesChecksum(
  sql: Sql,
  range: DateRange,
  until: number | null = null,
): Promise<number> {
  const { createdAt, pleasure, arousal, dominance, label, situations } = entries;
  const fields = fragment`json_array${[createdAt, pleasure, arousal, dominance, label, situations]}`;
  const [row] = await sql
    .select({ text: fragment<string | null>`group_concat(${fields} order by ${entries.id})` })
    .from(entries)
    .where(and(isShown, isWithin(range), until === null ? undefined : lte(createdAt, until)));
  const text = row?.text ?? '';
  let sum = 0;
  for (let at = 0; at < text.length; at++) sum = (Math.imul(sum, 31) + text.charCodeAt(at)) | 0;
  return sum;
}
