import { datesIn, lastDays } from '@pado/core/time/localTime';
import { randomInt } from 'd3-random';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { HEALTH_HISTORY_DAYS } from '../../../frontend/src/services/health/refreshHealth';
import { today } from '../../../frontend/src/services/time';
import type { FakeDevice } from '../../../test/fakes/device';
import { Choice, Section, type SectionProps } from './controls';
import { outsideTheApp, PermissionChoice } from './PermissionChoice';

const someSteps = randomInt(3000, 12_000);
const someMinutesAsleep = randomInt(330, 520);

/** A real phone has been counting since long before the app was installed. */
function fillEmptyStore({ health, clock }: FakeDevice): void {
  if (health.state.getState().walks.length > 0) return;
  const dates = datesIn(lastDays(HEALTH_HISTORY_DAYS, today(clock)));
  health.record(
    dates.map((date) => ({ date, steps: someSteps(), sleepHours: someMinutesAsleep() / 60 })),
  );
}

export function HealthSection({ phone }: SectionProps): ReactElement {
  const { health, clock } = phone;
  useEffect(() => fillEmptyStore(phone), [phone]);

  const recordToday = (steps: number | null, sleepHours: number | null) => () =>
    outsideTheApp(phone, () => health.record([{ date: today(clock), steps, sleepHours }]));

  return (
    <Section title="Health">
      <PermissionChoice phone={phone} of={health} />
      <Choice
        label="Store"
        options={{ Working: 'working', Failing: 'failing', Missing: 'missing' }}
        value={useStore(health.state).condition}
        onChange={(condition) => outsideTheApp(phone, () => health.state.setState({ condition }))}
      />
      <div className="buttons">
        <button onClick={recordToday(1000, null)}>Walk 1,000 steps</button>
        <button onClick={recordToday(null, 9)}>Sleep 9 hours</button>
      </div>
    </Section>
  );
}
