import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { SCALE_LIMITS } from '../theme/typography';
import type { Tone } from './Text';

interface IconProps {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ of: Shape, tone = 'ink', size = sizes.icon }: IconProps): ReactElement {
  const { colours, textScale } = useTheme();
  // A small icon sits in a line of text, and would be a speck beside large words.
  const scale = size <= sizes.smallIcon ? Math.min(textScale, SCALE_LIMITS.picture) : 1;
  return (
    <View aria-hidden>
      <Shape size={Math.round(size * scale)} color={colours[tone]} strokeWidth={1.8} />
    </View>
  );
}
