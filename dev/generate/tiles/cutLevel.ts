import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { CutTile } from '@pado/core/map/tileArchive';
import { TILE_BUFFER, TILE_EXTENT, tilesIn } from '@pado/core/map/tiles';
import type { GeoJSON } from 'geojson';
import GeoJSONVT from 'geojson-vt';

const WORLD = { left: 0, top: 0, right: 1, bottom: 1 };

/** Cuts each layer into Mapbox Vector Tiles, dropping bends smaller than `tolerance` tile units. */
export function cutLevel(
  layers: Record<string, GeoJSON>,
  level: number,
  tolerance: number,
): CutTile[] {
  // Nothing is simplified at `maxZoom` itself.
  const options = { maxZoom: level + 1, extent: TILE_EXTENT, buffer: TILE_BUFFER, tolerance };
  const cutters = Object.entries(layers).map(
    ([name, data]) => [name, new GeoJSONVT(data, { ...options, indexMaxZoom: 0 })] as const,
  );

  return tilesIn(WORLD, level).flatMap((address) => {
    const filled = cutters.flatMap(([name, cutter]) => {
      const layer = cutter.getTile(level, address.column, address.row);
      return layer?.features.length ? [[name, layer] as const] : [];
    });
    if (filled.length === 0) return [];
    const bytes = fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: TILE_EXTENT });
    return [{ address, bytes }];
  });
}
