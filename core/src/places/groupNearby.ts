import KDBush from 'kdbush';
import type { Coordinates } from '../model/place';
import { clamp } from '../numbers';
import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE } from './distance';

/** Mercator cannot show the poles themselves. */
const MAX_SINE = Math.sin(89.9 * RADIANS_PER_DEGREE);
/** More than the grid has, so that a column and a row make one number. */
const GRID_ROWS = 2 ** 24;

/** Mercator metres: a small circle on the ground is still a circle here, only stretched. */
interface Position {
  x: number;
  y: number;
}

interface Point extends Position {
  group: number | null;
}

function project({ lat, lng }: Coordinates): Point {
  const sine = clamp(Math.sin(lat * RADIANS_PER_DEGREE), -MAX_SINE, MAX_SINE);
  return {
    x: EARTH_RADIUS_METRES * lng * RADIANS_PER_DEGREE,
    y: EARTH_RADIUS_METRES * Math.atanh(sine),
    group: null,
  };
}

function middleOf(points: Point[]): Position {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

function busiestCellsFirst(points: Point[], cellSize: number): Point[][] {
  const cells = new Map<number, { key: number; points: Point[] }>();
  for (const point of points) {
    const key = Math.floor(point.x / cellSize) * GRID_ROWS + Math.floor(point.y / cellSize);
    const cell = cells.get(key);
    if (cell) cell.points.push(point);
    else cells.set(key, { key, points: [point] });
  }
  return [...cells.values()]
    .sort((a, b) => b.points.length - a.points.length || a.key - b.key)
    .map((cell) => cell.points);
}

const isFree = (point: Point) => point.group === null;

/**
 * Splits items into groups that each fit a circle of `radius` metres. Circles are drawn round the
 * busiest spots first, so a trail of stray points never chains two spots into one, and the order
 * of the items makes no difference. Each group keeps its items in the order given.
 */
export function groupNearby<Item extends Coordinates>(items: Item[], radius: number): Item[][] {
  const points = items.map(project);
  const index = new KDBush(points.length);
  for (const { x, y } of points) index.add(x, y);
  index.finish();

  const freePointsAround = ({ x, y }: Position) =>
    index
      .within(x, y, radius * Math.cosh(y / EARTH_RADIUS_METRES))
      .map((found) => points[found] as Point)
      .filter(isFree);

  const groups: Item[][] = [];
  for (const cell of busiestCellsFirst(points, radius / 2)) {
    for (let seeds = cell.filter(isFree); seeds.length > 0; seeds = seeds.filter(isFree)) {
      const nearby = freePointsAround(middleOf(seeds));
      // A cell may catch only the edge of a spot, so the circle is moved once to its middle.
      const members = nearby.length > seeds.length ? freePointsAround(middleOf(nearby)) : nearby;
      for (const member of members) member.group = groups.length;
      groups.push([]);
    }
  }
  points.forEach(({ group }, at) => groups[group as number]?.push(items[at] as Item));
  return groups;
}
