import { cross } from 'd3-array';
import { expect, test } from 'vitest';
import { metresBetween } from '../places/distance';
import { boundsOf, panBy, worldSize } from './camera';
import { project, unproject } from './projection';
import { gridIn, scaleBarFor } from './scale';

test.each(cross([-33.9, 1.3, 37.57, 59.9], [6, 11.25, 16]))(
  'the scale bar is round, readable and true at latitude %d and zoom %d',
  (lat, zoom) => {
    const camera = { ...project({ lat, lng: 10 }), zoom };
    const { metres, span } = scaleBarFor(camera);
    const measured = metresBetween(unproject(camera), unproject({ ...camera, x: camera.x + span }));
    expect(String(metres)).toMatch(/^[125]0*$/);
    expect(Math.abs(measured / metres - 1)).toBeLessThan(0.02);
    expect(span * worldSize(zoom)).toSatisfy((length) => length > 38 && length <= 96);
  },
);

test('the grid stays on the ground while a town is panned', () => {
  const gridFor = (camera) =>
    gridIn(boundsOf(camera, { width: 800, height: 800 }), scaleBarFor(camera));
  const seoul = { ...project({ lat: 37.51, lng: 127 }), zoom: 12 };
  const [before, after] = [gridFor(seoul), gridFor(panBy(seoul, -150, -150))];
  expect(after.xs).toContain(before.xs.at(-1));
  expect(after.ys).toContain(before.ys.at(-1));
});
