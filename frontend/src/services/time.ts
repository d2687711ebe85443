import { localDateAt, type LocalDate, type LocalMoment } from '@pado/core/time/localTime';
import type { Clock } from '../device/Clock';

/** An instant in the zone that the phone is in now. */
export function momentAt(clock: Clock, instant: number): LocalMoment {
  return { createdAt: instant, utcOffset: clock.utcOffsetAt(instant) };
}

export function dateAt(clock: Clock, instant: number): LocalDate {
  return localDateAt(instant, clock.utcOffsetAt(instant));
}

export function currentMoment(clock: Clock): LocalMoment {
  return momentAt(clock, clock.now());
}

export function today(clock: Clock): LocalDate {
  return dateAt(clock, clock.now());
}
