import type { Clock } from '../device/Clock';
import PadoZone from './specs/NativePadoZone';

export const clock: Clock = {
  now: Date.now,
  // Hermes keeps the zone that it started in, so after a flight `Date` would give the old offset.
  utcOffsetAt: (instant) => PadoZone.utcOffsetAt(instant),
};
