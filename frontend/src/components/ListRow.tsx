import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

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
  /** For a row that unfolds in place instead of leading to another screen. */
  isExpanded?: boolean;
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
  isExpanded,
  trailing,
  children,
  onPress,
  ...press
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const fold = isExpanded ? ChevronUp : ChevronDown;
  const chevron = isExpanded === undefined ? ChevronRight : fold;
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
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon of={chevron} tone="muted" size={size.smallIcon} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.divided}>
      {onPress ? (
        <Press {...press} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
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
