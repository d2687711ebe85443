import { beforeEach, describe, expect, test } from 'vitest';
import { createFakeSyncServer } from '../../../../test/fakes/syncServer';
import { anEntry } from '../../../../test/support/entries';
import { startSyncPhone, USER_ID } from '../../../../test/sync/syncPhone';
import { entry, now, startTwoPhones, sync } from '../../../../test/sync/twoPhones';
import { aWireEntry } from '../../../../test/sync/wireRows';
import { countLocked } from '../../database/lockedRows';
import { countUnsent } from '../../database/unsentRows';
import { readRival } from './conflicts';
import { codeState, secretName } from './keys';
import { applyCode, readRecoveryCode, unlock } from './recovery';

let server, a, b, shareEntry;

beforeEach(async () => {
  ({ server, a, b, shareEntry } = await startTwoPhones());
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
