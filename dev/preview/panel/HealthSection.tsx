import { datesIn, lastDays } from '@pado/core/time/localTime';
import { max } from 'd3-array';
import { randomInt } from 'd3-random';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { HEALTH_HISTORY_DAYS } from '../../../frontend/src/services/health/refreshHealth';
import { dateAt, today } from '../../../frontend/src/services/time';
import type { FakeDevice } from '../../../test/fakes/device';
import { liveInSeoul } from '../../demo/liveInSeoul';
import { PREMIUM_HISTORY } from '../../demo/testLogins';
import { Choice, Section, type SectionProps } from './controls';
import { outsideTheApp, PermissionChoice } from './PermissionChoice';

const someSteps = randomInt(3000, 12_000);
const someMinutesAsleep = randomInt(330, 520);

/** The store starts with the Premium login's days, and counts on as the clock moves. */
function countUntilToday({ health, clock }: FakeDevice): void {
  const lastWalk = max(health.state.getState().walks, ({ at }) => at);
  if (!lastWalk) return health.record(liveInSeoul(PREMIUM_HISTORY, clock.now(), 'en').health);
  health.record(
    datesIn(lastDays(HEALTH_HISTORY_DAYS, today(clock)))
      .filter((date) => date > dateAt(clock, lastWalk))
      .map((date) => ({ date, steps: someSteps(), sleepHours: someMinutesAsleep() / 60 })),
  );
}

export function HealthSection({ phone }: SectionProps): ReactElement {
  const { health, clock } = phone;
  useEffect(() => {
    countUntilToday(phone);
    return phone.clock.state.subscribe(() => countUntilToday(phone));
  }, [phone]);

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
