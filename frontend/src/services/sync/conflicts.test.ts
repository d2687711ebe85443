import { beforeEach, describe, expect, test } from 'vitest';
import { entry, startTwoPhones, sync } from '../../../../test/sync/twoPhones';
import { readRival, settleConflict } from './conflicts';

let a, b, shareEntry;

beforeEach(async () => {
  ({ a, b, shareEntry } = await startTwoPhones());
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
