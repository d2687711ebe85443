import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';

interface ChipProps extends Action {
  /** Leave out for a chip that acts as a button. */
  selected?: boolean;
  /** One of a set from which only one can be chosen. */
  exclusive?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, selected, exclusive, icon, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'primary' : 'ink';
  const choiceRole = exclusive ? 'radio' : 'checkbox';
  return (
    <Press
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      haptic="tick"
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon of={icon} tone={tone} size={size.smallIcon} />}
      <Text weight={selected ? 'semibold' : 'medium'} tone={tone}>
        {label}
      </Text>
    </Press>
  );
}

const useStyles = themedStyles(({ surfaces, gutter }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: gutter - space.xs,
    borderRadius: radius.sheet,
    ...surfaces.outlined,
  },
  selected: surfaces.chosen,
}));
