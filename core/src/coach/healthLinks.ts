import type { PeriodStatistics } from '../statistics/periodStatistics';
import { measure, toDirection, type Direction } from './facts';

interface HealthLink {
  measure: 'steps' | 'sleep';
  /** Where Pleasure tends to be on days with more of it. */
  direction: Direction;
  days: number;
}

/** The correlations that chance does not explain. The readings themselves are left out. */
export function healthLinks(statistics: PeriodStatistics): HealthLink[] {
  return measure.options.flatMap((name) => {
    const { r, isLink, pairedDays } = statistics[name];
    return isLink && r ? { measure: name, direction: toDirection(r), days: pairedDays } : [];
  });
}
