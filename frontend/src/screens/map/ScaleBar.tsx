import { worldSize } from '@pado/core/map/camera';
import { scaleBarFor } from '@pado/core/map/scale';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import type { MapCamera } from './canvas/useCamera';
import { distanceText } from './mapWords';

export function ScaleBar({ camera: { anchor, live } }: { camera: MapCamera }): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const { metres, span } = scaleBarFor(anchor);
  const length = useAnimatedStyle(() => ({ width: span * worldSize(live.get().zoom) }));
  return (
    <Column>
      <Text variant="micro" maxScale="picture">
        {distanceText(locale, metres)}
      </Text>
      <Animated.View style={[styles.bar, length]} />
    </Column>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { height: space.xs + 1, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.muted },
}));
