import { WINDOW_SLOTS } from '@pado/core/model/promptWindow';
import { clockTimeOf, minuteOfDayAt } from '@pado/core/time/localTime';
import { zoneOffset } from '../fakes/clock';

/** Enabled windows from text such as `09:00-12:00`. */
export function windowsOf(...spans) {
  return spans.map((span, slot) => {
    const [start, end] = span.split('-');
    return { id: WINDOW_SLOTS[slot], start, end, enabled: true };
  });
}

export function isInsideAWindow(time, windows, zone) {
  const shown = clockTimeOf(minuteOfDayAt(time, zoneOffset(zone, time)));
  return windows.some(
    ({ start, end, enabled }) =>
      enabled && (start <= end ? start <= shown && shown <= end : start <= shown || shown <= end),
  );
}

/** The shortest distance between neighbours, or Infinity with fewer than two. */
export function shortestGap(ascending) {
  return Math.min(...ascending.slice(1).map((value, index) => value - ascending[index]));
}
