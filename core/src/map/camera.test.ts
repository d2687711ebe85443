import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ANCHOR_STEP,
  anchorOf,
  boundsOf,
  cameraBetween,
  fitCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  offsetOf,
  panBy,
  PLACE_ZOOM,
  zoomBy,
} from './camera';
import { contains, project, unproject } from './projection';

const SIZE = { width: 350, height: 380 };
const MARGIN = { x: 40, y: 60 };
const SEOUL = project({ lat: 37.5663, lng: 126.9779 });

const between = (min, max) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });
const camera = fc.record({ x: between(0, 1), y: between(0, 1), zoom: between(MIN_ZOOM, MAX_ZOOM) });

test('projects as web maps do, and back again', () => {
  expect([SEOUL.x, SEOUL.y].map((share) => Math.floor(share * 2 ** 10))).toEqual([873, 396]);
  expect(project({ lat: 90, lng: -180 })).toEqual({ x: 0, y: 0 });
  expect(project({ lat: -90, lng: 180 })).toEqual({ x: 1, y: 1 });
  fc.assert(
    fc.property(position, ({ lat, lng }) => {
      expect(unproject(project({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lng: expect.closeTo(lng, 8),
      });
    }),
  );
});

test('a fitted view keeps every point inside its margin', () => {
  fc.assert(
    fc.property(fc.array(position.map(project), { minLength: 1 }), (points) => {
      const fitted = fitCamera(points, SIZE, MARGIN);
      for (const { x, y } of points.map((point) => offsetOf(point, fitted))) {
        expect(Math.abs(x)).toBeLessThan(SIZE.width / 2 - MARGIN.x + 0.01);
        expect(Math.abs(y)).toBeLessThan(SIZE.height / 2 - MARGIN.y + 0.01);
      }
    }),
  );
});

test('identical points open close up, and a tiny view still gives a camera', () => {
  expect(fitCamera([SEOUL, SEOUL], SIZE, MARGIN)).toEqual({ ...SEOUL, zoom: PLACE_ZOOM });
  expect(fitCamera([], { width: 0, height: 0 }, MARGIN)).toEqual({
    x: 0.5,
    y: 0.5,
    zoom: MIN_ZOOM,
  });
});

test('the ground follows a drag, and stays under a pinch even at the last zoom', () => {
  const start = { ...SEOUL, zoom: 12 };
  const fingers = { x: 80, y: -45 };
  const dragged = panBy(start, fingers.x, fingers.y);
  for (const view of [dragged, zoomBy(dragged, -1.7, fingers), zoomBy(dragged, 99, fingers)]) {
    expect(offsetOf(SEOUL, view)).toEqual({ x: expect.closeTo(80), y: expect.closeTo(-45) });
    expect(view.zoom).toBeLessThanOrEqual(MAX_ZOOM);
  }
  expect(panBy(start, -1e9, 1e9)).toEqual({ x: 1, y: 0, zoom: 12 });
});

test.each([2, 14])('a flight to zoom %d only ever brings its target closer', (zoom) => {
  const from = panBy({ ...SEOUL, zoom: 2 }, 100, 0);
  const offsets = [0, 0.25, 0.5, 0.75, 1].map((progress) =>
    Math.round(Math.abs(offsetOf(SEOUL, cameraBetween(from, { ...SEOUL, zoom }, progress)).x)),
  );
  expect(offsets).toEqual([...offsets].sort((a, b) => b - a));
  expect([offsets[0], offsets.at(-1)]).toEqual([100, 0]);
});

test('a scene one step wider than its anchor’s view covers the real view', () => {
  const wider = { width: SIZE.width + 2 * ANCHOR_STEP, height: SIZE.height + 2 * ANCHOR_STEP };
  fc.assert(
    fc.property(camera, (live) => {
      const scene = boundsOf(anchorOf(live), wider);
      const { left, top, right, bottom } = boundsOf(live, SIZE);
      expect(contains(scene, { x: left, y: top })).toBe(true);
      expect(contains(scene, { x: right, y: bottom })).toBe(true);
    }),
  );
});
