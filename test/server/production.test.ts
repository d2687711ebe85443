import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { getProfile } from '@pado/core/api/account';
import { wordInsight } from '@pado/core/api/ai';
import { requestEmailCode, verifyEmailCode } from '@pado/core/api/auth';
import { getCreationOptions, registerPasskey } from '@pado/core/api/passkeys';
import { pullRows, pushRows } from '@pado/core/api/sync';
import { AI_CALLS_PER_DAY } from '@pado/core/model/profile';
import { DAY_MS, minuteOfDayAt } from '@pado/core/time/localTime';
import { pino } from 'pino';
import { afterAll, describe, expect, test } from 'vitest';
import { openDatabase } from '../../backend/src/database/connection';
import { createKeys } from '../../backend/src/keys';
import { DEFAULT_LIMITS } from '../../backend/src/limits';
import { grantPremium } from '../../dev/server/controls';
import { createThrowawayDatabase } from '../../dev/server/postgres';
import { DEV_KEYS } from '../../dev/server/settings';
import { createAuthenticator } from '../fakes/authenticator';
import { startMailbox } from '../fakes/mailbox';
import { startOpenAiStandIn } from '../fakes/openAi/server';
import { anInsightRequest } from '../support/aiRequests';
import { signInByMail } from '../support/apiClient';
import { buildServer, startBuiltServer } from '../support/builtServer';
import { productionSettings } from '../support/productionSettings';
import { dropConnections } from '../support/serverDatabase';
import { aWireEntry, aWireRow } from '../sync/wireRows';
import { createBusyPhone } from './busyPhone';

const [database, mailbox, openAi] = await Promise.all([
  createThrowawayDatabase(),
  startMailbox(),
  startOpenAiStandIn(),
  buildServer(),
]);
const db = openDatabase(database.url, pino({ level: 'silent' }), 1);
const settings = productionSettings({
  databaseUrl: database.url,
  smtpUrl: mailbox.url,
  openAiUrl: openAi.url,
});

const started = [];
async function start(changes = {}) {
  const server = await startBuiltServer({ ...settings, DATABASE_POOL_SIZE: '4', ...changes });
  started.push(server);
  return server;
}

afterAll(async () => {
  await Promise.all(started.map((server) => server.stop('SIGKILL')));
  openAi.close();
  await Promise.all([mailbox.stop(), db.$client.end()]);
  await database.drop();
});

// Together, and on an empty database, so that both try to migrate it.
const pair = await Promise.all([start(), start()]);
const [first, second] = pair;

/** Sends the requests all at once, to each server in turn, and counts each outcome. */
async function acrossBoth(count, send) {
  const outcomes = {};
  const note = (outcome) => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
  const requests = Array.from({ length: count }, (_, index) => send(pair[index % 2].call));
  await Promise.all(
    requests.map((sent) =>
      sent
        .then(
          () => 'ok',
          ({ code }) => code,
        )
        .then(note),
    ),
  );
  return outcomes;
}

describe('two built servers on one database', () => {
  test('finish the sign-ins that the other began, and sync', async () => {
    const email = 'both@example.com';
    await first.call(requestEmailCode, { email });
    const { token } = await second.call(verifyEmailCode, { email, code: mailbox.codeFor(email) });
    const rows = [aWireEntry()];
    await first.call(pushRows, { rows }, token);
    expect(await second.call(pullRows, {}, token)).toMatchObject({ rows });

    const options = await first.call(getCreationOptions, {});
    const credential = await createAuthenticator(settings.PUBLIC_ORIGIN).create(options);
    expect(await second.call(registerPasskey, { credential })).toMatchObject({ isNew: true });
  });

  test('share an AI quota', async () => {
    const { token, email } = await signInByMail(first.call, mailbox);
    await grantPremium({ db, keys: createKeys(DEV_KEYS) }, { email, until: Date.now() + DAY_MS });
    await first.call(
      pushRows,
      { rows: [aWireRow('setting', 'aiConsent', { value: true })] },
      token,
    );

    // Asked from where it is noon, so that the quota's day cannot end halfway.
    const request = anInsightRequest({ utcOffset: 720 - minuteOfDayAt(Date.now(), 0) });
    const quota = AI_CALLS_PER_DAY.premium;
    const outcomes = await acrossBoth(quota + 4, (call) => call(wordInsight, request, token));
    expect(outcomes).toEqual({ ok: quota, quota_exhausted: 4 });
    expect(openAi.received).toHaveLength(quota);
  });

  test('share a rate limit', async () => {
    const { max } = DEFAULT_LIMITS.codesPerAddress;
    const ask = (call) => call(requestEmailCode, { email: 'eager@example.com' });
    expect(await acrossBoth(max + 2, ask)).toEqual({ ok: max, rate_limited: 2 });
  });
});

test('a server with the wrong keys refuses to start, and names them', async () => {
  const key = () => randomBytes(32).toString('base64');
  const wrong = { HASH_KEY: key(), ENCRYPTION_KEYS: `1:${key()}` };
  const { message } = await start(wrong).catch((refusal) => refusal);
  expect(message).toContain('HASH_KEY');
  expect(message).toContain('ENCRYPTION_KEYS version 1');
});

test('a server told to stop answers the request under way, then exits cleanly', async () => {
  const server = await start();
  const { token, profile } = await signInByMail(server.call, mailbox);
  const query = (text, values?) => db.$client.query(text, values);
  const waiting = () =>
    query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );

  // Holding the user's row keeps the push waiting.
  await query('begin');
  await query('select from users where id = $1 for update', [profile.id]);
  const push = server.call(pushRows, { rows: [aWireEntry()] }, token);
  await expect.poll(waiting, { timeout: 10_000 }).toMatchObject({ rowCount: 1 });
  const [shuttingDown, exited] = [server.logged('shutting down'), server.stop()];
  await shuttingDown;
  await query('commit');

  expect(await push).toEqual({ answers: [{ status: 'stored' }] });
  expect(await exited).toBe(0);
});

test('no confirmed write is lost when connections drop or the server is killed', async () => {
  const server = await start();
  const users = await Promise.all([1, 2, 3, 4, 5, 6].map(() => signInByMail(server.call, mailbox)));
  const phones = users.map(({ token }) => createBusyPhone(token));
  const checkInAll = async () => {
    const results = await Promise.allSettled(phones.map((phone) => phone.checkIn(server.call)));
    return results.flatMap(({ reason }) => (reason ? [reason.code] : []));
  };

  const failures = [];
  for (let round = 0; round < 20 || failures.length === 0; round++) {
    const [failed] = await Promise.all([checkInAll(), dropConnections(database.url)]);
    failures.push(...failed);
  }
  expect(new Set(failures)).toEqual(new Set(['unavailable']));
  await expect.poll(checkInAll, { timeout: 10_000 }).toEqual([]);

  const cutShort = checkInAll();
  await fetch(`${server.url}/ready`);
  await Promise.all([server.stop('SIGKILL'), cutShort]);
  for (const phone of phones) expect(await phone.lostEntries(first.call)).toEqual([]);
});

// Last, because it takes the database away from the servers that hold only the old key.
test('after the built reseal command, a server runs without the old key', async () => {
  const { email, token } = await signInByMail(first.call, mailbox);
  const next = `2:${randomBytes(32).toString('base64')}`;
  const env = { ...settings, ENCRYPTION_KEYS: `${next},${settings.ENCRYPTION_KEYS}` };
  await promisify(execFile)(process.execPath, ['backend/dist/reseal.js'], { env });

  const server = await start({ ENCRYPTION_KEYS: next });
  expect(await server.call(getProfile, {}, token)).toMatchObject({ email });
});
