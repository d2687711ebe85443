import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Press } from './Press';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  look?: 'plain' | 'tinted' | 'soft';
  /** Makes the whole card one button. It must then hold no other control. */
  onPress?: () => void;
}

export function Card({ look = 'plain', onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[look], style];
  return onPress ? (
    <Press {...rest} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...rest} style={cardStyle} />
  );
}

const useStyles = themedStyles(({ colours, surfaces }) => ({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  plain: surfaces.outlined,
  tinted: { backgroundColor: colours.primaryTint },
  soft: { backgroundColor: colours.soft },
}));
