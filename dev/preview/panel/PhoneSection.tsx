import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Choice, Section, Toggle, type SectionProps } from './controls';

export function PhoneSection({
  phone,
  restart,
  children,
}: SectionProps & { children: ReactNode }): ReactElement {
  const { online, visibility, textScale, sql } = phone;
  return (
    <Section title="Phone">
      <Toggle
        label="Airplane mode"
        isOn={!useStore(online)}
        onChange={(isOn) => online.setState(!isOn)}
      />
      <Toggle
        label="App in the background"
        isOn={useStore(visibility) !== 'active'}
        onChange={(isOn) => visibility.setState(isOn ? 'background' : 'active')}
      />
      <Toggle
        label="Storage is full"
        isOn={useStore(sql.condition) === 'full'}
        onChange={(isOn) => sql.condition.setState(isOn ? 'full' : 'working')}
      />
      {children}
      <Choice<number>
        label="Text size"
        options={{ '100%': 1, '150%': 1.5, '200%': 2 }}
        value={useStore(textScale)}
        onChange={textScale.setState}
      />
      <button onClick={restart}>Restart the app</button>
    </Section>
  );
}
