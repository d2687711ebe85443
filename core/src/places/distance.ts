import type { Coordinates } from '../model/place';

export const PLACE_RADIUS_METRES = 200;
export const EARTH_RADIUS_METRES = 6_371_008;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(northward ** 2 + narrowing * eastward ** 2);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, halfChord));
}
