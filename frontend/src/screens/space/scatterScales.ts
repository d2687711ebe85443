import type { Dot, Scatter } from '@pado/core/charts/scatter';
import { scaleLinear, scaleLog } from 'd3-scale';

const LARGEST_RADIUS = 13;
/** Bands above and below the dots, so that none ever covers a quadrant's name. */
const NAME_BAND = 38;

export interface ScatterScales {
  side: number;
  place: (dot: Dot) => { x: number; y: number; radius: number };
}

/** Dots shrink as they grow in number, and a dot's area counts its check-ins. */
export function scatterScales({ whole }: Scatter, side: number): ScatterScales {
  const x = scaleLinear([-1, 1], [LARGEST_RADIUS, side - LARGEST_RADIUS]);
  const y = scaleLinear([-1, 1], [side - NAME_BAND, NAME_BAND]);
  const single = scaleLog([5, 500], [side / 34, side / 90]).clamp(true)(whole.entries.length);
  return {
    side,
    place: ({ pleasure, arousal, entries }) => ({
      x: x(pleasure),
      y: y(arousal),
      radius: Math.min(LARGEST_RADIUS, single * Math.sqrt(entries.length)),
    }),
  };
}
