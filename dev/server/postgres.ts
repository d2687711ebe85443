import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** The driver falls back on `USER`, which containers and CI often leave unset. */
function withUser(address: string): string {
  const url = new URL(address);
  if (url.username || url.searchParams.has('user')) return address;
  url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  return url.href;
}

export const DATABASE_URL = withUser(
  process.env.DATABASE_URL || 'postgres://localhost:5432/pado_dev',
);

function siblingDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

export async function execute(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function explain(url: string, error: NodeJS.ErrnoException): Error {
  const server = `PostgreSQL at ${new URL(url).host || 'its socket'}`;
  const isRefusal = error instanceof DatabaseError || error.message.startsWith('SASL');
  return new Error(
    isRefusal
      ? `${server} refused (${error.message}), so set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/pado_dev with a role that may create databases.`
      : `${server} cannot be reached, so start it or set DATABASE_URL to a running server.`,
  );
}

function administer(url: string, statement: string): Promise<void> {
  return execute(siblingDatabase(url, 'postgres'), statement).catch((error: Error) => {
    throw explain(url, error);
  });
}

function createDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return administer(url, `create database ${escapeIdentifier(name)}`);
}

/** Creates the database if it is missing. A failure's message is one sentence on what to do. */
export function ensureDatabase(url: string): Promise<void> {
  return execute(url, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code === NO_SUCH_DATABASE) return createDatabase(url);
    throw explain(url, error);
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `pado_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabase(DATABASE_URL, name);
  await createDatabase(url);
  return { url, drop: () => administer(url, `drop database if exists ${name} with (force)`) };
}
