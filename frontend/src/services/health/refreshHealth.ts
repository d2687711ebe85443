import type { HealthDay, HealthReading } from '@pado/core/model/health';
import { lastDays, type LocalDate } from '@pado/core/time/localTime';
import { readRows } from '../../database/content';
import type { Writer } from '../../database/Database';
import { healthUse, writeHealthUse, type HealthUse } from '../../database/healthDays';
import { putRows } from '../../database/rows';
import type { Permission } from '../../device/Permission';
import { oneAtATime } from '../oneAtATime';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';
import { today } from '../time';
import { measureDays } from './measureDays';

export const HEALTH_HISTORY_DAYS = 30;
const RECENT_DAYS = 2;

const isWanted = (use: HealthUse): boolean => use === 'on' || use === 'denied';
const allowedBy = (permission: Permission): HealthUse =>
  permission === 'granted' ? 'on' : 'denied';

/** Follows a permission that was changed in the phone's settings. True if health is now on. */
async function recheckPermission({ db, device }: Session): Promise<boolean> {
  const before = await db.read(healthUse.read);
  if (!isWanted(before)) return false;
  const now = allowedBy(await device.health.permission());
  if (now !== before) {
    await db.write(async (writer) => {
      if (isWanted(await healthUse.read(writer.sql))) await writeHealthUse(writer, now);
    });
  }
  return now === 'on';
}

/** Writes only the days that changed, so an idle refresh gives sync nothing to send. */
async function storeDays(writer: Writer, days: HealthDay[]): Promise<void> {
  if ((await healthUse.read(writer.sql)) !== 'on') return;
  const idOf = ({ date }: HealthDay): string => `${date}:${writer.installId}`;
  const stored = await readRows(writer.sql, 'health', days.map(idOf));
  // A measure that is empty throughout may have been withheld, which must not erase anything.
  const hasSteps = days.some(({ steps }) => steps !== null);
  const hasSleep = days.some(({ sleepHours }) => sleepHours !== null);

  const changed = days.flatMap((day): HealthReading[] => {
    const old = stored.find(({ date }) => date === day.date) ?? { steps: null, sleepHours: null };
    const steps = hasSteps ? day.steps : old.steps;
    const sleepHours = hasSleep ? day.sleepHours : old.sleepHours;
    const isSame = steps === old.steps && sleepHours === old.sleepHours;
    return isSame ? [] : [{ id: idOf(day), date: day.date, steps, sleepHours }];
  });
  await putRows(writer, 'health', changed);
}

const refresherOf = perSession((session) => {
  // Once a day the whole month is read again, since a watch can hand over its data days late.
  let monthReadOn: LocalDate | null = null;
  return oneAtATime(async () => {
    if (!(await recheckPermission(session))) return;
    const date = today(session.device.clock);
    const length = monthReadOn === date ? RECENT_DAYS : HEALTH_HISTORY_DAYS;
    const days = await measureDays(session.device, lastDays(length, date));
    await session.db.write((writer) => storeDays(writer, days));
    if (days.some((day) => day.steps !== null || day.sleepHours !== null)) monthReadOn = date;
  });
});

export function refreshHealth(session: Session): Promise<void> {
  return refresherOf(session)();
}

export async function switchHealth(session: Session, isOn: boolean): Promise<void> {
  const use = isOn ? allowedBy(await session.device.health.requestPermission()) : 'off';
  await session.db.write((writer) => writeHealthUse(writer, use));
  // The switch has worked even if this first read fails: the next foreground makes up for it.
  await Promise.allSettled([refreshHealth(session)]);
}

export function keepHealthFresh(session: Session): void {
  whenAwake(session, () => refreshHealth(session));
}
