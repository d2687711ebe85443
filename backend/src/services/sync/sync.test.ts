import { pullRows, pushRows } from '@pado/core/api/sync';
import { PUSH_BODY_BYTES } from '@pado/core/sync/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { aWireEntry, aWireRow, tombstoneOf } from '../../../../test/sync/wireRows';
import { readSettings } from './readSettings';

// What the server shares with its stand-in is tested in test/sync/contract.test.ts.

const server = await startTestServer();
afterAll(server.close);

test('another user can neither read nor change a row, even knowing its id and a cursor', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const row = aWireEntry();
  await server.call(pushRows, { rows: [row] }, owner.token);
  const { cursor } = await server.call(pullRows, {}, owner.token);

  expect((await server.call(pullRows, { since: cursor }, other.token)).rows).toEqual([]);
  await server.call(pushRows, { rows: [tombstoneOf(row)] }, other.token);
  expect(await server.call(pullRows, {}, owner.token)).toMatchObject({ rows: [row], cursor });
});

test.each([
  [400, { rows: 'all' }],
  [400, { rows: [aWireEntry()], userId: 'someone' }],
  [400, { rows: [aWireEntry({ lineage: { ...Array(50_000).fill(-1) } })] }],
  [413, { rows: [aWireEntry({ fields: { filler: 'x'.repeat(PUSH_BODY_BYTES) } })] }],
])('a bad push gets %i and stores nothing', async (status, body) => {
  const { token } = await server.signUp();
  await expect(server.call(pushRows, body, token)).rejects.toMatchObject({ status });
  expect((await server.call(pullRows, {}, token)).rows).toEqual([]);
});

test('consent is given only by a live setting that is true', async () => {
  const { token, profile } = await server.signUp();
  const consent = aWireRow('setting', 'aiConsent', { value: true });
  const settingsAfter = async (...rows) => {
    const { cursor } = await server.call(pullRows, {}, token);
    await server.call(pushRows, { since: cursor ?? undefined, rows }, token);
    return readSettings(server.dependencies, profile.id);
  };

  expect(await settingsAfter()).toMatchObject({ aiConsent: false, notesConsent: false });
  expect(
    await settingsAfter(consent, aWireRow('setting', 'notesConsent', { value: 'yes' })),
  ).toMatchObject({ aiConsent: true, notesConsent: false });
  expect(await settingsAfter(tombstoneOf(consent))).toMatchObject({ aiConsent: false });
});
