import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeSyncServer } from '../../../../test/fakes/syncServer';
import { anEntry } from '../../../../test/support/entries';
import { startSyncPhone, USER_ID } from '../../../../test/sync/syncPhone';
import { aWireEntry } from '../../../../test/sync/wireRows';
import { countUnsent } from '../../database/unsentRows';
import { secretName } from './keys';
import { keepInSync, lastSyncedAt, syncNow, syncStatusOf } from './syncNow';

let server, phone, calls;
const settle = () => vi.advanceTimersByTimeAsync(0);

beforeEach(async () => {
  server = createFakeSyncServer(() => Date.now());
  calls = [];
  const noted = (call) => (input) => (calls.push(Date.now()), call(input));
  const remote = { push: noted(server.push), pull: noted(server.pull) };
  phone = await startSyncPhone('a', remote, () => Date.now());
  vi.useFakeTimers();
  keepInSync(phone.session);
  await settle();
  calls = [];
});
afterEach(() => vi.useRealTimers());

test('a save is one push and one pull, and then all is quiet', async () => {
  await phone.put('entry', anEntry());
  await settle();
  expect(await phone.read(countUnsent)).toBe(0);
  expect(await phone.read(lastSyncedAt.read)).toBe(Date.now());
  expect([calls.length, vi.getTimerCount()]).toEqual([2, 0]);
});

test.each([
  ['online', false, true],
  ['visibility', 'background', 'active'],
])('pulls when %s goes from %s to %s', async (sense, before, after) => {
  await server.push({ rows: [aWireEntry()] });
  phone.device[sense].setState(before);
  phone.device[sense].setState(after);
  await settle();
  expect(await phone.rows('entry')).toHaveLength(1);
});

test('everyone who asks during a sync shares the next one', async () => {
  server.faults.delayMs = 100;
  void syncNow(phone.session);
  await settle();
  const asked = [1, 2, 3].map(() => syncNow(phone.session));
  await Promise.all([...asked, vi.runAllTimersAsync()]);
  expect(calls).toHaveLength(2);
});

test('a failure is retried ever more slowly, at most 30 s apart, until it works', async () => {
  server.faults.lose = 'request';
  await phone.put('entry', anEntry());
  await vi.advanceTimersByTimeAsync(300_000);
  const gaps = calls.slice(1).map((time, index) => time - calls[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  expect(gaps.slice(4).every((gap) => gap >= 15_000 && gap <= 30_000)).toBe(true);
  expect(new Set(gaps.slice(4)).size).toBeGreaterThan(1);
  expect(syncStatusOf(phone.session).getState().failure).not.toBeNull();

  server.faults.lose = null;
  await vi.advanceTimersByTimeAsync(30_000);
  expect(syncStatusOf(phone.session).getState()).toEqual({ isSyncing: false, failure: null });
  expect(await phone.read(countUnsent)).toBe(0);
});

test.each([
  ['signedOut', true],
  ['expired', true],
  ['deleted', false],
])('a session that ends as %s stops retrying; secret kept: %s', async (ending, isKept) => {
  server.faults.lose = 'request';
  await phone.put('entry', anEntry({ note: 'private' }));
  await settle();
  await phone.session.end(ending);
  expect(vi.getTimerCount()).toBe(0);
  expect((await phone.device.keystore.get(secretName(USER_ID))) !== null).toBe(isKept);
});
