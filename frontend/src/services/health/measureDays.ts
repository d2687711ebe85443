import { sleepHoursByDate } from '@pado/core/health/sleep';
import { healthDaySchema, type HealthDay } from '@pado/core/model/health';
import { addDays, datesIn, instantAt, type DateRange } from '@pado/core/time/localTime';
import type { Device } from '../../device/Device';

// Anyone can type any figure into a health store. An impossible one reads as missing.
const plausibleSteps = healthDaySchema.shape.steps.catch(null);
const plausibleSleep = healthDaySchema.shape.sleepHours.catch(null);

/** Asks the phone's health store about each local date of the range. */
export async function measureDays(
  { health, clock }: Device,
  range: DateRange,
): Promise<HealthDay[]> {
  const periodOf = ({ start, end }: DateRange) => ({
    start: instantAt(start, 0, clock.utcOffsetAt),
    end: instantAt(addDays(end, 1), 0, clock.utcOffsetAt),
  });

  // The first date's night began the evening before.
  const asleep = await health.sleep(periodOf({ ...range, start: addDays(range.start, -1) }));
  const sleepHours = sleepHoursByDate(asleep, clock.utcOffsetAt);

  return Promise.all(
    datesIn(range).map(async (date) => ({
      date,
      steps: plausibleSteps.parse(await health.steps(periodOf({ start: date, end: date }))),
      sleepHours: plausibleSleep.parse(sleepHours.get(date) ?? null),
    })),
  );
}
