import { localDateAt, type LocalDate, type LocalMoment } from '@pado/core/time/localTime';
import type { Clock } from '../device/Clock';

export function currentMoment(clock: Clock): LocalMoment {
  const createdAt = clock.now();
  return { createdAt, utcOffset: clock.utcOffsetAt(createdAt) };
}

export function today(clock: Clock): LocalDate {
  const { createdAt, utcOffset } = currentMoment(clock);
  return localDateAt(createdAt, utcOffset);
}
