import { metresRoundWorldAt, unproject, type Box, type Point } from '@pado/core/map/projection';
import { openTileArchive } from '@pado/core/map/tileArchive';
import { TILE_EXTENT, tileLevelFor, tilesIn, type TileAddress } from '@pado/core/map/tiles';
import { Skia, type SkPath } from '@shopify/react-native-skia';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { MapTiles } from '../../../device/MapTiles';
import { decodeTile, type Town } from '../../../services/map/decodeTile';
import { useDevice } from '../../../store/useApp';

/** A tile ready to draw. Its paths are in its own units, each `unit` of the world wide. */
export interface TileShapes {
  corner: Point;
  unit: number;
  land: SkPath;
  lakes: SkPath;
  borders: SkPath;
  rivers: { course: SkPath; width: number }[];
}

export interface GroundTile {
  shapes: TileShapes;
  towns: Town[];
}

function pathOf(lines: Point[][], kind: 'outlines' | 'lines'): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const line of lines) builder.addPoly(line, kind === 'outlines');
  return builder.detach();
}

function toGround(bytes: Uint8Array, address: TileAddress): GroundTile {
  const { land, lakes, borders, rivers, towns } = decodeTile(bytes, address);
  const side = 2 ** -address.level;
  const corner = { x: address.column * side, y: address.row * side };
  const unit = side / TILE_EXTENT;
  const metresPerUnit = unit * metresRoundWorldAt(unproject(corner).lat);
  const shapes = {
    corner,
    unit,
    land: pathOf(land, 'outlines'),
    lakes: pathOf(lakes, 'outlines'),
    borders: pathOf(borders, 'lines'),
    rivers: rivers.map(({ lines, metresWide }) => ({
      course: pathOf(lines, 'lines'),
      width: metresWide / metresPerUnit,
    })),
  };
  return { shapes, towns };
}

async function loadTiles(
  cache: QueryClient,
  files: MapTiles,
  addresses: TileAddress[],
): Promise<GroundTile[]> {
  const once = <Value>(key: unknown, load: () => Promise<Value>): Promise<Value> =>
    cache.fetchQuery({ queryKey: ['mapFile', key], queryFn: load, staleTime: Infinity });

  const readTile = await once('header', () => openTileArchive(files.read));
  const tiles = addresses.map((address) =>
    once(address, () => readTile(address).then((bytes) => bytes && toGround(bytes, address))),
  );
  return (await Promise.all(tiles)).filter((tile) => tile !== null);
}

/** The tiles under part of the world. The last ones stay until the next have all been read. */
export function useGround(bounds: Box, zoom: number): UseQueryResult<GroundTile[]> {
  const { mapTiles } = useDevice();
  const addresses = tilesIn(bounds, tileLevelFor(zoom));
  return useQuery({
    queryKey: ['mapGround', addresses],
    queryFn: ({ client }) => loadTiles(client, mapTiles, addresses),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
