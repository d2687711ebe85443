import type { ReactElement } from 'react';
import { PickerValue } from '../../../frontend/src/components/PickerValue';
import type { DateTimeFieldProps } from '../../../frontend/src/device/DateTimeField';

/** The browser's own picker, laid unseen over the value in the app's format. */
export function BrowserDateTimeField({
  mode,
  label,
  value,
  max,
  onChange,
}: DateTimeFieldProps): ReactElement {
  return (
    <div className="picker">
      <div aria-hidden>
        <PickerValue mode={mode} value={value} />
      </div>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </div>
  );
}
