import loadSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm?url';
import { expose } from 'comlink';
import type { SqlValue } from '../../../frontend/src/device/Sql';
import { executeOn } from '../../../test/fakes/sqlite';

/** One worker at a time can hold a phone's files, and after a reload the last may linger. */
function holdLockForLife(name: string): Promise<void> {
  return new Promise((granted) => {
    void navigator.locks.request(name, () => new Promise(() => granted()));
  });
}

// SQLite warns that its other kind of file storage is unavailable. That kind is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const pool = Promise.all([
  loadSqlite({ locateFile: () => wasmUrl }),
  holdLockForLife(self.name),
]).then(([sqlite]) => sqlite.installOpfsSAHPoolVfs({ name: self.name }));
const databases = new Map<string, Database>();
const SPARE_FILES = 4;

const sqliteFiles = {
  async open(name: string): Promise<void> {
    const files = await pool;
    await files.reserveMinimumCapacity(files.getFileCount() + SPARE_FILES);
    databases.set(name, new files.OpfsSAHPoolDb(`/${name}`));
  },
  execute(name: string, sql: string, params: SqlValue[]): SqlValue[][] {
    const database = databases.get(name);
    if (!database) throw new Error('The database is closed.');
    return executeOn(database, sql, params);
  },
  close(name: string): void {
    databases.get(name)?.close();
    databases.delete(name);
  },
  async erase(name: string): Promise<void> {
    sqliteFiles.close(name);
    (await pool).unlink(`/${name}`);
  },
};

export type SqliteFiles = typeof sqliteFiles;
expose(sqliteFiles);
