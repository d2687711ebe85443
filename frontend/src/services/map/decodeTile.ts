import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import type { Point } from '@pado/core/map/projection';
import { TILE_EXTENT, type TileAddress } from '@pado/core/map/tiles';
import type { Locale } from '@pado/core/model/settings';
import { range } from 'd3-array';
import { PbfReader } from 'pbf';

export interface Town {
  at: Point;
  names: Record<Locale, string>;
  fromZoom: number;
}

/** Shapes are in the tile's own units; towns are points of the world. */
export interface DecodedTile {
  land: Point[][];
  lakes: Point[][];
  borders: Point[][];
  rivers: { lines: Point[][]; metresWide: number }[];
  towns: Town[];
}

export function decodeTile(bytes: Uint8Array, { level, column, row }: TileAddress): DecodedTile {
  const { layers } = new VectorTile(new PbfReader(bytes));

  function featuresOf(name: keyof DecodedTile): VectorTileFeature[] {
    const layer = layers[name];
    return layer ? range(layer.length).map((index) => layer.feature(index)) : [];
  }

  function toTown(feature: VectorTileFeature): Town {
    const { x, y } = feature.loadGeometry().flat()[0] as Point;
    const { en, ko = en, fromZoom } = feature.properties;
    return {
      at: { x: (column + x / TILE_EXTENT) / 2 ** level, y: (row + y / TILE_EXTENT) / 2 ** level },
      names: { en: String(en), ko: String(ko) },
      fromZoom: Number(fromZoom),
    };
  }

  const linesOf = (name: keyof DecodedTile): Point[][] =>
    featuresOf(name).flatMap((feature) => feature.loadGeometry());

  return {
    land: linesOf('land'),
    lakes: linesOf('lakes'),
    borders: linesOf('borders'),
    rivers: featuresOf('rivers').map((river) => ({
      lines: river.loadGeometry(),
      metresWide: Number(river.properties.metresWide),
    })),
    towns: featuresOf('towns').map(toTown),
  };
}
