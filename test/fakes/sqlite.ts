import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../frontend/src/device/Sql';

export function executeOn(database: Database, sql: string, params: SqlValue[]): SqlValue[][] {
  const bind = params.length > 0 ? params : undefined;
  return database.exec({ sql, bind, returnValue: 'resultRows' }) as SqlValue[][];
}
