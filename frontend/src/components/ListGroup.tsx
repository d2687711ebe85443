import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Column } from './Stack';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" weight="semibold" tone="muted" style={useStyles().label}>
      {children}
    </Text>
  );
}

interface ListGroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** A bordered list of rows under a small label. */
export function ListGroup({ label, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.border}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  label: { marginTop: space.sm, paddingHorizontal: space.xs },
  footnote: { paddingHorizontal: space.xs },
  border: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  // Every row draws a line above itself. This tucks the first one out of sight.
  rows: { marginTop: -1 },
}));
