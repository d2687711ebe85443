import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../describeError';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const NAMING = { casing: 'snake_case' } as const;

export function openDatabase(url: string, logger: Logger, poolSize = 10): Database {
  const pool = new Pool({
    connectionString: url,
    application_name: 'pado',
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  // A dropped connection emits an error, idle or not, and one that nobody hears ends the process.
  pool.on('connect', (client) =>
    client.on('error', (error) =>
      logger.warn({ error: describeError(error) }, 'database connection lost'),
    ),
  );
  pool.on('error', () => undefined);
  return drizzle(pool, NAMING);
}

/** Runs `work` on one connection, and always gives the connection back. */
export async function withConnection<Result>(
  db: Database,
  work: (connection: NodePgDatabase) => Promise<Result>,
  { discard = false } = {},
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await work(drizzle(client, NAMING));
  } finally {
    client.release(discard);
  }
}

/** Use this, not `db.transaction`, which loses its place in the pool for good when BEGIN fails. */
export function transaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  return withConnection(db, (connection) => connection.transaction(work));
}

/** Builds a hot statement once for each database, instead of once for each request. */
export function prepared<Statement>(
  build: (db: Database) => Statement,
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
