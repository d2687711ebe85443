import { expect, test } from 'vitest';
import { openTileArchive, packTileArchive } from './tileArchive';
import { TILE_LEVELS, tileKey, tileLevelFor, tilesIn } from './tiles';

const BEYOND_THE_WORLD = { left: -2, top: -2, right: 3, bottom: 3 };

test('the first and last levels serve every zoom beyond them', () => {
  expect([-1, 2.25, 2.5, 6, 6.5, 16].map(tileLevelFor)).toEqual([1, 1, 3, 5, 7, 7]);
});

test('a view takes the tiles that it touches, and none outside the world', () => {
  expect(tilesIn({ left: 0.49, top: 0.1, right: 0.51, bottom: 0.12 }, 3)).toEqual([
    { level: 3, column: 3, row: 0 },
    { level: 3, column: 4, row: 0 },
  ]);
  expect(tilesIn(BEYOND_THE_WORLD, 1)).toHaveLength(4);
});

test('every tile has a key of its own', () => {
  const keys = TILE_LEVELS.flatMap((level) => tilesIn(BEYOND_THE_WORLD, level)).map(tileKey);
  expect(new Set(keys).size).toBe(keys.length);
});

test('an archive gives back each tile, and null for one that it lacks', async () => {
  const [missing, ...stored] = tilesIn(BEYOND_THE_WORLD, 1).reverse();
  const tiles = stored.map((address, index) => ({
    address,
    bytes: new Uint8Array(index + 1).fill(index),
  }));
  const archive = packTileArchive(tiles);
  const readTile = await openTileArchive(async (offset, length) =>
    archive.subarray(offset, offset + length),
  );
  for (const { address, bytes } of tiles) expect(await readTile(address)).toEqual(bytes);
  expect(await readTile(missing)).toBeNull();
});
