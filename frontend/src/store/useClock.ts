import type { LocalDate } from '@pado/core/time/localTime';
import { useSyncExternalStore } from 'react';
import type { Clock } from '../device/Clock';
import type { Unsubscribe } from '../device/Watched';
import { today } from '../services/time';
import { useDevice } from './useApp';

const TICK_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All listeners share one timer, so the whole screen crosses midnight in the same frame. */
export function onTick(listener: () => void): Unsubscribe {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * A plain value worked out from the clock, which renders again only when it changes. Looking
 * every second catches midnight, travel and a clock that was set, which no timer could foresee.
 */
export function useClockReading<Reading extends string | number | boolean>(
  read: (clock: Clock) => Reading,
): Reading {
  const { clock } = useDevice();
  return useSyncExternalStore(onTick, () => read(clock));
}

export function useToday(): LocalDate {
  return useClockReading(today);
}
