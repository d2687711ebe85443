import { project } from '@pado/core/map/projection';
import { metresBetween } from '@pado/core/places/distance';
import type { MapPlace, MoodMap } from './moodMap';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface Way {
  /** To two significant figures. */
  metres: number;
  direction: (typeof COMPASS)[number];
}

/** The map has no streets, so this is how a place is recognised. Null for home, or without one. */
export function wayFromHome(place: MapPlace, { places }: MoodMap): Way | null {
  const home = places.find(({ category, isRough }) => category === 'home' && !isRough);
  if (!home || home === place || place.isRough) return null;
  const [from, to] = [project(home.centre), project(place.centre)];
  const turns = Math.atan2(to.x - from.x, from.y - to.y) / (2 * Math.PI);
  return {
    metres: Number(metresBetween(home.centre, place.centre).toPrecision(2)),
    direction: COMPASS.at(Math.round(turns * COMPASS.length)) ?? 'n',
  };
}
