import { randomUUID } from 'node:crypto';
import { PAGE_ROWS } from '@pado/core/sync/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { entry, startTwoPhones, sync } from '../../../../test/sync/twoPhones';
import { aWireEntry } from '../../../../test/sync/wireRows';
import { countUnsent } from '../../database/unsentRows';
import { ApiError } from '../api/ApiError';
import { restoreProgress } from './restoreProgress';

let server, a, b, shareEntry;

beforeEach(async () => {
  ({ server, a, b, shareEntry } = await startTwoPhones());
});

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
