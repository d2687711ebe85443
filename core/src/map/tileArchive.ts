import { bisectLeft, cumsum } from 'd3-array';
import { tileKey, type TileAddress } from './tiles';

// An archive is a header of little-endian 32-bit words, then the tiles back to back. The header
// holds the number of tiles, their keys in order, where each starts, and where the last ends.
const WORD = Uint32Array.BYTES_PER_ELEMENT;

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;
/** Gives null for open sea, which is not stored. */
export type ReadTile = (address: TileAddress) => Promise<Uint8Array | null>;

export interface CutTile {
  address: TileAddress;
  bytes: Uint8Array;
}

export function packTileArchive(tiles: readonly CutTile[]): Uint8Array {
  const sorted = [...tiles].sort((a, b) => tileKey(a.address) - tileKey(b.address));
  const headerLength = (2 * tiles.length + 2) * WORD;
  const offsets = cumsum([headerLength, ...sorted.map(({ bytes }) => bytes.length)]);
  const keys = sorted.map(({ address }) => tileKey(address));

  const archive = new Uint8Array(offsets[tiles.length] as number);
  archive.set(new Uint8Array(Uint32Array.from([tiles.length, ...keys, ...offsets]).buffer));
  sorted.forEach(({ bytes }, at) => archive.set(bytes, offsets[at]));
  return archive;
}

/** Reads the header once; each tile then costs one read. */
export async function openTileArchive(read: ReadBytes): Promise<ReadTile> {
  const readWords = async (first: number, count: number) =>
    new Uint32Array(new Uint8Array(await read(first * WORD, count * WORD)).buffer);

  const [count = 0] = await readWords(0, 1);
  const [keys, offsets] = await Promise.all([readWords(1, count), readWords(1 + count, count + 1)]);

  return async (address) => {
    const key = tileKey(address);
    const at = bisectLeft(keys, key);
    if (keys[at] !== key) return null;
    const [start = 0, end = 0] = offsets.subarray(at, at + 2);
    return read(start, end - start);
  };
}
