import { randomUUID } from 'node:crypto';
import { draftOf } from '@pado/core/mood/draft';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFakeSyncServer } from '../../../../test/fakes/syncServer';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { startSyncPhone } from '../../../../test/sync/syncPhone';
import { readRows } from '../../database/content';
import { findEntries } from '../../database/findEntries';
import { patchRow } from '../../database/rows';
import { deleteEntry, finishDeletions, undoDeletions } from './deleteEntry';
import { editEntry } from './editEntry';
import { historyFilter } from './historyFilter';
import { addSituation, changeSituation } from './ownSituations';

const shown = ({ db }, filter = {}, after = null) =>
  db.read((sql) => findEntries(sql, filter, after));
const stored = ({ db }, kind) => db.read((sql) => readRows(sql, kind));

describe('deleting', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
  afterEach(() => void vi.useRealTimers());

  test('each deletion can be undone for five seconds, and then takes its actions along', async () => {
    const entry = [anEntry(), anEntry(), anEntry()];
    const action = {
      actionKey: 'walk',
      minutes: 10,
      rank: 0,
      reason: null,
      reasonLocale: null,
      status: 'shown',
      premiumOnly: false,
    };
    const recommendation = [{ ...action, id: randomUUID(), entryId: entry[0].id }];
    const { session } = await openTestPhone({ rows: { entry, recommendation } });

    await deleteEntry(session, entry[0].id);
    await vi.advanceTimersByTimeAsync(100);
    await deleteEntry(session, entry[1].id);
    await deleteEntry(session, entry[2].id);
    expect(await shown(session)).toEqual([]);
    await vi.advanceTimersByTimeAsync(4900);
    await undoDeletions(session);
    await vi.advanceTimersByTimeAsync(10_000);

    expect((await shown(session)).map(({ id }) => id).sort()).toEqual(
      [entry[1].id, entry[2].id].sort(),
    );
    expect(await stored(session, 'entry')).toHaveLength(2);
    expect(await stored(session, 'recommendation')).toEqual([]);
  });

  test('a deletion cut short by a killed app is finished at the next launch', async () => {
    const entry = [anEntry(), anEntry()];
    const phone = await openTestPhone({ rows: { entry } });
    await deleteEntry(phone.session, entry[0].id);
    await phone.restart();
    finishDeletions(phone.session);
    expect(await stored(phone.session, 'entry')).toEqual([entry[1]]);
  });

  test('an Undo that the disk refuses can be tried again', async () => {
    const entry = anEntry();
    const { session, device } = await openTestPhone({ rows: { entry: [entry] } });
    await deleteEntry(session, entry.id);
    device.sql.condition.setState('full');
    await expect(undoDeletions(session)).rejects.toThrow(/full/);
    device.sql.condition.setState('working');
    await vi.advanceTimersByTimeAsync(10_000);
    await undoDeletions(session);
    expect(await shown(session)).toMatchObject([entry]);
  });

  test.each(['before', 'after'])(
    'a deletion left unfinished loses to a later edit, pulled %s it is finished',
    async (when) => {
      let time = Date.UTC(2027, 0, 7);
      const now = () => (time += 1000);
      const server = createFakeSyncServer(now);
      const [a, b] = [
        await startSyncPhone('a', server, now),
        await startSyncPhone('b', server, now),
      ];
      const entry = anEntry();
      await a.put('entry', entry);
      for (const phone of [a, b]) await phone.sync();

      await deleteEntry(a.session, entry.id);
      await b.edit(entry.id, { pleasure: -1 });
      await b.sync();
      if (when === 'before') await a.sync();
      finishDeletions(a.session);
      for (const phone of [a, b]) {
        await phone.sync();
        expect(await shown(phone.session)).toMatchObject([{ pleasure: -1 }]);
      }
    },
  );
});

describe('editing', () => {
  test('an edit moves updatedAt and keeps what changed meanwhile', async () => {
    const entry = anEntry({ note: 'first' });
    const { session } = await openTestPhone({ rows: { entry: [entry] } });
    await session.db.write((writer) => patchRow(writer, 'entry', entry.id, { pleasure: -0.9 }));
    const [{ updatedAt }] = await shown(session);

    await editEntry(session, draftOf(entry), { ...draftOf(entry), note: 'second' });
    const [edited] = await shown(session);
    expect(edited).toMatchObject({ note: 'second', pleasure: -0.9 });
    expect(edited.updatedAt).toBeGreaterThan(updatedAt);
  });

  test('an edit does not bring back a deleted entry', async () => {
    const { session } = await openTestPhone();
    const draft = draftOf(anEntry());
    expect(await editEntry(session, draft, { ...draft, note: 'late' })).toBe(false);
    expect(await stored(session, 'entry')).toEqual([]);
  });
});

describe('finding', () => {
  test('pages hold every entry once, newest first, even when times are equal', async () => {
    const entry = Array.from({ length: 120 }, (_, index) =>
      anEntry({ at: `2018-03-0${1 + (index % 3)}T09:00+09:00` }),
    );
    const { session } = await openTestPhone({ rows: { entry } });
    const all = [];
    for (let page = 0; page < 4; page++) all.push(...(await shown(session, {}, all.at(-1))));
    expect(new Set(all.map(({ id }) => id)).size).toBe(120);
    expect(all.map(({ localDate }) => localDate)).toEqual(
      entry
        .map(({ localDate }) => localDate)
        .sort()
        .reverse(),
    );
  });

  const dog = { id: randomUUID(), name: '강아지 산책', hidden: false };
  const entry = [
    anEntry({ note: '한강에서 달렸다', label: 'proud', situations: ['exercise'] }),
    anEntry({ note: 'CAFÉ 100% [sic] *', label: 'tired' }),
    anEntry({ note: "it's fine", label: 'bored', situations: [dog.id] }),
  ];
  test.each([
    [{ text: '한강'.normalize('NFD') }, [0]],
    [{ text: ' café ' }, [1]],
    [{ text: '0% [sic] *' }, [1]],
    [{ text: '?' }, []],
    [{ text: "'" }, [2]],
    [{ text: '지쳤' }, [1]],
    [{ text: '산책' }, [2]],
    [{ feelings: ['bored'] }, [1, 2]],
    [{ feelings: ['bored'], situations: [dog.id, 'exercise'] }, [2]],
  ])('%j finds %j', async (choices, expected) => {
    const { session } = await openTestPhone({ rows: { entry } });
    const found = await shown(
      session,
      historyFilter('ko', [dog], { text: '', situations: [], feelings: [], ...choices }),
    );
    expect(found.map(({ id }) => entry.findIndex((one) => one.id === id)).sort()).toEqual(expected);
  });
});

test('adding a name that exists gives that situation back', async () => {
  const { session } = await openTestPhone();
  const id = await addSituation(session, 'Piano');
  await changeSituation(session, { id, hidden: true });
  expect([await addSituation(session, ' piano'), await addSituation(session, 'WORK')]).toEqual([
    id,
    'work',
  ]);
  expect(session.situations.getState()).toEqual([{ id, name: 'Piano', hidden: false }]);
});
