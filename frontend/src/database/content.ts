import { ROW_SCHEMAS, type RowKind, type RowOf } from '@pado/core/model/rowKinds';
import { getTableColumns, sql as fragment, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Sql, Writer } from './Database';
import { CONTENT_TABLES } from './tables/content';
import { upsertMany } from './upsertMany';

/** Matches any number of ids with one parameter. */
export function isOneOf(column: SQLiteColumn, ids: readonly string[]): SQL {
  return fragment`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** A kind's columns, without those that stay on this phone. */
function columnsOf(kind: RowKind): [field: string, column: SQLiteColumn][] {
  const columns: Record<string, SQLiteColumn> = getTableColumns(CONTENT_TABLES[kind]);
  return Object.entries(columns).filter(([field]) => field in ROW_SCHEMAS[kind].shape);
}

/** The rows with these ids, or every row of a kind that stays small. */
export async function readRows<Kind extends RowKind>(
  sql: Sql,
  kind: Kind,
  ids?: readonly string[],
): Promise<RowOf<Kind>[]> {
  const table = CONTENT_TABLES[kind];
  const rows = await sql
    .select(Object.fromEntries(columnsOf(kind)))
    .from(table)
    .where(ids && isOneOf(table.id, ids));
  return rows as RowOf<Kind>[];
}

/** Writes content and leaves versions alone. A user's own change goes through `putRows`. */
export async function storeContent<Kind extends RowKind>(
  writer: Writer,
  kind: Kind,
  rows: readonly RowOf<Kind>[],
): Promise<void> {
  await upsertMany(writer, CONTENT_TABLES[kind], columnsOf(kind), rows);
  if (rows.length > 0) writer.touch(kind);
}

export async function removeContent(
  writer: Writer,
  kind: RowKind,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const table = CONTENT_TABLES[kind];
  await writer.sql.delete(table).where(isOneOf(table.id, ids));
  writer.touch(kind);
}
