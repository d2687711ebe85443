import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'detail' | 'value' | 'disabled' | 'children'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it easy to hit and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      isDetailLong
      role="switch"
      aria-checked={isOn}
      haptic="tick"
      onPress={() => onChange(!isOn)}
      trailing={<SwitchMark isOn={isOn} />}
    />
  );
}
