import { cross, range } from 'd3-array';
import type { Box } from './projection';

export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

/** The zooms that tiles are cut for. In between and beyond, a coarser tile is drawn larger. */
export const TILE_LEVELS = [1, 3, 5, 7] as const;
/** The units along a tile's side: about 30 m each in Seoul at the last level. */
export const TILE_EXTENT = 8192;
/** Shapes run this far past their tile's edge, so that no seam shows. */
export const TILE_BUFFER = 48;

/** One number a tile, ascending by level, column and row. */
export function tileKey({ level, column, row }: TileAddress): number {
  return 4 ** level + column * 2 ** level + row;
}

export function tileLevelFor(zoom: number): number {
  return TILE_LEVELS.findLast((level) => level <= zoom + 0.5) ?? TILE_LEVELS[0];
}

export function tilesIn({ left, top, right, bottom }: Box, level: number): TileAddress[] {
  const count = 2 ** level;
  const span = (from: number, to: number) =>
    range(Math.max(0, Math.floor(from * count)), Math.min(count, Math.ceil(to * count)));
  return cross(span(left, right), span(top, bottom), (column, row) => ({ level, column, row }));
}
