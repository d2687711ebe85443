import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { size, space } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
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
  /** Gives a detail of several lines the row's whole width, as large text always does. */
  isDetailLong?: boolean;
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

type RowFaceProps = Pick<
  ListRowProps,
  'label' | 'icon' | 'detail' | 'isDetailLong' | 'value' | 'isDestructive' | 'trailing'
>;

function RowFace(face: RowFaceProps): ReactElement {
  const { label, icon, isDestructive, trailing } = face;
  const styles = useStyles();
  const { isTextLarge, isNarrow } = useTheme();
  const value = face.value !== undefined && <Text tone="muted">{face.value}</Text>;
  const detail = face.detail !== undefined && <Caption>{face.detail}</Caption>;
  const isDetailBeside = detail && !face.isDetailLong && !isTextLarge && !(isNarrow && value);
  return (
    <>
      <Row gap="md">
        {icon && <Icon of={icon} tone={isDestructive ? 'danger' : 'primary'} />}
        <Column grow>
          <Row spread wrap style={styles.line}>
            <Text weight="medium" tone={isDestructive ? 'danger' : 'ink'}>
              {label}
            </Text>
            {!isDetailBeside && value}
          </Row>
          {isDetailBeside && detail}
        </Column>
        {isDetailBeside && value && <View style={styles.value}>{value}</View>}
        {trailing}
      </Row>
      {!isDetailBeside && detail && <View style={icon && styles.underLabel}>{detail}</View>}
    </>
  );
}

export function ListRow({
  label,
  icon,
  detail,
  isDetailLong,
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
  const chevron = onPress && (
    <Icon of={isExpanded === undefined ? ChevronRight : fold} tone="muted" size={size.smallIcon} />
  );
  const content = (
    <RowFace
      {...{ label, icon, detail, isDetailLong, value, isDestructive }}
      trailing={trailing === undefined ? chevron : trailing}
    />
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

const useStyles = themedStyles(({ colours, isTextLarge }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colours.hairline },
  row: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  line: { rowGap: 0 },
  value: { maxWidth: '40%' },
  underLabel: { paddingTop: space.xs / 2, paddingLeft: isTextLarge ? 0 : size.icon + space.md },
  below: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
