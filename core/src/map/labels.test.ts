import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, gapBetween, placeLabels } from './labels';

const BELOW = { x: 0, y: 20 };
const ABOVE = { x: 0, y: -20 };
const SIZE = { width: 60, height: 16 };
const labelAt = (spot, name = '') => ({ name, spot, size: SIZE, shifts: [BELOW, ABOVE] });

test('the first label gets the best spot, the next moves aside, and the last is left out', () => {
  const labels = ['Home', 'Gym', 'Cafe'].map((name) => labelAt({ x: 0, y: 0 }, name));
  expect(placeLabels(labels, [])).toMatchObject([
    { name: 'Home', shift: BELOW },
    { name: 'Gym', shift: ABOVE },
  ]);
});

test('no label ever covers a pin or another label', () => {
  const spots = fc.array(fc.record({ x: fc.nat(300), y: fc.nat(300) }), { maxLength: 30 });
  fc.assert(
    fc.property(spots, (points) => {
      const pins = points.map((point) => boxAround(point, { width: 20, height: 20 }));
      const boxes = placeLabels(
        points.map((point) => labelAt(point)),
        pins,
      ).map(({ spot, shift }) => boxAround({ x: spot.x + shift.x, y: spot.y + shift.y }, SIZE));
      const clashes = boxes.filter((box) =>
        [...pins, ...boxes].some((other) => other !== box && gapBetween(box, other) < 0),
      );
      expect(clashes).toEqual([]);
    }),
  );
});
