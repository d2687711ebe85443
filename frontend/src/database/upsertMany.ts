import { getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlValue } from '../device/Sql';
import type { Writer } from './Database';

const ROWS_PER_STATEMENT = 250;

/** Inserts rows, or overwrites the given columns of those that exist. */
export async function upsertMany(
  writer: Writer,
  table: SQLiteTable,
  columns: [field: string, column: SQLiteColumn][],
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  const names = columns.map(([, column]) => `"${column.name}"`);
  const insert = `insert into ${getTableName(table)} (${names.join()})`;
  const placeholders = `(${names.map(() => '?').join()})`;
  const updates = names.map((name) => `${name} = excluded.${name}`).join();

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const params = batch.flatMap((row) =>
      columns.map(([field, column]) =>
        row[field] === null ? null : (column.mapToDriverValue(row[field]) as SqlValue),
      ),
    );
    const values = batch.map(() => placeholders).join();
    await writer.run(`${insert} values ${values} on conflict do update set ${updates}`, params);
  }
}
