import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** The picture of a choice. Whatever holds it takes the press and the role. */
export function CheckMark({ isOn, size }: { isOn: boolean; size?: number }): ReactElement {
  return <Icon of={isOn ? CircleCheck : Circle} tone={isOn ? 'primary' : 'muted'} size={size} />;
}
