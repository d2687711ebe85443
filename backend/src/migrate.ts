import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { type Database, withConnection } from './database/connection';

// The same path from src/ and from the built dist/.
const migrationsFolder = join(import.meta.dirname, '../migrations');

/** Servers that start together take turns. Discarding the connection releases the lock. */
export function migrateDatabase(db: Database): Promise<void> {
  return withConnection(
    db,
    async (connection) => {
      await connection.execute(sql`set statement_timeout = 0`);
      await connection.execute(sql`select pg_advisory_lock(hashtext('migrations'), 0)`);
      await migrate(connection, { migrationsFolder });
    },
    { discard: true },
  );
}
