import { randomBytes } from 'node:crypto';
import { getProfile } from '@pado/core/api/account';
import { sendTicket } from '@pado/core/api/support';
import { pullRows, pushRows } from '@pado/core/api/sync';
import { afterAll, expect, test } from 'vitest';
import { DEV_KEYS } from '../../../dev/server/settings';
import { startTestServer } from '../../../test/support/server';
import { aWireEntry } from '../../../test/sync/wireRows';
import { createKeys } from '../keys';
import { checkKeys } from '../startup/checkKeys';
import { resealAll } from './resealAll';
import { SEALED } from './sealedColumns';
import { supportTickets } from './tables/support';

const server = await startTestServer();
const { db } = server.dependencies;
afterAll(server.close);

test('an old key can be dropped once everything is resealed, and not before', async () => {
  await checkKeys(db, DEV_KEYS);
  const { token, profile } = await server.signUp();
  const rows = Array.from({ length: 250 }, () => aWireEntry());
  await server.call(pushRows, { rows }, token);
  await server.call(sendTicket, { subject: 'Prompts', message: 'Later?' }, token);

  const next = { version: 2, key: randomBytes(32) };
  const both = { ...DEV_KEYS, encryption: [next, ...DEV_KEYS.encryption] };
  const onlyNext = { ...DEV_KEYS, encryption: [next] };
  await expect(checkKeys(db, onlyNext)).rejects.toThrow('ENCRYPTION_KEYS version 1');
  expect(await resealAll(db, both)).toBe(rows.length + 2);
  expect(await resealAll(db, both)).toBe(0);
  await checkKeys(db, onlyNext);

  const keys = (server.dependencies.keys = createKeys(onlyNext));
  const [{ id, sealedRequest }] = await db.select().from(supportTickets);
  expect(await server.call(getProfile, {}, token)).toEqual(profile);
  expect(await server.call(pullRows, {}, token)).toMatchObject({ rows });
  expect(keys.open(sealedRequest, SEALED.ticket.contextOf(profile.id, id))).toContain('Later?');
});

test('no sealed column is left out', async () => {
  const { rowCount } = await db.$client.query(
    "select from information_schema.columns where table_schema = 'public' and column_name ~ '^sealed'",
  );
  expect(Object.keys(SEALED)).toHaveLength(rowCount);
});
