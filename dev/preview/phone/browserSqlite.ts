import { wrap } from 'comlink';
import type { SqlDriver } from '../../../frontend/src/device/Sql';
import type { SqliteFiles } from './sqlite.worker';

/** Real SQLite on its own thread, as on a phone, in the browser's private files. Not encrypted. */
export function createBrowserSqlite(phoneNumber: string): SqlDriver {
  const files = wrap<SqliteFiles>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
      type: 'module',
      name: `phone${phoneNumber}`,
    }),
  );
  return {
    open: async (name) => {
      await files.open(name);
      return {
        execute: (sql, params) => files.execute(name, sql, params),
        close: () => files.close(name),
        erase: () => files.erase(name),
      };
    },
  };
}
