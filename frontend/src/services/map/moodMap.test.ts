import { MAX_ZOOM, MIN_ZOOM, offsetOf } from '@pado/core/map/camera';
import { project } from '@pado/core/map/projection';
import { range, sum } from 'd3-array';
import { expect, test } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { readArchive } from '../../database/archive';
import { deleteRows } from '../../database/rows';
import { hitTest } from './hitTest';
import { findAgain, LATEST_ENTRIES, meanMoodOf, namePlace, readMoodMap } from './moodMap';
import { standingOf } from './standing';
import { wayFromHome } from './wayFromHome';

const WORLD = { left: -1, top: -1, right: 2, bottom: 2 };
const HOME = { lat: 37.5563, lng: 126.9046, situations: ['home'], placeName: 'home' };
const WORK = { lat: 37.5703, lng: 126.9828, situations: ['work'], placeName: 'work' };
const CAFE = { lat: 37.5772, lng: 126.9722, situations: ['cafe'] };
const MIDDLE = { x: 0, y: 0 };

const visits = (place, ...pleasures) =>
  pleasures.map((pleasure) => anEntry({ ...place, pleasure }));

async function mapOf(...entries) {
  const { session } = await openTestPhone({ rows: { entry: entries.flat() } });
  return { session, moodMap: await readMoodMap(session, 'latest') };
}

test('entries without a position leave the map empty', async () => {
  const { moodMap } = await mapOf(anEntry());
  expect(moodMap).toMatchObject({ places: [], entryCount: 0, hasOlder: false });
  expect(moodMap.pins(WORLD, 3)).toEqual([]);
});

test('places of one kind are numbered, and say where they lie from home', async () => {
  const corner = { ...CAFE, lat: HOME.lat - 0.003, lng: HOME.lng - 0.004 };
  const { moodMap } = await mapOf(visits(HOME, 0, 0, 0), visits(corner, 0), visits(CAFE, 0, 0));
  expect(
    moodMap.places.map((place) => [place.category, place.ordinal, wayFromHome(place, moodMap)]),
  ).toEqual([
    ['home', 1, null],
    ['cafe', 1, { metres: 6400, direction: 'e' }],
    ['cafe', 2, { metres: 490, direction: 'sw' }],
  ]);
});

test('at every zoom the pins hold each entry and each place once, with the right mean', async () => {
  const { session } = await openTestPhone({ history: { days: 40, perDay: 4 } });
  const { pins, places, entryCount } = await readMoodMap(session, 'latest');
  const pleasure = sum(places, (place) => place.meanPleasure * place.entries.length);
  for (const zoom of range(MIN_ZOOM, MAX_ZOOM + 0.5, 0.5)) {
    const shown = pins(WORLD, zoom);
    expect(sum(shown, (pin) => pin.count)).toBe(entryCount);
    expect(sum(shown, (pin) => pin.middles)).toBe(places.length);
    expect(sum(shown, (pin) => pin.count * pin.meanPleasure)).toBeCloseTo(pleasure);
  }
});

test('it opens on the latest entries however old they are, and can show them all', async () => {
  const { session, moodMap } = await mapOf(
    anEntry({ ...WORK, at: '2018-03-01T09:00:00+09:00' }),
    range(LATEST_ENTRIES).map(() => anEntry({ ...HOME, at: '2019-03-01T09:00:00+09:00' })),
  );
  expect(moodMap).toMatchObject({ hasOlder: true, places: [{ category: 'home' }] });
  expect((await readMoodMap(session, 'all')).places).toHaveLength(2);
});

test('a vague fix is pinned, but apart from the place it happens to fall on', async () => {
  const { moodMap } = await mapOf(visits(HOME, 0.5), visits({ ...HOME, accuracy: 3000 }, -1));
  expect(moodMap.places).toMatchObject([
    { isRough: false, meanPleasure: 0.5 },
    { isRough: true, meanPleasure: -1 },
  ]);
  const camera = { ...project(HOME), zoom: 10 };
  expect(hitTest(moodMap, camera, MIDDLE)).toEqual({ place: moodMap.places[0] });
});

test('a tap closes in on several places, opens one by its pin or halo, and may miss', async () => {
  const { moodMap } = await mapOf(visits(WORK, 0, 0), visits(CAFE, 0.5));
  const { closer } = hitTest(moodMap, { ...project(WORK), zoom: 5 }, MIDDLE);
  expect(moodMap.pins(WORLD, closer.zoom)).toHaveLength(2);
  expect(hitTest(moodMap, closer, offsetOf(project(CAFE), closer)).place.category).toBe('cafe');

  const closest = { ...project(WORK), zoom: MAX_ZOOM };
  expect(hitTest(moodMap, closest, { x: 150, y: 0 }).place.category).toBe('work');
  expect(hitTest(moodMap, closest, { x: 250, y: 0 })).toBeNull();
});

test('a place is compared with the others only when both have a few entries', async () => {
  const standings = ({ moodMap }) => moodMap.places.map((place) => standingOf(place, moodMap));
  const home = visits(HOME, 0.5, 0.5, 0.5, 0.5, 0.5);
  expect(standings(await mapOf(home, visits(WORK, 0, 0, 0, 0)))).toEqual(['brighter', 'heavier']);
  expect(standings(await mapOf(home, visits(WORK, 0, 1, 0, 1)))).toEqual(['alike', 'alike']);
  expect(standings(await mapOf(home, visits(WORK, -1)))).toEqual([null, 'tooFew']);
});

test('an imported entry’s missing axes are left out of a place’s mood', async () => {
  const imported = { ...HOME, arousal: null, dominance: null };
  const { moodMap } = await mapOf(visits(imported, 1), visits({ ...imported, arousal: 0.4 }, 0));
  expect(meanMoodOf(moodMap.places[0])).toEqual({ pleasure: 0.5, arousal: 0.4, dominance: null });
});

test('a chosen category is one row, is exported, and outlasts the entry that began the place', async () => {
  const { session, moodMap } = await mapOf(visits(WORK, 0, 0), visits(HOME, 1));
  const [work] = moodMap.places;
  const again = async () => findAgain(await readMoodMap(session, 'latest'), work);
  const forget = (id) => session.db.write((writer) => deleteRows(writer, 'entry', [id]));

  await namePlace(session, work, 'gym');
  await forget(work.id);
  await namePlace(session, await again(), 'school');
  expect(await again()).toMatchObject({ category: 'school' });
  const exported = await session.db.read(readArchive);
  expect(exported.places).toHaveLength(1);
  expect(exported.entries.map(({ placeName }) => placeName).sort()).toEqual(['home', 'school']);

  await forget((await again()).id);
  expect(await again()).toBeUndefined();
});
