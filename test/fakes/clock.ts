import { MINUTE_MS } from '@pado/core/time/localTime';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../frontend/src/device/Clock';
import { createMemory, type Memory } from './memory';

export interface ClockSetting {
  /** How far the phone's clock is from the real one. */
  skewMs: number;
  zone: string;
}

export interface FakeClock extends Clock {
  state: StoreApi<ClockSetting>;
  setTime: (time: string | number) => void;
  advance: (ms: number) => void;
  flyTo: (zone: string) => void;
}

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

export function zoneOffset(timeZone: string, instant: number): number {
  const format =
    offsetFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormats.set(timeZone, format);
  const offset = /[+-]\d\d:\d\d/.exec(format.format(instant))?.[0] ?? 'Z';
  return 0 - Date.parse(`1970-01-01T00:00:00${offset}`) / MINUTE_MS;
}

/** A clock that keeps running from wherever it is put. */
export function createFakeClock(memory: Memory = createMemory()): FakeClock {
  const state = memory<ClockSetting>('clock', { skewMs: 0, zone: 'Asia/Seoul' });
  return {
    state,
    now: () => Date.now() + state.getState().skewMs,
    utcOffsetAt: (instant) => zoneOffset(state.getState().zone, instant),
    setTime: (time) => state.setState({ skewMs: new Date(time).getTime() - Date.now() }),
    advance: (ms) => state.setState(({ skewMs }) => ({ skewMs: skewMs + ms })),
    flyTo: (zone) => state.setState({ zone }),
  };
}
