import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colours } from '../theme/colours';
import { radius, size, space } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';

const LOOKS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  soft: { fill: 'soft', tone: 'ink' },
  tinted: { fill: 'primaryTint', tone: 'primary' },
  inset: { fill: 'card', tone: 'primary' },
  danger: { fill: 'dangerTint', tone: 'danger' },
  plain: { fill: null, tone: 'primary' },
} satisfies Record<string, { fill: keyof Colours | null; tone: Tone }>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action, Pick<PressProps, 'disabled' | 'style'> {
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** For buttons inside cards. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colours, isTextLarge } = useTheme();
  const { fill, tone } = LOOKS[look];
  return (
    <Press
      {...rest}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colours[fill] },
        style,
      ]}
    >
      {busy ? <Spinner tone={tone} /> : icon && !isTextLarge && <Icon of={icon} tone={tone} />}
      <Text variant={compact ? 'body' : 'subheading'} weight="semibold" tone={tone} centred>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch },
});
