import { randomUUID } from 'node:crypto';
import { WINDOW_SLOTS } from '@pado/core/model/promptWindow';
import { PAGE_ROWS } from '@pado/core/sync/limits';
import { DAY_MS, MINUTE_MS } from '@pado/core/time/localTime';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createFakeSyncServer } from '../fakes/syncServer';
import { startTestServer } from '../support/server';
import { realSyncServer } from './servers';
import { aWireEntry, aWireRow, tombstoneOf } from './wireRows';

const server = await startTestServer();
afterAll(server.close);
const { clock } = server;

describe.each([
  ['the server', () => realSyncServer(server)],
  ['the in-memory stand-in', () => createFakeSyncServer(clock.now)],
])('%s', (_name, open) => {
  let remote;
  beforeEach(async () => {
    remote = await open();
  });

  const statuses = async (rows, since) =>
    (await remote.push({ since, rows })).answers.map(({ status }) => status);

  async function pullAll(since) {
    const pages = [await remote.pull({ since })];
    while (pages.at(-1).remaining > 0)
      pages.push(await remote.pull({ since: pages.at(-1).cursor }));
    return { pages, rows: pages.flatMap((page) => page.rows), cursor: pages.at(-1).cursor };
  }

  /** Pushes as an up-to-date phone would, and returns the cursor after it. */
  async function store(...rows) {
    await remote.push({ since: (await pullAll()).cursor ?? undefined, rows });
    return (await pullAll()).cursor;
  }

  test('an empty account has no rows and no cursor', async () => {
    expect(await remote.pull({})).toEqual({
      rows: [],
      cursor: null,
      remaining: 0,
      restarted: false,
    });
  });

  test('returns every kind as it was pushed, unknown fields and parts included', async () => {
    const rows = [
      aWireEntry({
        fields: { weather: { sky: '맑음' } },
        sealed: { note: 'v1.a.b.c', photo: 'v2.x' },
        lineage: { 'phone-b': 7 },
      }),
      aWireRow('setting', 'theme', { value: 'dark' }),
      aWireRow('window', WINDOW_SLOTS[0], { start: '22:00', end: '01:00', enabled: true }),
      aWireRow('situation', randomUUID(), { hidden: false }, { sealed: { name: 'v1.a.b.c' } }),
      aWireRow('place', randomUUID(), {}, { sealed: { place: 'v1.a.b.c' } }),
      aWireRow('health', '2027-01-07:a', { date: '2027-01-07', steps: 8432, sleepHours: null }),
      aWireRow('recommendation', randomUUID(), {
        entryId: randomUUID(),
        actionKey: 'walk',
        minutes: 10,
        rank: 0,
        reasonLocale: null,
        status: 'done',
        premiumOnly: false,
      }),
      aWireRow('insight', randomUUID(), {
        kind: 'daily',
        periodStart: '2027-01-07',
        periodEnd: '2027-01-07',
        locale: 'ko',
        noteEntryIds: [],
        createdAt: 5,
      }),
    ];
    await store(...rows);
    expect((await pullAll()).rows).toEqual(rows);
  });

  test('returns only what changed since the cursor', async () => {
    const later = aWireEntry();
    const before = await store(aWireEntry());
    const after = await store(later);
    expect((await pullAll(before)).rows).toEqual([later]);
    expect(await remote.pull({ since: after })).toEqual({
      rows: [],
      cursor: after,
      remaining: 0,
      restarted: false,
    });
  });

  test('a repeated push changes nothing', async () => {
    const row = aWireEntry();
    const cursor = await store(row);
    expect(await statuses([row])).toEqual(['unchanged']);
    expect((await pullAll(cursor)).rows).toEqual([]);
  });

  test('the later version wins, and the install id breaks a tie', async () => {
    const row = aWireEntry({ installId: 'phone-b' });
    const cursor = await store(row);
    const earlier = { ...row, updatedAt: 999, installId: 'phone-c' };
    const tiedBelow = { ...row, installId: 'phone-a' };
    const tiedAbove = { ...row, installId: 'phone-c' };
    expect(await statuses([earlier, tiedBelow, tiedAbove], cursor)).toEqual([
      'outdated',
      'outdated',
      'stored',
    ]);
    expect((await pullAll()).rows).toEqual([tiedAbove]);
  });

  test('a phone must see a change before it may overwrite it', async () => {
    const row = aWireEntry();
    const behind = await store(row);
    const current = await store({ ...row, updatedAt: 2000 });
    const edit = { ...row, updatedAt: 3000, installId: 'phone-b' };
    expect(await statuses([edit, aWireEntry()], behind)).toEqual(['pull_first', 'stored']);
    expect(await statuses([edit], current)).toEqual(['stored']);
  });

  test('a row that appears twice in one push is stored once', async () => {
    const row = aWireEntry();
    expect(await statuses([row, row, { ...row, updatedAt: 2000 }])).toEqual([
      'stored',
      'unchanged',
      'pull_first',
    ]);
  });

  test('a stamp over five minutes ahead is refused with one that still wins', async () => {
    const row = aWireEntry({ updatedAt: clock.now() + 4 * MINUTE_MS });
    const since = await store(row);
    const edit = { ...row, updatedAt: clock.now() + DAY_MS };
    const [answer] = (await remote.push({ since, rows: [edit] })).answers;
    expect(answer.status).toBe('restamp');
    expect(answer.updatedAt).toBeLessThanOrEqual(clock.now() + 5 * MINUTE_MS);
    expect(await statuses([{ ...edit, updatedAt: answer.updatedAt }], since)).toEqual(['stored']);
  });

  test.each([
    ['pleasure', aWireEntry({ fields: { pleasure: 1.5 } })],
    ['localDate', aWireEntry({ fields: { localDate: '2027-02-30' } })],
    ['note: Must be sealed', aWireEntry({ fields: { note: 'in clear' } })],
    ['lat: Must be sealed', aWireEntry({ fields: { lat: 37.5 } })],
    ['sealed.note', aWireEntry({ sealed: { note: 'in clear' } })],
    ['id', aWireEntry({ id: "1'; drop table sync_rows" })],
    ['kind', aWireEntry({ kind: 'constructor' })],
    ['updatedAt', aWireEntry({ updatedAt: -1 })],
    ['userId', aWireEntry({ userId: randomUUID() })],
    ['carries no content', aWireEntry({ deleted: true })],
    ['Over', aWireEntry({ sealed: { note: `v1.${'a'.repeat(1_100_000)}` } })],
    ['expected object', null],
  ])('a bad row (%s) is named and blocks no other', async (reason, bad) => {
    const good = aWireEntry();
    expect((await remote.push({ rows: [bad, good] })).answers).toEqual([
      { status: 'invalid', reason: expect.stringContaining(reason) },
      { status: 'stored' },
    ]);
    expect((await pullAll()).rows).toEqual([good]);
  });

  test('refuses a malformed cursor and too many rows, and stores nothing', async () => {
    const tooMany = Array.from({ length: PAGE_ROWS + 1 }, () => aWireEntry());
    await expect(remote.push({ rows: tooMany })).rejects.toThrow();
    await expect(remote.push({ since: 'yesterday', rows: [aWireEntry()] })).rejects.toThrow();
    await expect(remote.pull({ since: '2027-01-07' })).rejects.toThrow();
    expect((await pullAll()).rows).toEqual([]);
  });

  test('pages by count, in order, saying how many rows remain', async () => {
    const rows = Array.from({ length: PAGE_ROWS + 20 }, () => aWireEntry());
    await statuses(rows.slice(0, 300));
    await statuses(rows.slice(300));
    const pulled = await pullAll();
    expect(pulled.pages.map(({ remaining }) => remaining)).toEqual([20, 0]);
    expect(pulled.rows.map(({ id }) => id)).toEqual(rows.map(({ id }) => id));
  });

  test('pages by size', async () => {
    const long = () => aWireEntry({ sealed: { note: `v1.${'a'.repeat(600_000)}` } });
    await statuses([long(), long(), long()]);
    expect((await pullAll()).pages.map(({ rows }) => rows.length)).toEqual([2, 1]);
  });

  test('after 30 days a tombstone is an id and a version, which still stops an old copy', async () => {
    const [row, kept] = [aWireEntry(), aWireEntry()];
    const longAgo = await store(row, kept);
    const tombstone = tombstoneOf(row, { installId: 'phone-b', lineage: { 'phone-a': 1000 } });
    const current = await store(tombstone);

    clock.advance(29 * DAY_MS);
    await remote.purge();
    expect((await pullAll(longAgo)).rows).toEqual([tombstone]);

    clock.advance(2 * DAY_MS);
    await Promise.all([remote.purge(), remote.purge()]);
    expect((await pullAll()).rows).toEqual([kept, { ...tombstone, lineage: {} }]);
    expect(await statuses([row], longAgo)).toEqual(['pull_first']);
    expect(await statuses([row], current)).toEqual(['outdated']);
  });

  test('a row written again after its deletion is not purged', async () => {
    const row = aWireEntry();
    await store(tombstoneOf(row));
    await store({ ...row, updatedAt: 5000 });
    clock.advance(31 * DAY_MS);
    await remote.purge();
    expect((await pullAll()).rows).toEqual([{ ...row, updatedAt: 5000 }]);
  });

  test('a cursor from before a restore starts again, even once its position is reused', async () => {
    const [backedUp, newer] = [aWireEntry(), aWireEntry()];
    const older = await store(backedUp);
    const restore = await remote.backUp();
    const lost = await store(aWireEntry());
    await restore();
    await store(newer);

    expect(await statuses([aWireEntry()], lost)).toEqual(['pull_first']);
    expect(await remote.pull({ since: lost })).toMatchObject({
      restarted: true,
      rows: [backedUp, newer],
    });
    expect(await remote.pull({ since: older })).toMatchObject({ restarted: false, rows: [newer] });
  });

  test('a restore to an empty account is noticed too', async () => {
    const restore = await remote.backUp();
    const lost = await store(aWireEntry());
    await restore();
    expect(await remote.pull({ since: lost })).toMatchObject({ restarted: true, cursor: null });
  });

  test('a phone that pulls during simultaneous pushes misses none', async () => {
    const rows = Array.from({ length: 30 }, () => aWireEntry());
    let isPushing = true;
    const pushes = Promise.all(rows.map((row) => statuses([row]))).finally(
      () => (isPushing = false),
    );
    const seen = [];
    let since;
    for (let isLast = false; !isLast;) {
      isLast = !isPushing;
      const page = await pullAll(since);
      seen.push(...page.rows);
      since = page.cursor ?? undefined;
    }
    await pushes;
    expect(seen.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
  });
});
