import type { Coordinates } from '@pado/core/model/place';
import { metresBetween } from '@pado/core/places/distance';
import { cross, least, mean, pairs, range } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import type { Feature } from 'geojson';
import { cornersOf } from './lakes';
import type { Position, Ring, Shape } from './sources';

// The source breaks rivers into scraps at every bridge. In these cities the river is the landmark,
// so its course is traced through the scraps from one rough waypoint to the next.
// prettier-ignore
const RIVERS: { name: string; metresWide: number; via: Position[] }[] = [
  { name: 'Han', metresWide: 750,
    via: [[127.31, 37.52], [126.67, 37.7], [126.665, 37.77], [126.57, 37.775]] },
  { name: 'Nakdong', metresWide: 550,
    via: [[128.82, 35.37], [128.94, 35.08]] },
  { name: 'Thames', metresWide: 260,
    via: [[-0.22, 51.47], [-0.034, 51.507], [-0.01, 51.484], [0.002, 51.506],
      [0.38, 51.45], [0.47, 51.495], [0.58, 51.495]] },
];

const SAMPLE_DEGREES = 0.002;
const SEARCH_MARGIN_DEGREES = 0.1;
const CENTRING_METRES = 900;

/** Evenly spaced points of inland water around a stretch of river. */
function sampleWater(waters: Ring[], ends: Position[]): Coordinates[] {
  const [west, south, east, north] = cornersOf(ends);
  const isNear = ([lng, lat]: Position) =>
    Math.max(west - lng, lng - east, south - lat, lat - north) < SEARCH_MARGIN_DEGREES;
  return waters
    .filter((water) => water.every(isNear))
    .flatMap((water) => {
      const [left, bottom, right, top] = cornersOf(water);
      return cross(range(left, right, SAMPLE_DEGREES), range(bottom, top, SAMPLE_DEGREES))
        .filter((sample) => polygonContains(water, sample))
        .map(([lng, lat]) => ({ lng, lat }));
    });
}

/** Dijkstra's search. A hop costs the square of its length, so the course keeps to the water. */
function wettestCourse(from: Coordinates, to: Coordinates, water: Coordinates[]): Coordinates[] {
  const open = new Set([...water, to].map((at) => ({ at, cost: Infinity, course: [from] })));
  let reached = { at: from, cost: 0, course: [from] };
  while (reached.at !== to) {
    for (const next of open) {
      const cost = reached.cost + metresBetween(reached.at, next.at) ** 2;
      if (cost < next.cost) Object.assign(next, { cost, course: [...reached.course, next.at] });
    }
    reached = least(open, ({ cost }) => cost) as typeof reached;
    open.delete(reached);
  }
  return reached.course;
}

function middleOf(points: Coordinates[]): Coordinates {
  return {
    lat: mean(points, ({ lat }) => lat) as number,
    lng: mean(points, ({ lng }) => lng) as number,
  };
}

function traceReach(waters: Ring[], ends: [Position, Position]): Position[] {
  const water = sampleWater(waters, ends);
  const [from, to] = ends.map(([lng, lat]) => ({ lng, lat })) as [Coordinates, Coordinates];
  const midstream = wettestCourse(from, to, water).map((point) =>
    middleOf([point, ...water.filter((sample) => metresBetween(point, sample) < CENTRING_METRES)]),
  );
  const smooth = midstream.map((_, at) => middleOf(midstream.slice(Math.max(0, at - 2), at + 3)));
  return [from, ...smooth, to].map(({ lng, lat }) => [lng, lat]);
}

export function traceRivers(dryLand: Shape[]): Feature[] {
  const waters = dryLand.flatMap(([, ...holes]) => holes);
  return RIVERS.map(({ metresWide, via }) => ({
    type: 'Feature',
    properties: { metresWide },
    geometry: {
      type: 'LineString',
      coordinates: pairs(via).flatMap((ends) => traceReach(waters, ends)),
    },
  }));
}
