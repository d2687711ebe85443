import type { HealthDay } from '@pado/core/model/health';
import type { DateRange } from '@pado/core/time/localTime';
import { between, max } from 'drizzle-orm';
import type { Sql, Writer } from './Database';
import { defineLocalValue } from './localValue';
import { healthReadings } from './tables/content';

/** `denied` is on, but refused by the phone. It turns back to `on` once the phone allows it. */
export type HealthUse = 'undecided' | 'on' | 'denied' | 'off';

export const healthUse = defineLocalValue<HealthUse>('healthUse', 'undecided');

export async function writeHealthUse(writer: Writer, use: HealthUse): Promise<void> {
  await healthUse.write(writer, use);
  writer.touch('health');
}

/** The days to show and analyse, oldest first: none while health is off or denied. */
export async function readHealthDays(sql: Sql, range: DateRange): Promise<HealthDay[]> {
  const use = await healthUse.read(sql);
  return use === 'off' || use === 'denied' ? [] : readStoredHealthDays(sql, range);
}

/** Takes each field's maximum over the account's phones, so one in a drawer erases nothing. */
export function readStoredHealthDays(sql: Sql, range?: DateRange): Promise<HealthDay[]> {
  const { date, steps, sleepHours } = healthReadings;
  return sql
    .select({ date, steps: max(steps), sleepHours: max(sleepHours) })
    .from(healthReadings)
    .where(range && between(date, range.start, range.end))
    .groupBy(date)
    .orderBy(date);
}
