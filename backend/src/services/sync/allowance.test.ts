import { pullRows, pushRows } from '@pado/core/api/sync';
import { HOUR_MS } from '@pado/core/time/localTime';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { aWireEntry, aWireRow, tombstoneOf } from '../../../../test/sync/wireRows';
import { syncPushes } from '../../database/tables/sync';
import { ACCOUNT_BYTES } from './allowance';

const server = await startTestServer({
  limits: { syncBatchesPerUser: { max: 2, windowMs: HOUR_MS } },
});
afterAll(server.close);

const LIMITED = { status: 429, code: 'rate_limited' };
const entryOf = (size, rest = {}) =>
  aWireEntry({ sealed: { note: `v1.${'x'.repeat(size)}` }, ...rest });

test('large pages are limited for each user, while check-ins still sync', async () => {
  const { token } = await server.signUp();
  await server.call(pushRows, { rows: [entryOf(100_000)] }, token);
  const { cursor: since } = await server.call(pullRows, {}, token);

  const large = { rows: [entryOf(100_000)] };
  await expect(server.call(pushRows, large, token)).rejects.toMatchObject(LIMITED);
  await expect(server.call(pullRows, {}, token)).rejects.toMatchObject(LIMITED);
  const rows = [aWireEntry()];
  await server.call(pushRows, { rows }, token);
  expect(await server.call(pullRows, { since }, token)).toMatchObject({ rows });

  await server.call(pushRows, large, (await server.signUp()).token);
  server.clock.advance(HOUR_MS);
  expect(await server.call(pushRows, large, token)).toEqual({ answers: [{ status: 'stored' }] });
});

test('small pushes add up to the same limit', async () => {
  const { token } = await server.signUp();
  const push = () =>
    server.call(pushRows, { rows: Array.from({ length: 50 }, () => aWireEntry()) }, token);
  for (let pushes = 0; pushes < 5; pushes++) await push();
  await expect(push()).rejects.toMatchObject(LIMITED);
});

test('a full account cannot grow, but can withdraw consent and make room', async () => {
  const { token, profile } = await server.signUp();
  async function push(...rows) {
    const { cursor } = await server.call(pullRows, {}, token);
    const { answers } = await server.call(pushRows, { since: cursor ?? undefined, rows }, token);
    return answers.map(({ status }) => status);
  }
  const consent = (value, updatedAt) => aWireRow('setting', 'aiConsent', { value }, { updatedAt });
  const [long, waiting] = [entryOf(5000), aWireEntry()];
  await push(consent(true, 1000));
  await server.dependencies.db
    .update(syncPushes)
    .set({ accountBytes: ACCOUNT_BYTES - 2000 })
    .where(eq(syncPushes.userId, profile.id));
  expect(await push(long)).toEqual(['stored']);

  const longer = entryOf(5001, { id: long.id, updatedAt: 2000 });
  expect(await push(waiting, longer, consent(false, 2000))).toEqual([
    'invalid',
    'invalid',
    'stored',
  ]);
  expect(await push(tombstoneOf(long))).toEqual(['stored']);
  expect(await push(waiting)).toEqual(['stored']);
});
