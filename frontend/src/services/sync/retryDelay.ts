import { MINUTE_MS } from '@pado/core/time/localTime';
import type { Visibility } from '../../device/Device';

const FIRST_MS = 2000;
const FOREGROUND_CAP_MS = 30_000;
const BACKGROUND_CAP_MS = 15 * MINUTE_MS;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export function retryDelay(failures: number, visibility: Visibility): number {
  const cap = visibility === 'background' ? BACKGROUND_CAP_MS : FOREGROUND_CAP_MS;
  return Math.min(cap, FIRST_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);
}
