import { readFileSync } from 'node:fs';
import { project } from '@pado/core/map/projection';
import { openTileArchive } from '@pado/core/map/tileArchive';
import { TILE_EXTENT } from '@pado/core/map/tiles';
import { least } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { expect, test } from 'vitest';
import { decodeTile } from './decodeTile';

const archive = readFileSync(new URL('../../../assets/map/world.tiles', import.meta.url));
const readTile = await openTileArchive(async (offset, length) =>
  archive.subarray(offset, offset + length),
);

async function lookAt(lat, lng, level = 7) {
  const { x, y } = project({ lat, lng });
  const [across, down] = [x * 2 ** level, y * 2 ** level];
  const address = { level, column: Math.floor(across), row: Math.floor(down) };
  const bytes = await readTile(address);
  const spot = [(across % 1) * TILE_EXTENT, (down % 1) * TILE_EXTENT];
  return { tile: bytes && decodeTile(bytes, address), spot };
}

test('the bundled map keeps within 8 MB', () => {
  expect(archive.length).toBeLessThan(8e6);
});

test.each([
  ['Haeundae, by the beach', 35.1631, 129.1588, true],
  ['Manhattan', 40.758, -73.9855, true],
  ['the island of Montreal', 45.52, -73.62, true],
  ['Chicago', 41.88, -87.64, true],
  ['Taveuni, west of the date line', -16.9, 179.97, true],
  ['Taveuni, east of the date line', -16.8, -179.93, true],
  ['the sea off Haeundae', 35.145, 129.165, false],
  ['Lake Michigan', 42.2, -87.2, false],
  ['the open Pacific', 35, -150, false],
])('%s is on the right side of the shore', async (_name, lat, lng, isDry) => {
  const { tile, spot } = await lookAt(lat, lng);
  const isIn = (rings = []) =>
    rings.filter((ring) =>
      polygonContains(
        ring.map(({ x, y }) => [x, y]),
        spot,
      ),
    ).length %
      2 ===
    1;
  expect(isIn(tile?.land) && !isIn(tile?.lakes)).toBe(isDry);
});

test.each([
  ['Hongdae', 'north', 37.5563, 126.9236],
  ['Itaewon', 'north', 37.5345, 126.9946],
  ['Seongsu', 'north', 37.5446, 127.0559],
  ['Yeouido', 'south', 37.5216, 126.9242],
  ['Sinsa', 'south', 37.5163, 127.0203],
  ['Jamsil', 'south', 37.5133, 127.1001],
])('%s is %s of the traced Han', async (_name, side, lat, lng) => {
  const { tile, spot } = await lookAt(lat, lng);
  const abreast = least(tile.rivers[0].lines.flat(), ({ x }) => Math.abs(x - spot[0]));
  expect(spot[1] < abreast.y ? 'north' : 'south').toBe(side);
});

test.each([
  ['Seoul', '서울', 37.57, 126.98, 1],
  ['Anyang', '안양', 37.39, 126.93, 7],
  ['Samcheok', '삼척', 37.44, 129.17, 7],
  ['Istanbul', '이스탄불', 41.01, 28.95, 3],
  ['Shenzhen', '선전', 22.55, 114.07, 3],
])('%s is labelled %s in Korean', async (en, ko, lat, lng, level) => {
  const { tile } = await lookAt(lat, lng, level);
  const { x, y } = project({ lat, lng });
  expect(tile.towns.find(({ names }) => names.en === en)).toMatchObject({
    names: { ko },
    at: { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) },
  });
});
