import { writeFileSync } from 'node:fs';
import { packTileArchive } from '@pado/core/map/tileArchive';
import { TILE_LEVELS, tileLevelFor } from '@pado/core/map/tiles';
import type { Feature, GeoJSON } from 'geojson';
import { cutLevel } from './cutLevel';
import { findLakes } from './lakes';
import { traceRivers } from './rivers';
import { readBorders, readCoasts, readDryLand, type Shape } from './sources';
import { readTowns } from './towns';

const ARCHIVE = new URL('../../../frontend/assets/map/world.tiles', import.meta.url);
/** In tile units. The last level keeps more, since it is drawn hundreds of times larger. */
const TOLERANCE = { overview: 16, last: 4 };

const polygons = (coordinates: Shape[]): GeoJSON => ({ type: 'MultiPolygon', coordinates });
const collection = (features: Feature[]): GeoJSON => ({ type: 'FeatureCollection', features });

const dryLand = readDryLand();
const ground = {
  land: polygons(readCoasts()),
  lakes: polygons(findLakes(dryLand)),
  rivers: collection(traceRivers(dryLand)),
  borders: readBorders(),
};
const allTowns = readTowns();

const tiles = TILE_LEVELS.flatMap((level) => {
  const labelled = allTowns.filter(({ fromZoom }) => tileLevelFor(fromZoom) <= level);
  const towns = collection(labelled.map(({ feature }) => feature));
  const tolerance = level === TILE_LEVELS.at(-1) ? TOLERANCE.last : TOLERANCE.overview;
  return cutLevel({ ...ground, towns }, level, tolerance);
});

const archive = packTileArchive(tiles);
writeFileSync(ARCHIVE, archive);
const megabytes = (archive.length / 1e6).toFixed(1);
console.log(`Cut ${tiles.length} tiles with ${allTowns.length} towns into ${megabytes} MB.`);
