import type { ReactElement, ReactNode } from 'react';
import type { FakeDevice } from '../../../test/fakes/device';

export interface SectionProps {
  phone: FakeDevice;
  /** Kills the app and starts it again. */
  restart: () => void;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** Values by what their buttons say. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="buttons">
        {Object.entries(options).map(([name, option]) => (
          <button key={name} aria-pressed={option === value} onClick={() => onChange(option)}>
            {name}
          </button>
        ))}
      </div>
    </div>
  );
}
