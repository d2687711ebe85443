import { HOUR_MS } from '@pado/core/time/localTime';
import { afterEach, expect, test, vi } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { readRows } from '../../database/content';
import { deleteRows } from '../../database/rows';
import { allowLocationInSettings, readLocationAccess, switchLocation } from './access';
import { attachLocation, locate } from './locate';

const HERE = { lat: 37.5, lng: 127, accuracy: 15 };
const BUSAN = { lat: 35.16, lng: 129.16 };

afterEach(() => vi.useRealTimers());

/** A phone with location on, that has just saved a check-in. */
async function afterSaving(
  fields = {},
  { earlier = [], place = [], locator = {}, locatorAccess = {} } = {},
) {
  const entry = anEntry(fields);
  const { session, device } = await openTestPhone({
    time: entry.createdAt,
    rows: { entry: [entry, ...earlier], place },
    memory: { locator: { ...HERE, ...locator }, locatorAccess },
  });
  await switchLocation(session, true);
  async function attach(begun?) {
    await attachLocation(session, entry, begun);
    return (await session.db.read((sql) => readRows(sql, 'entry', [entry.id])))[0];
  }
  return { session, device, entry, attach };
}

test('location is off until asked for, even where the phone allows it', async () => {
  const { session } = await openTestPhone({ memory: { locatorAccess: { permission: 'granted' } } });
  expect(await readLocationAccess(session)).toBe('off');
  expect(await locate(session)).toBeNull();
});

test('after a refusal, allowing it in the phone’s settings is enough', async () => {
  const { session, device } = await openTestPhone({
    memory: { locatorAccess: { permission: 'denied' } },
  });
  await allowLocationInSettings(session);
  expect(await readLocationAccess(session)).toBe('denied');
  device.locator.access.setState({ permission: 'granted' });
  expect(await readLocationAccess(session)).toBe('on');
});

test.each([{ locatorAccess: { answer: 'denied' } }, { locator: { signal: 'none' } }])(
  'with %o the entry has no place',
  async (obstacle) => {
    const { attach } = await afterSaving({}, obstacle);
    expect(await attach()).toMatchObject({ lat: null, lng: null, accuracy: null, placeName: null });
  },
);

test('a phone that never answers is given up on', async () => {
  const { session } = await afterSaving({}, { locator: { signal: 'searching' } });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const sighting = locate(session);
  await vi.runAllTimersAsync();
  expect(await sighting).toBeNull();
});

test('the category comes from the user’s choice, or else from all that was logged there', async () => {
  const working = { situations: ['work'] };
  const earlier = [1, 2].map(() => anEntry({ ...HERE, situations: ['home'] }));
  const place = [{ id: earlier[0].id, lat: HERE.lat, lng: HERE.lng, category: 'school' }];
  const attachWith = async (known) => (await afterSaving(working, known)).attach();

  expect(await attachWith({})).toMatchObject({ ...HERE, placeName: 'work' });
  expect(await attachWith({ earlier })).toMatchObject({ placeName: 'home' });
  expect(await attachWith({ earlier, place })).toMatchObject({ placeName: 'school' });
  expect(await attachWith({ earlier, locator: { accuracy: 3000 } })).toMatchObject({
    lat: HERE.lat,
    placeName: null,
  });
});

test('an entry made for an earlier time is not put where the phone is now', async () => {
  const { session, device, attach } = await afterSaving();
  device.clock.advance(HOUR_MS);
  expect(await attach(locate(session))).toMatchObject({ lat: null });
});

test('the fix begun with the check-in is used, unless the check-in was left open', async () => {
  const { entry, attach } = await afterSaving();
  const fix = { ...HERE, ...BUSAN };
  expect(await attach({ fix, at: entry.createdAt - 30_000 })).toMatchObject(BUSAN);
  expect(await attach({ fix, at: entry.createdAt - HOUR_MS })).toMatchObject(HERE);
});

test('a late fix neither brings a deleted entry back nor fails on a closed database', async () => {
  const { session, entry, attach } = await afterSaving();
  const begun = locate(session);
  await session.db.write((writer) => deleteRows(writer, 'entry', [entry.id]));
  expect(await attach(begun)).toBeUndefined();
  await session.db.close();
  await expect(attachLocation(session, entry, begun)).resolves.toBeUndefined();
});
