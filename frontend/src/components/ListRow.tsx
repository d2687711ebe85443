import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ListRowProps extends Partial<
  Pick<PressProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'haptic'>
> {
  label: string;
  icon?: LucideIcon;
  /** A line under the label. */
  detail?: string;
  /** The current choice, at the row's end. */
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Sits under the row, outside its touch target. */
  children?: ReactNode;
}

export function ListRow({
  label,
  icon,
  detail,
  value,
  isDestructive,
  trailing,
  children,
  onPress,
  ...press
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon of={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <Column grow>
        <Row spread wrap style={styles.line}>
          <Text weight="medium" tone={isDestructive ? 'danger' : 'ink'}>
            {label}
          </Text>
          {value !== undefined && <Text tone="muted">{value}</Text>}
        </Row>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon of={ChevronRight} tone="muted" size={size.smallIcon} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.divided}>
      {onPress ? (
        <Press {...press} onPress={onPress} style={styles.row}>
          {content}
        </Press>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colours.hairline },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  line: { rowGap: 0 },
  below: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
