import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Section, type SectionProps } from './Section';
import { Caption } from './Text';

interface ListGroupProps extends SectionProps {
  footnote?: string;
}

/** A bordered list of rows under a small label. */
export function ListGroup({ label, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Section label={label}>
      <View style={styles.border}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote !== undefined && <Caption style={styles.footnote}>{footnote}</Caption>}
    </Section>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  footnote: { paddingHorizontal: space.xs },
  border: {
    overflow: 'hidden',
    borderRadius: radius.card,
    ...surfaces.outlined,
  },
  // Every row draws a line above itself. This tucks the first one out of sight.
  rows: { marginTop: -1 },
}));
