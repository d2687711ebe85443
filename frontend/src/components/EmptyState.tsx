import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { themedStyles } from '../theme/themedStyles';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Heading, Text } from './Text';
import { WaveGlyph } from './wave/WaveGlyph';

const PICTURE_SIZE = { roomy: 88, cramped: 64 };

interface EmptyStateProps {
  title: string;
  body: string;
  /** Without one, Pado's own wave is shown. */
  icon?: LucideIcon;
  action?: Action;
  children?: ReactNode;
}

/** Says what will appear here, and offers one action. */
export function EmptyState({ title, body, icon, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const side = PICTURE_SIZE[useTheme().isCramped ? 'cramped' : 'roomy'];
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={[styles.disc, { width: side, height: side }]}>
          <Icon of={icon} tone="primary" size={space.section} />
        </View>
      ) : (
        <WaveGlyph mood={null} size={side} />
      )}
      <Column gap="sm" style={styles.wide}>
        <Heading variant="heading" centred>
          {title}
        </Heading>
        <Text tone="muted" centred>
          {body}
        </Text>
      </Column>
      {children}
      {action && <Button {...action} style={styles.wide} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours, isCramped }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCramped ? space.md : space.xl,
    padding: isCramped ? space.sm : space.xl,
  },
  wide: { alignSelf: 'stretch' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.primaryTint,
  },
}));
