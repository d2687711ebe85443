import { boundsOf, MAX_ZOOM, offsetOf, panBy, type Camera } from '@pado/core/map/camera';
import { unproject, type Point } from '@pado/core/map/projection';
import type { Coordinates } from '@pado/core/model/place';
import { metresBetween, PLACE_RADIUS_METRES } from '@pado/core/places/distance';
import { least } from 'd3-array';
import type { MapPlace, MoodMap } from './moodMap';

const THUMB = { width: 48, height: 48 };
/** A tap on a pin of several places closes in by at least this many steps. */
const LEAST_DIVE = 1.5;

export type Hit = { place: MapPlace } | { closer: Camera };

/** The place whose halo covers a position. */
export function placeAt(places: MapPlace[], position: Coordinates): MapPlace | null {
  const metresTo = ({ centre }: MapPlace): number => metresBetween(centre, position);
  const nearest = least(
    places.filter(({ isRough }) => !isRough),
    metresTo,
  );
  return nearest && metresTo(nearest) <= PLACE_RADIUS_METRES ? nearest : null;
}

/** What a tap at an offset from the middle of the view asks for: a place, or a closer look. */
export function hitTest({ pins, places }: MoodMap, camera: Camera, offset: Point): Hit | null {
  const finger = panBy(camera, -offset.x, -offset.y);
  const pin = least(pins(boundsOf(finger, THUMB), camera.zoom), ({ at }) => {
    const { x, y } = offsetOf(at, finger);
    return Math.hypot(x, y);
  });
  if (pin) {
    if (pin.splitsAt === null || pin.splitsAt > MAX_ZOOM) return { place: pin.place };
    const zoom = Math.min(MAX_ZOOM, Math.max(pin.splitsAt, camera.zoom + LEAST_DIVE));
    return { closer: { ...pin.at, zoom } };
  }

  const place = placeAt(places, unproject(finger));
  return place && { place };
}
