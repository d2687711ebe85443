import loadSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '../../frontend/src/device/Sql';
import { executeOn } from './sqlite';

const loading = loadSqlite();

export interface SqliteInMemory extends SqlDriver {
  files: Map<string, Database>;
}

/** Files outlive their connections. Opening one again ends the last, as a killed app would. */
export function createSqliteInMemory(): SqliteInMemory {
  const files = new Map<string, Database>();
  const holders = new Map<string, symbol>();
  return {
    files,
    open: async (name) => {
      const { oo1 } = await loading;
      const database = files.get(name) ?? new oo1.DB(':memory:');
      database.exec('savepoint reopening; rollback'); // Drops an unfinished transaction.
      const holder = Symbol(name);
      files.set(name, database);
      holders.set(name, holder);
      return {
        execute: async (sql, params) => {
          if (holders.get(name) !== holder) throw new Error('The database is closed.');
          return executeOn(database, sql, params);
        },
        close: async () => void holders.delete(name),
        erase: async () => {
          holders.delete(name);
          files.delete(name);
          database.close();
        },
      };
    },
  };
}
