import { RADIANS_PER_DEGREE } from '@pado/core/places/distance';
import { extent } from 'd3-array';
import { polygonArea, polygonContains } from 'd3-polygon';
import KDBush from 'kdbush';
import type { Position, Ring, Shape } from './sources';

const KILOMETRES_PER_DEGREE = 111.2;
/** Smaller waters are mere triangles in the source. */
const SMALLEST_LAKE_SQUARE_KILOMETRES = 60;

function squareKilometres(ring: Ring): number {
  const [, lat] = ring[0] as Position;
  return (
    Math.abs(polygonArea(ring)) * KILOMETRES_PER_DEGREE ** 2 * Math.cos(lat * RADIANS_PER_DEGREE)
  );
}

export function cornersOf(ring: Ring): [west: number, south: number, east: number, north: number] {
  const [west = 0, east = 0] = extent(ring, ([lng]) => lng);
  const [south = 0, north = 0] = extent(ring, ([, lat]) => lat);
  return [west, south, east, north];
}

/** The large holes in the land, each with its islands cut out again. */
export function findLakes(dryLand: Shape[]): Shape[] {
  const outlines = dryLand.map(([outline]) => outline);
  const index = new KDBush(outlines.length);
  for (const outline of outlines) index.add(...(outline[0] as Position));
  index.finish();

  const islandsIn = (shore: Ring) =>
    index
      .range(...cornersOf(shore))
      .map((found) => outlines[found] as Ring)
      .filter((outline) => outline.slice(0, 3).every((corner) => polygonContains(shore, corner)));

  return dryLand
    .flatMap(([, ...holes]) => holes)
    .filter((hole) => squareKilometres(hole) >= SMALLEST_LAKE_SQUARE_KILOMETRES)
    .map((shore) => [shore, ...islandsIn(shore)]);
}
