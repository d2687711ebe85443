import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'muted';
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.badge, styles[tone]]}>
      {icon && <Icon of={icon} tone={tone} size={size.tinyIcon} />}
      <Text variant="caption" weight="medium" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  primary: { backgroundColor: colours.primaryTint },
  muted: { backgroundColor: colours.soft },
}));
