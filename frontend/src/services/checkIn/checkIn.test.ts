import { randomUUID } from 'node:crypto';
import { emptyDraft, withMood } from '@pado/core/mood/draft';
import { HOUR_MS } from '@pado/core/time/localTime';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { listEntries } from '../../database/entries';
import { offerActions } from '../coach/recommend';
import { deleteEntry } from '../entries/deleteEntry';
import { discardDraft, keepDraft, openDraft } from './drafts';
import { checkInsLeft } from './limit';
import { saveCheckIn } from './saveCheckIn';

const time = '2027-01-07T14:41:00+09:00';
const fix = { lat: 37.5663, lng: 126.9779, accuracy: 20 };
const aDraft = (fields = {}) => ({
  ...withMood(emptyDraft(randomUUID()), { pleasure: 0.6, arousal: 0.5, dominance: 0.4 }),
  ...fields,
});
const save = ({ session }, draft = aDraft(), locating = Promise.resolve(null)) =>
  saveCheckIn(session, { draft, source: 'manual', locating });
const entriesOn = ({ session }) => session.db.read((sql) => listEntries(sql, undefined));

async function leaveUnfinished({ session }, draft) {
  const editing = createStore(() => emptyDraft(draft.id));
  keepDraft(session, editing);
  editing.setState(draft);
  await openDraft(session);
}

test('the way from Check-in to Recommendation reads no history, so it runs no analysis', async () => {
  const phone = await openTestPhone({
    time,
    history: { days: 90, perDay: 3, endsYesterday: true },
  });
  const [database] = phone.sqlite.files.values();
  const exec = vi.spyOn(database, 'exec');
  const draft = aDraft();
  await checkInsLeft(phone.session);
  await openDraft(phone.session);
  await save(phone, draft);
  expect((await offerActions(phone.session, draft.id)).suggestions).not.toEqual([]);
  const rowsRead = exec.mock.results.flatMap(({ value }) => value).length;
  expect(rowsRead).toBeGreaterThan(0);
  expect(rowsRead).toBeLessThan(20);
});

test('a double tap saves once', async () => {
  const phone = await openTestPhone({ time, rows: { entry: [anEntry(), anEntry()] } });
  const draft = aDraft();
  expect(await Promise.all([save(phone, draft), save(phone, draft)])).toEqual(['saved', 'saved']);
  expect(await entriesOn(phone)).toHaveLength(3);
});

test('the fourth free check-in is refused at Save, and its draft is kept', async () => {
  const phone = await openTestPhone({ time, rows: { entry: [anEntry(), anEntry(), anEntry()] } });
  const draft = aDraft({ note: 'one more' });
  await leaveUnfinished(phone, draft);
  expect(await save(phone, draft)).toBe('overLimit');
  expect(await entriesOn(phone)).toHaveLength(3);
  expect(await openDraft(phone.session)).toEqual(draft);
});

test('the limit counts entries awaiting Undo, ignores imports and returns at midnight', async () => {
  const entry = [
    anEntry(),
    anEntry({ source: 'import' }),
    anEntry({ at: '2027-01-06T23:59+09:00' }),
  ];
  const { session, device } = await openTestPhone({ time, rows: { entry } });
  await deleteEntry(session, entry[0].id);
  expect(await checkInsLeft(session)).toBe(2);
  device.clock.setTime('2027-01-08T00:00:01+09:00');
  expect(await checkInsLeft(session)).toBe(3);
});

test('Save does not wait for a position, which joins the entry later', async () => {
  const phone = await openTestPhone({ time });
  let found;
  await save(phone, aDraft({ situations: ['cafe'] }), new Promise((resolve) => (found = resolve)));
  expect(await entriesOn(phone)).toMatchObject([{ lat: null }]);
  found({ fix, at: phone.device.clock.now() });
  await expect.poll(() => entriesOn(phone)).toMatchObject([{ ...fix, placeName: 'cafe' }]);
});

test('a killed app brings the draft back, with the time it was felt and no later place', async () => {
  const phone = await openTestPhone({ time });
  await leaveUnfinished(phone, aDraft({ note: '쓰다 만 메모' }));
  phone.device.clock.advance(20 * HOUR_MS);
  await phone.restart();

  const here = Promise.resolve({ fix, at: phone.device.clock.now() });
  await save(phone, await openDraft(phone.session), here);
  await save(phone, aDraft(), here);
  await expect
    .poll(() => entriesOn(phone))
    .toMatchObject([fix, { note: '쓰다 만 메모', localDate: '2027-01-07', lat: null }]);
  expect(await openDraft(phone.session)).toMatchObject({ pleasure: null, note: '' });
});

test('a full disk fails the save and keeps the draft', async () => {
  const phone = await openTestPhone({ time });
  const draft = aDraft();
  await leaveUnfinished(phone, draft);
  phone.device.sql.condition.setState('full');
  await expect(save(phone, draft)).rejects.toThrow('full');
  expect(await entriesOn(phone)).toEqual([]);
  expect(await openDraft(phone.session)).toEqual(draft);
});

test('a discarded draft does not return', async () => {
  const phone = await openTestPhone({ time });
  await leaveUnfinished(phone, aDraft());
  await discardDraft(phone.session);
  await phone.restart();
  expect(await openDraft(phone.session)).toMatchObject({ pleasure: null });
});
