import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PLACES } from '../../demo/routine';
import { Choice, Section, Toggle, type SectionProps } from './controls';
import { PermissionChoice } from './PermissionChoice';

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
  const { signal, lat, accuracy } = useStore(phone.locator.state);
  return (
    <Section title="Location">
      <PermissionChoice phone={phone} of={phone.locator} />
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
