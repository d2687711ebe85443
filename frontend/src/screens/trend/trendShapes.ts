import { runsOf, smoothed, type Trend, type TrendPoint } from '@pado/core/charts/trend';
import type { Axis } from '@pado/core/mood/draft';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveMonotoneX, symbol, symbolCircle, symbolSquare, symbolTriangle } from 'd3-shape';

export const PLOT_HEIGHT = 208;
/** Room on the left for the labels of the levels. */
export const LEVEL_WIDTH = 24;
const INSET = 10;
/** The same for every shape, so that marks in one place show round each other's edges. */
const MARK_AREA = 44;
const MOST_PLAIN_DAYS = 30;

/** Dashes and marks tell the axes apart without their colours. */
export const AXIS_LOOKS = {
  pleasure: { weight: 3, dashes: null, mark: symbolCircle },
  arousal: { weight: 1.75, dashes: [5, 5], mark: symbolTriangle },
  dominance: { weight: 2, dashes: [0.1, 4.5], mark: symbolSquare },
};

export interface TrendScales {
  width: number;
  /** From a day's position in the range. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

interface AxisShapes {
  /** SVG paths: the curve, the ground between it and zero, and the days behind a smoothed curve. */
  line: string;
  fill: string;
  specks: string;
  marks: { x: number; y: number }[];
}

export function trendScales({ length }: Trend, width: number): TrendScales {
  return {
    width,
    x: scaleLinear([0, length - 1], [LEVEL_WIDTH + INSET, width - INSET]),
    y: scaleLinear([-1, 1], [PLOT_HEIGHT - INSET, INSET]),
  };
}

/** An axis's mark around the origin, as an SVG path. */
export function markPath(axis: Axis): string {
  return symbol(AXIS_LOOKS[axis].mark, MARK_AREA)() ?? '';
}

/** Three daily lines over more days than a month's are a tangle, so they are smoothed. */
export function isSmoothed({ statistics }: Trend): boolean {
  return statistics.days.length > MOST_PLAIN_DAYS;
}

export function axisShapes(trend: Trend, axis: Axis, { x, y }: TrendScales): AxisShapes {
  const runs = runsOf(trend, axis);
  const joined = runs.filter((run) => run.length > 1);
  const [curves, behind] = isSmoothed(trend) ? [joined.map(smoothed), joined.flat()] : [joined, []];
  // A week has room to mark every day. Otherwise only a day that no line reaches needs it.
  const marked = runs.filter((run) => trend.length <= 7 || run.length === 1).flat();
  const fill = area<TrendPoint>(
    ({ position }) => x(position),
    y(0),
    ({ value }) => y(value),
  ).curve(curveMonotoneX);
  const line = fill.lineY1();
  return {
    line: curves.map((run) => line(run)).join(''),
    fill: axis === 'pleasure' ? curves.map((run) => fill(run)).join('') : '',
    specks: behind.map(({ position, value }) => `M${x(position)} ${y(value)}h0.01`).join(''),
    marks: marked.map(({ position, value }) => ({ x: x(position), y: y(value) })),
  };
}
