import { MINUTE_MS } from '@pado/core/time/localTime';
import type { Clock } from '../../frontend/src/device/Clock';

export interface ClockSetting {
  /** How far the phone's clock is from the real one. */
  skewMs: number;
  zone: string;
}

export interface FakeClock extends Clock {
  setting: ClockSetting;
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
export function createFakeClock(
  setting: ClockSetting = { skewMs: 0, zone: 'Asia/Seoul' },
): FakeClock {
  return {
    setting,
    now: () => Date.now() + setting.skewMs,
    utcOffsetAt: (instant) => zoneOffset(setting.zone, instant),
    setTime: (time) => {
      setting.skewMs = new Date(time).getTime() - Date.now();
    },
    advance: (ms) => {
      setting.skewMs += ms;
    },
    flyTo: (zone) => {
      setting.zone = zone;
    },
  };
}
