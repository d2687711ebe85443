import {
  clockTimeOf,
  instantAt,
  localDateAt,
  minuteOfDayAt,
  minutesOf,
} from '@pado/core/time/localTime';
import type { Clock } from '../device/Clock';
import type { DateTimeFieldProps } from '../device/DateTimeField';

// The platforms' pickers deal in instants, which they show in the phone's zone.

type Mode = DateTimeFieldProps['mode'];

/** No zone changed its clocks on this day, so it holds every time exactly once. */
const PLAIN_DAY = '2001-01-07';
const NOON = '12:00';

export function toPicker(mode: Mode, value: string, clock: Clock): Date {
  const [date, time] = mode === 'date' ? [value, NOON] : [PLAIN_DAY, value];
  return new Date(instantAt(date, minutesOf(time), clock.utcOffsetAt));
}

export function fromPicker(mode: Mode, picked: Date, clock: Clock): string {
  const instant = picked.getTime();
  const utcOffset = clock.utcOffsetAt(instant);
  return mode === 'date'
    ? localDateAt(instant, utcOffset)
    : clockTimeOf(minuteOfDayAt(instant, utcOffset));
}
