import { range } from 'd3-array';
import { worldSize, type Camera } from './camera';
import { metresRoundWorldAt, unproject, type Box } from './projection';

const LONGEST_BAR = 96;

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten. */
  metres: number;
  /** The same distance, as a share of the world's width. */
  span: number;
}

export interface Grid {
  xs: number[];
  ys: number[];
}

export function scaleBarFor(camera: Camera): ScaleBar {
  // Taken at the middle of the degree, so that the grid holds still while a town is panned.
  const worldMetres = metresRoundWorldAt(Math.floor(unproject(camera).lat) + 0.5);
  const longest = (LONGEST_BAR / worldSize(camera.zoom)) * worldMetres;
  const power = 10 ** Math.floor(Math.log10(longest));
  const metres = [5 * power, 2 * power].find((round) => round <= longest) ?? power;
  return { metres, span: metres / worldMetres };
}

/** Lines one scale bar apart, fixed to the ground. */
export function gridIn(bounds: Box, { span }: ScaleBar): Grid {
  const lines = (from: number, to: number) =>
    range(Math.ceil(from / span), to / span).map((line) => line * span);
  return { xs: lines(bounds.left, bounds.right), ys: lines(bounds.top, bounds.bottom) };
}
