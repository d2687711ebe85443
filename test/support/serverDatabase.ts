import { escapeIdentifier } from 'pg';
import type { Database } from '../../backend/src/database/connection';
import { execute } from '../../dev/server/postgres';

export async function tableNames(db: Database): Promise<string[]> {
  const { rows } = await db.$client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(({ name }) => name);
}

/** Every row of every table, as PostgreSQL writes it in JSON. */
export async function dumpTables(db: Database): Promise<Record<string, object[]>> {
  const dump: Record<string, object[]> = {};
  for (const name of await tableNames(db)) {
    const { rows } = await db.$client.query<{ stored: object }>(
      `select to_jsonb(stored) as stored from ${escapeIdentifier(name)} stored order by 1`,
    );
    dump[name] = rows.map(({ stored }) => stored);
  }
  return dump;
}

/** What a restart does to the servers, but to this one database only. */
export function dropConnections(databaseUrl: string): Promise<void> {
  return execute(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'pado'`,
  );
}
