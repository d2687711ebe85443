import { deleteAccount } from '@pado/core/api/account';
import { requestEmailCode } from '@pado/core/api/auth';
import { getCreationOptions } from '@pado/core/api/passkeys';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { dumpTables, tableNames } from '../support/serverDatabase';

// These tests read PostgreSQL's catalogue, so they cover a new table without being told of it.

const server = await startTestServer();
afterAll(server.close);

const { db } = server.dependencies;
const query = async (text, values?) => (await db.$client.query(text, values)).rows;

const OWNERLESS = [
  'deleted_accounts',
  'deleted_tokens',
  'email_codes',
  'key_fingerprints',
  'passkey_challenges',
  'rate_limits',
];

const SOME_VALUE = {
  uuid: 'gen_random_uuid()',
  text: 'gen_random_uuid()::text',
  bytea: 'uuid_send(gen_random_uuid())',
  boolean: 'false',
  date: 'current_date',
  jsonb: `'{}'`,
  ARRAY: `'{}'`,
};

const ownedTables = (
  await query(`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and confdeltype = 'c'`)
).map(({ name }) => name);

async function insertSomeRow(table, userId) {
  const columns = await query(
    `select quote_ident(column_name) as name, data_type as type from information_schema.columns
     where table_name = $1 and is_nullable = 'NO' and column_name <> 'user_id'`,
    [table],
  );
  const names = ['user_id', ...columns.map(({ name }) => name)];
  const values = ['$1', ...columns.map(({ type }) => SOME_VALUE[type] ?? '1')];
  await query(`insert into ${table} (${names}) values (${values})`, [userId]);
}

async function userInEveryTable() {
  const user = await server.signUp();
  for (const table of ownedTables) await insertSomeRow(table, user.profile.id);
  await server.call(requestEmailCode, { email: user.email });
  await server.call(getCreationOptions, {}, user.token);
  return user;
}

test('every table goes with its user, or is known to have none', async () => {
  expect([...ownedTables, ...OWNERLESS, 'users'].sort()).toEqual((await tableNames(db)).sort());
});

test.each(ownedTables)("%s finds a user's rows by an index", async (table) => {
  const indexes = await query('select indexdef from pg_indexes where tablename = $1', [table]);
  expect(indexes).toContainEqual({ indexdef: expect.stringMatching(/\(user_id[^()]*\)$/) });
});

test('after deletion the database is as if the user had never been', async () => {
  await userInEveryTable();
  const { rate_limits: counters, ...before } = await dumpTables(db);

  const { token } = await userInEveryTable();
  await server.call(deleteAccount, {}, token);

  expect(await dumpTables(db)).toEqual({
    ...before,
    rate_limits: counters.map((counter) => ({ ...counter, count: expect.any(Number) })),
    deleted_accounts: [{ id_hash: expect.any(String) }],
    deleted_tokens: before.sessions.map(() => ({ token_hash: expect.any(String) })),
  });
});
