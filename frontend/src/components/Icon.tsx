import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import type { Tone } from './Text';

interface IconProps {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ of: Shape, tone = 'ink', size = sizes.icon }: IconProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colours[tone]} strokeWidth={1.8} />
    </View>
  );
}
