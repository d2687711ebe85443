import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section, Toggle, type SectionProps } from './controls';

export function LockSection({ phone: { ownerCheck, visibility } }: SectionProps): ReactElement {
  return (
    <Section title="App lock">
      <Toggle
        label="Phone has a passcode"
        isOn={useStore(ownerCheck.hasPasscode)}
        onChange={ownerCheck.hasPasscode.setState}
      />
      <Toggle
        label="In the app switcher"
        isOn={useStore(visibility) === 'inactive'}
        onChange={(isOn) => visibility.setState(isOn ? 'inactive' : 'active')}
      />
    </Section>
  );
}
