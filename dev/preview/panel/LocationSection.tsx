import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PLACES } from '../../demo/routine';
import { Choice, Section, Toggle, type SectionProps } from './controls';

const POSITIONS = {
  Home: PLACES.home,
  Work: PLACES.work,
  Cafe: PLACES.cafe,
  Busan: { lat: 35.1631, lng: 129.1588 },
  London: { lat: 51.5136, lng: -0.1365 },
};
const ACCURACY = { precise: 20, approximate: 3000 };

export function LocationSection({ phone }: SectionProps): ReactElement {
  const { setState } = phone.locator.state;
  const { permission, signal, lat, accuracy } = useStore(phone.locator.state);
  return (
    <Section title="Location">
      <Choice
        label="Permission"
        options={{ Unasked: 'unasked', Allowed: 'granted', Denied: 'denied' }}
        value={permission}
        onChange={(chosen) => {
          // A permission is changed in the phone's settings, so the app leaves and comes back.
          phone.visibility.setState('inactive');
          setState({ permission: chosen });
          phone.visibility.setState('active');
        }}
      />
      <Choice
        label="At"
        options={POSITIONS}
        value={Object.values(POSITIONS).find((position) => position.lat === lat)}
        onChange={(position) => setState({ ...position })}
      />
      <Choice
        label="Signal"
        options={{ Good: 'good', None: 'none', Searching: 'searching' }}
        value={signal}
        onChange={(chosen) => setState({ signal: chosen })}
      />
      <Toggle
        label="Precise location"
        isOn={accuracy === ACCURACY.precise}
        onChange={(isOn) => setState({ accuracy: ACCURACY[isOn ? 'precise' : 'approximate'] })}
      />
    </Section>
  );
}
