import { DAY_MS, HOUR_MS } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Choice, Section, type SectionProps } from './controls';
import { outsideTheApp } from './PermissionChoice';
import { readSkew, setSkew, useSharedClock } from './sharedClock';

const STEPS = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS };
const ZONES = { Seoul: 'Asia/Seoul', London: 'Europe/London', 'New York': 'America/New_York' };

export function ClockSection({ phone }: SectionProps): ReactElement {
  useSharedClock(phone);
  return (
    <Section title="Clock">
      <div className="buttons">
        {Object.entries(STEPS).map(([name, ms]) => (
          <button key={name} onClick={() => setSkew(phone, readSkew() + ms)}>
            {name}
          </button>
        ))}
        <button onClick={() => setSkew(phone, 0)}>Now</button>
      </div>
      <Choice<string>
        label="Zone"
        options={ZONES}
        value={useStore(phone.clock.state).zone}
        onChange={(zone) => outsideTheApp(phone, () => phone.clock.flyTo(zone))}
      />
    </Section>
  );
}
