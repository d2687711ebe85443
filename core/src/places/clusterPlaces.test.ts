import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anEntry } from '../../../test/support/entries';
import { clusterPlaces } from './clusterPlaces';
import { metresBetween } from './distance';

const SEOUL = { lat: 37.55, lng: 126.98 };

function offset(east, north = 0, { lat, lng } = SEOUL) {
  const metresPerDegree = 111_195;
  return {
    lat: lat + north / metresPerDegree,
    lng: lng + east / (metresPerDegree * Math.cos((lat * Math.PI) / 180)),
  };
}
const visits = (count, fields) => Array.from({ length: count }, () => anEntry(fields));
const sizes = (entries) => clusterPlaces(entries).map((place) => place.entries.length);

describe('clusterPlaces', () => {
  it('gives each place its centre and mean Pleasure, most visited first', () => {
    const [busy, quiet] = clusterPlaces([
      anEntry({ ...offset(5000), pleasure: 1 }),
      anEntry({ ...offset(-50), pleasure: -0.5 }),
      anEntry({ ...offset(50), pleasure: 0 }),
    ]);
    expect(metresBetween(busy.centre, SEOUL)).toBeLessThan(1);
    expect([busy.meanPleasure, quiet.meanPleasure]).toEqual([-0.25, 1]);
  });

  it.each([0, 37.55, -54.8, 78.2])('reaches 200 m on the ground at latitude %d', (lat) => {
    const spot = { lat, lng: -20 };
    const withOneAt = (east, north) => [...visits(50, spot), anEntry(offset(east, north, spot))];
    expect(sizes(withOneAt(195, 0))).toEqual([51]);
    expect(sizes(withOneAt(0, -195))).toEqual([51]);
    expect(sizes(withOneAt(205, 0))).toEqual([50, 1]);
    expect(sizes(withOneAt(0, -205))).toEqual([50, 1]);
  });

  it('does not chain two places together along the walk between them', () => {
    const walk = [150, 300, 450, 600, 750].map((east) => anEntry(offset(east)));
    const [home, office] = clusterPlaces([
      ...walk,
      ...visits(20, SEOUL),
      ...visits(10, offset(900)),
    ]);
    expect([home.entries.length, office.entries.length]).toEqual([21, 11]);
  });

  it('leaves out entries with no fix or a vague one', () => {
    const fixes = [null, 200, 201, 3000].map((accuracy) => anEntry({ ...SEOUL, accuracy }));
    expect(sizes([anEntry(), ...fixes])).toEqual([2]);
    expect(clusterPlaces([anEntry()])).toEqual([]);
  });

  it('copes with the poles and the date line', () => {
    const ends = [90, -90].flatMap((lat) => visits(2, { lat, lng: 180 }));
    expect(sizes(ends)).toEqual([2, 2]);
  });

  it('puts every entry in one small place, whatever their order', () => {
    const metres = fc.integer({ min: 0, max: 900 });
    const memberships = (places) => places.map(({ entries }) => entries.map(({ id }) => id).sort());
    fc.assert(
      fc.property(fc.array(fc.tuple(metres, metres), { size: 'medium' }), (points) => {
        const entries = points.map((point, at) => anEntry({ ...offset(...point), createdAt: at }));
        const places = clusterPlaces(entries);
        expect(memberships(places).flat().sort()).toEqual(entries.map(({ id }) => id).sort());
        expect(memberships(clusterPlaces(entries.toReversed()))).toEqual(memberships(places));
        const widths = places.flatMap((place) =>
          place.entries.map((entry) => metresBetween(entry, place.entries[0])),
        );
        expect(Math.max(...widths)).toBeLessThan(401);
      }),
    );
  });

  it('keeps its id as visits are added', () => {
    const first = anEntry({ ...SEOUL, at: '2027-01-01T09:00+09:00' });
    expect(clusterPlaces([...visits(3, offset(80)), first])[0].id).toBe(first.id);
  });
});

describe('a place’s category', () => {
  const logged = (...lists) => lists.map((situations) => anEntry({ ...SEOUL, situations }));

  it.each([
    ['home', [['work', 'home'], ['work', 'meeting', 'home'], ['work']]],
    ['cafe', [['work', 'meeting', 'cafe']]],
    ['work', [['meeting'], ['work'], ['cafe']]],
    ['gym', [['exercise'], [], []]],
    ['other', [['social'], ['social'], ['work']]],
    ['other', [[]]],
  ])('is suggested as %s from %j', (category, lists) => {
    expect(clusterPlaces(logged(...lists))[0]).toMatchObject({ category, namedPlaceId: null });
  });

  it('is the user’s nearest choice within 200 m, unless that is locked', () => {
    const far = { id: 'far', ...offset(300), category: 'gym' };
    const locked = { id: 'locked', lat: null, lng: null, category: null };
    const nearest = { id: 'nearest', ...offset(40), category: 'school' };
    const near = { id: 'near', ...offset(150), category: 'cafe' };
    const placeWith = (...names) => clusterPlaces(logged(['work']), names)[0];
    expect(placeWith(far, locked).category).toBe('work');
    expect(placeWith(far, nearest, near)).toMatchObject({
      category: 'school',
      namedPlaceId: 'nearest',
    });
  });
});
