import { DAY_MS, HOUR_MS } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { devApi } from '../devApi';
import { Choice, Section, type SectionProps } from './controls';

const ZONES = { Seoul: 'Asia/Seoul', London: 'Europe/London', 'New York': 'America/New_York' };

export function ClockSection({ phone: { clock, visibility } }: SectionProps): ReactElement {
  const { skewMs, zone } = useStore(clock.state);

  /** Time passes while the phone is in a pocket, and for the server too. */
  async function whileAway(change: () => void): Promise<void> {
    visibility.setState('background');
    change();
    await devApi.post('/clock', { skewMs: clock.state.getState().skewMs });
    visibility.setState('active');
  }

  const steps = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS, Now: -skewMs };
  return (
    <Section title="Clock">
      <div className="buttons">
        {Object.entries(steps).map(([name, ms]) => (
          <button key={name} onClick={() => whileAway(() => clock.advance(ms))}>
            {name}
          </button>
        ))}
      </div>
      <Choice<string>
        label="Zone"
        options={ZONES}
        value={zone}
        onChange={(next) => whileAway(() => clock.flyTo(next))}
      />
    </Section>
  );
}
