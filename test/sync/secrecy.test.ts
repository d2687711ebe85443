import { randomUUID } from 'node:crypto';
import { pullRows, pushRows } from '@pado/core/api/sync';
import { parseRecoveryCode } from '@pado/core/sync/recoveryCode';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { readRecoveryCode, unlock } from '../../frontend/src/services/sync/recovery';
import { syncNow } from '../../frontend/src/services/sync/syncNow';
import { anEntry } from '../support/entries';
import { openTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { dumpTables } from '../support/serverDatabase';
import { aWireEntry } from './wireRows';

const log = [];
const logger = pino({ level: 'trace', base: null }, { write: (line) => log.push(line) });
const server = await startTestServer({ logger });
const { db } = server.dependencies;
afterAll(server.close);

const mood = { pleasure: 0.7312345, arousal: -0.4198765, label: 'overwhelmed' };
const place = { lat: 37.5283117, lng: 126.9326449 };
const entry = anEntry({ ...mood, ...place, note: '팀장님과 면담', situations: ['commute'] });
const { localDate: date, createdAt } = entry;
const insight = { kind: 'daily', periodStart: date, periodEnd: date, locale: 'en', createdAt };
const rows = {
  entry: [entry],
  situation: [{ id: randomUUID(), name: 'Couples therapy', hidden: false }],
  place: [{ id: randomUUID(), ...place, category: 'outdoors' }],
  health: [{ id: `${date}:a`, date, steps: 8432, sleepHours: 6.5432101 }],
  insight: [
    {
      ...insight,
      id: randomUUID(),
      text: 'Evenings look heavier',
      factors: { around: 'Mangwon' },
      noteEntryIds: [],
    },
  ],
};

const first = await openTestPhone({ server, rows });
const second = await openTestPhone({
  server,
  email: first.email,
  rows: { entry: [anEntry({ note: 'From the second phone' })] },
});
const recoveryCode = await readRecoveryCode(first.session);
await syncNow(first.session);
await unlock(second.session, recoveryCode);
await syncNow(second.session);

const endToEnd = [
  entry.note,
  'From the second phone',
  'Couples therapy',
  'Evenings look heavier',
  'Mangwon',
  place.lat,
  place.lng,
  'outdoors',
  recoveryCode,
  recoveryCode.replaceAll('-', ''),
  Buffer.from(parseRecoveryCode(first.device.cipher, recoveryCode)).toString('hex'),
];
const atRest = [...Object.values(mood), 'commute', 6.5432101, 'steps', first.email, first.token];
const signInCode = new RegExp(`\\b${server.mailbox.codeFor(first.email)}\\b`);

function foundIn(text, secrets) {
  const forms = (secret) =>
    ['utf8', 'hex', 'base64url'].map((as) => Buffer.from(secret).toString(as));
  return secrets.map(String).filter((secret) => forms(secret).some((form) => text.includes(form)));
}

test('a dump of the database holds nothing in clear', async () => {
  const dump = JSON.stringify(await dumpTables(db));
  expect(dump).toContain(entry.id);
  expect(foundIn(dump, [...endToEnd, ...atRest])).toEqual([]);
  expect(dump).not.toMatch(signInCode);
});

test('with its own keys the server reads moods, and still nothing private', async () => {
  const readable = JSON.stringify(await server.call(pullRows, {}, first.token));
  expect(foundIn(readable, Object.values(mood))).toHaveLength(3);
  expect(readable).toContain('"kind":"key"');
  expect(foundIn(readable, endToEnd)).toEqual([]);
});

test('the log holds nothing, even of requests that were refused or failed', async () => {
  const push = (body) => server.call(pushRows, body, first.token);
  await push({ rows: [aWireEntry({ fields: entry })] });
  await expect(push({ rows: entry })).rejects.toMatchObject({ status: 400 });
  await db.execute('alter table sync_rows add constraint broken check (false) not valid');
  await expect(push({ rows: [aWireEntry({ fields: mood })] })).rejects.toMatchObject({
    status: 500,
  });

  const text = log.join('');
  expect(text).toContain('"status":500');
  expect(foundIn(text, [...endToEnd, ...atRest])).toEqual([]);
  expect(text).not.toMatch(signInCode);
});
