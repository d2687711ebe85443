import type { Coordinates } from '../model/place';
import { clamp } from '../numbers';
import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE } from '../places/distance';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function contains({ left, top, right, bottom }: Box, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Web Mercator, with the world as a unit square whose origin is its north-west corner. */
export function project({ lat, lng }: Coordinates): Point {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: clamp(y, 0, 1) };
}

export function unproject({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** The ground that the whole width of the world covers at this latitude, in metres. */
export function metresRoundWorldAt(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(lat * RADIANS_PER_DEGREE);
}
