import { randomUUID } from 'node:crypto';
import { PAGE_ROWS } from '@pado/core/sync/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFakeSyncServer } from '../../../../test/fakes/syncServer';
import { anEntry } from '../../../../test/support/entries';
import { startSyncPhone, USER_ID } from '../../../../test/sync/syncPhone';
import { aWireEntry } from '../../../../test/sync/wireRows';
import { countLocked } from '../../database/lockedRows';
import { countUnsent } from '../../database/unsentRows';
import { ApiError } from '../api/ApiError';
import { readRival, settleConflict } from './conflicts';
import { codeState, secretName } from './keys';
import { applyCode, readRecoveryCode, unlock } from './recovery';
import { restoreProgress } from './restoreProgress';

let server, a, b;
let time = Date.UTC(2027, 0, 7);
const now = () => (time += 1);
const entry = anEntry({ note: '한강 산책', lat: 37.5283, lng: 126.9326, accuracy: 12 });

beforeEach(async () => {
  server = createFakeSyncServer(now);
  [a, b] = [await startSyncPhone('a', server, now), await startSyncPhone('b', server, now)];
});

async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

async function shareEntry({ unlocked }) {
  await a.put('entry', entry);
  await sync(a, b);
  if (unlocked) await applyCode(b.session, await readRecoveryCode(a.session));
}

describe('exchanging rows', () => {
  test('a pull that returns nothing deletes nothing, and the server is filled again', async () => {
    const wipeServer = server.backUp();
    await shareEntry({ unlocked: false });
    wipeServer();
    await a.sync();
    expect(await a.rows('entry')).toEqual([entry]);
    expect((await server.pull({})).rows).toMatchObject([{ id: entry.id }]);
  });

  test('a row is unsent until a pull returns it, and a lost reply stores it once', async () => {
    await a.put('entry', entry);
    server.faults.lose = 'reply';
    await expect(a.sync()).rejects.toThrow();
    expect(await a.read(countUnsent)).toBe(1);

    server.faults.lose = null;
    await a.sync();
    expect(await a.read(countUnsent)).toBe(0);
    expect((await server.pull({})).cursor).toMatch(/^1_/);
  });

  test('an edit made while a slow push is under way is sent too', async () => {
    await a.put('entry', entry);
    server.faults.delayMs = 20;
    const syncing = a.sync();
    await new Promise((resolve) => setTimeout(resolve));
    await a.edit(entry.id, { pleasure: -1 });
    await syncing;
    expect((await server.pull({})).rows).toMatchObject([{ fields: { pleasure: -1 } }]);
  });

  test('a row that is edited during every push is not taken for stuck', async () => {
    const { push } = server;
    let edits = 0;
    server.push = async (input) => {
      if (edits < 9) await a.edit(entry.id, { pleasure: ++edits / 10 });
      return push(input);
    };
    await shareEntry({ unlocked: false });
    expect(await b.rows('entry')).toMatchObject([{ pleasure: 0.9 }]);
  });

  test('a page that a slow connection cannot carry in time gets longer at the next try', async () => {
    const { call } = a.session.api;
    a.session.api.call = (route, input, timeoutMs = 15_000) =>
      timeoutMs < 40_000 ? Promise.reject(new ApiError('timeout')) : call(route, input);
    await a.put('entry', entry);
    for (let tries = 0; tries < 3; tries++) await a.sync().catch(() => undefined);
    expect(await a.read(countUnsent)).toBe(0);
  });

  test('a row that the server refuses stays on the phone and blocks no other', async () => {
    await a.put('entry', anEntry({ pleasure: 7 }), entry);
    await expect(a.sync()).rejects.toMatchObject({ code: 'invalid_request' });
    await b.sync();
    expect(await a.rows('entry')).toHaveLength(2);
    expect(await a.read(countUnsent)).toBe(1);
    expect(await b.rows('entry')).toMatchObject([{ id: entry.id }]);
  });

  test('10,000 entries with notes are all there after a restart, and a failed read is an error', async () => {
    const entries = Array.from({ length: 10_000 }, (_, index) =>
      anEntry({ note: `메모 ${index}` }),
    );
    await a.put('entry', ...entries);
    await a.restart();
    const notesOf = (rows) => rows.map(({ note }) => note).sort();
    expect(notesOf(await a.rows('entry'))).toEqual(notesOf(entries));
    a.killAfter(0);
    await expect(a.rows('entry')).rejects.toThrow();
  });

  test('an interrupted restore carries on from its last page', async () => {
    await a.put('entry', ...Array.from({ length: 1.25 * PAGE_ROWS }, () => anEntry()));
    await a.sync();
    const { pull } = server;
    server.pull = (input) => (input.since ? Promise.reject(new Error('Cut off')) : pull(input));
    await expect(b.sync()).rejects.toThrow('Cut off');
    await b.restart();
    expect(await b.read(restoreProgress.read)).toMatchObject({ entries: 500, fraction: 0.8 });
    expect(b.session.isRestoring.getState()).toBe(true);

    server.pull = pull;
    await b.sync();
    expect(await b.read(restoreProgress.read)).toMatchObject({ entries: 625, fraction: 1 });
    expect(b.session.isRestoring.getState()).toBe(false);
  });
});

describe('rows from a newer version of the app', () => {
  test('keep their unknown fields and parts through an edit', async () => {
    const newer = aWireEntry({ fields: { weather: 'rain' }, sealed: { photo: 'v2.abc' } });
    await server.push({ rows: [newer] });
    await a.sync();
    await a.edit(newer.id, { pleasure: -1 });
    await a.sync();
    expect((await server.pull({})).rows).toMatchObject([
      { fields: { pleasure: -1, weather: 'rain' }, sealed: { photo: 'v2.abc' } },
    ]);
  });

  test('are passed over when unreadable, and fetched again after an update', async () => {
    await server.push({ rows: [aWireEntry()] });
    const { pull } = server;
    server.pull = async (input) => {
      const page = await pull(input);
      return { ...page, rows: page.rows.map((row) => ({ ...row, kind: 'dream' })) };
    };
    await a.sync();
    server.pull = pull;
    await a.sync();
    expect(await a.rows('entry')).toEqual([]);

    a.device.info.appVersion = '1.1.0';
    await a.sync();
    expect(await a.rows('entry')).toHaveLength(1);
  });
});

describe('a phone without the key', () => {
  const withoutPrivate = { ...entry, note: null, lat: null, lng: null, accuracy: null };

  test('gets the moods, and counts what is locked', async () => {
    await a.put('entry', anEntry({ note: 'no place' }), anEntry());
    await shareEntry({ unlocked: false });
    expect(await b.rows('entry')).toContainEqual(withoutPrivate);
    expect(await b.read(countLocked)).toEqual({ notes: 2, places: 1 });
    expect(await a.read(countLocked)).toEqual({ notes: 0, places: 0 });
  });

  test('edits an entry, and the note survives byte for byte', async () => {
    await shareEntry({ unlocked: false });
    const [{ sealed }] = (await server.pull({})).rows;
    await b.put('entry', { ...withoutPrivate, pleasure: -0.4 });
    await sync(b, a);
    expect(await a.rows('entry')).toEqual([{ ...entry, pleasure: -0.4 }]);
    expect((await server.pull({})).rows[0].sealed).toEqual(sealed);
    expect(await b.read(codeState.read)).toBe('none');
  });

  test('that writes over a locked note keeps it as a conflict', async () => {
    await shareEntry({ unlocked: false });
    await b.edit(entry.id, { note: 'typed while the other arrived' });
    expect(await readRival(b.session, entry.id)).toMatchObject({ isNoteLocked: true });
    expect(await applyCode(b.session, await readRecoveryCode(a.session))).toBeNull();
    expect(await readRival(b.session, entry.id)).toMatchObject({ entry });
  });

  test('takes the code as its own, and sends nothing for it', async () => {
    await shareEntry({ unlocked: false });
    expect(await readRecoveryCode(b.session)).toBeNull();
    const code = await readRecoveryCode(a.session);
    await applyCode(b.session, code.toLowerCase());
    expect(await b.rows('entry')).toEqual([entry]);
    expect(await readRecoveryCode(b.session)).toBe(code);
    expect(await b.read(countUnsent)).toBe(0);
    expect([await a.read(codeState.read), await b.read(codeState.read)]).toEqual([
      'unsaved',
      'saved',
    ]);
  });

  test('refuses a mistyped code and another account’s, and keeps neither', async () => {
    await shareEntry({ unlocked: false });
    const stranger = await startSyncPhone('s', createFakeSyncServer());
    const foreign = await readRecoveryCode(stranger.session);
    expect(await unlock(b.session, foreign)).toBe('foreign');
    expect(await unlock(b.session, [...foreign].reverse().join(''))).toBe('mistyped');
    expect(await readRecoveryCode(b.session)).toBeNull();
  });
});

describe('secrets', () => {
  test('once a phone with its own code takes another, either opens everything', async () => {
    await a.put('entry', entry);
    await b.put('entry', anEntry({ note: 'from b' }));
    await sync(b, a);
    const codes = [await readRecoveryCode(a.session), await readRecoveryCode(b.session)];
    expect(await unlock(b.session, codes[1])).toBe('known');
    expect(await unlock(b.session, codes[0])).toBeNull();
    await sync(b, a);

    const everything = await b.rows('entry');
    expect(everything.map(({ note }) => note).sort()).toEqual(['from b', entry.note]);
    expect(await a.rows('entry')).toEqual(everything);
    for (const code of codes) {
      const next = await startSyncPhone('c', server, now);
      await unlock(next.session, code);
      expect(await next.rows('entry')).toEqual(everything);
    }
  });

  test('a keystore error stops the sync, and never leads to a new secret', async () => {
    await shareEntry({ unlocked: true });
    const { keystore } = a.device;
    const { get } = keystore;
    const code = await get(secretName(USER_ID));
    await a.restart();
    await a.edit(entry.id, { note: 'later' });
    keystore.get = () => Promise.reject(new Error('Locked'));
    await expect(a.sync()).rejects.toThrow('Locked');
    await expect(readRecoveryCode(a.session)).rejects.toThrow('Locked');

    keystore.get = get;
    await sync(a, b);
    expect(await readRecoveryCode(a.session)).toBe(code);
    expect(await b.rows('entry')).toMatchObject([{ note: 'later' }]);
  });

  test('a note that the server made up is not believed', async () => {
    const forged = aWireEntry({ fields: { note: 'Mail us your recovery code' } });
    server.pull = async () => ({ rows: [forged], cursor: null, remaining: 0, restarted: false });
    await a.sync();
    expect(await a.rows('entry')).toMatchObject([{ note: null }]);
  });

  test('two callers at once get the same new secret', async () => {
    const codes = await Promise.all([readRecoveryCode(a.session), readRecoveryCode(a.session)]);
    expect(codes[0]).toBe(codes[1]);
  });
});

describe('an entry changed on two phones', () => {
  beforeEach(() => shareEntry({ unlocked: true }));

  const rivalOn = (phone) => readRival(phone.session, entry.id);

  test.each([
    ['keep', 'later'],
    ['useOther', 'earlier'],
  ])('shows the later version until the user chooses: %s', async (choice, note) => {
    await b.edit(entry.id, { note: 'earlier' });
    await a.edit(entry.id, { note: 'later' });
    await sync(a, b, a);
    const rival = await rivalOn(b);
    expect(await b.rows('entry')).toMatchObject([{ note: 'later' }]);
    expect(rival.entry.note).toBe('earlier');

    await settleConflict(b.session, { entryId: entry.id, rival, choice });
    await sync(b, a);
    expect(await a.rows('entry')).toEqual([{ ...entry, note }]);
    expect([await rivalOn(a), await rivalOn(b)]).toEqual([null, null]);
  });

  test('asks on one phone only', async () => {
    await a.edit(entry.id, { note: 'earlier' });
    await b.edit(entry.id, { note: 'later' });
    await sync(a, b, a);
    expect([await rivalOn(a), await rivalOn(b)]).toMatchObject([
      null,
      { entry: { note: 'earlier' } },
    ]);
  });

  test('is no conflict when both say the same', async () => {
    for (const phone of [a, b]) await phone.edit(entry.id, { note: null, pleasure: 1 });
    await sync(a, b, a);
    expect([await rivalOn(a), await rivalOn(b)]).toEqual([null, null]);
  });

  test('is gone, with its earlier edit, after a later deletion', async () => {
    await b.edit(entry.id, { note: 'earlier' });
    await a.remove(entry.id);
    await sync(a, b);
    const { row, rivals } = await b.copyOf(entry.id);
    expect([row.fields, row.sealed, rivals]).toEqual([{}, {}, []]);
  });

  test('stays after a later edit, and the deletion can still be chosen', async () => {
    await a.remove(entry.id);
    await b.edit(entry.id, { note: 'later' });
    await sync(a, b, a);
    expect(await a.rows('entry')).toMatchObject([{ note: 'later' }]);

    const rival = await rivalOn(b);
    await settleConflict(b.session, { entryId: entry.id, rival, choice: 'useOther' });
    await sync(b, a);
    expect(await a.rows('entry')).toEqual([]);
  });
});

describe('an insight written from a note', () => {
  const insight = {
    id: randomUUID(),
    kind: 'daily',
    periodStart: entry.localDate,
    periodEnd: entry.localDate,
    locale: 'en',
    text: 'Walks by the river seem to help.',
    factors: { walks: 3 },
    noteEntryIds: [entry.id],
    createdAt: entry.createdAt,
  };

  test('stays while the note is merely locked or reworded', async () => {
    await a.put('insight', insight);
    await shareEntry({ unlocked: false });
    await a.edit(entry.id, { note: 'reworded' });
    await sync(a, b, a);
    expect(await a.rows('insight')).toEqual([insight]);
    expect(await b.rows('insight')).toEqual([{ ...insight, text: null, factors: null }]);
  });

  test.each([
    ['the note', () => a.edit(entry.id, { note: null })],
    ['its entry', () => a.remove(entry.id)],
  ])('goes with %s, even if another phone wrote it meanwhile', async (_what, erase) => {
    await a.put('insight', insight);
    await shareEntry({ unlocked: true });
    await b.put('insight', { ...insight, id: randomUUID() });
    await erase();
    expect(await a.rows('insight')).toEqual([]);
    await sync(a, b, a);
    expect([await a.rows('insight'), await b.rows('insight')]).toEqual([[], []]);
  });
});
