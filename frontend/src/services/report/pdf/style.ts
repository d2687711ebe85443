import { scaleLinear } from 'd3-scale';
import { COLOURS, PLEASURE_STOPS } from '../../../theme/colours';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };
/** Where the content goes, measured from the page's top left. */
export const BODY = { left: 44, right: 551, width: 507, top: 42, bottom: 778 };

export const PRINT = COLOURS.light;

export const TYPE = {
  title: { size: 21, weight: 'semibold', colour: PRINT.ink },
  figure: { size: 19, weight: 'semibold', colour: PRINT.ink },
  heading: { size: 11.5, weight: 'semibold', colour: PRINT.primary },
  strong: { size: 9, weight: 'semibold', colour: PRINT.ink },
  body: { size: 9, weight: 'regular', colour: PRINT.ink },
  caption: { size: 7.5, weight: 'regular', colour: PRINT.muted },
  micro: { size: 6, weight: 'regular', colour: PRINT.muted },
} as const;

/** The app's Pleasure ramp. Its own function needs the animation runtime, which a file does not. */
export const pleasureFill = scaleLinear(PLEASURE_STOPS, PRINT.pleasure).clamp(true);
