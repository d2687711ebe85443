import type { Axis } from '@pado/core/mood/draft';
import type { Scheme } from './colours';

/** The lines of a chart. Each reaches 3:1 on a card. */
export const AXIS_COLOURS: Record<Scheme, Record<Axis, string>> = {
  light: { pleasure: '#D9761A', arousal: '#C9578A', dominance: '#1F8F8B' },
  dark: { pleasure: '#F7A54A', arousal: '#F08FB4', dominance: '#6FD0C8' },
};
