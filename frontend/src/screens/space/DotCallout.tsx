import type { Dot } from '@pado/core/charts/scatter';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { radius as radii, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AxisLabel } from '../insights/AxisLabel';
import type { ScatterScales } from './scatterScales';
import { useDotWords } from './useDotWords';

/** A callout needs this much room above its dot, or else it goes below. */
const HEADROOM = 84;

/** A ring around the inspected dot, and its name clear of the finger. */
export function DotCallout({ dot, scales }: { dot: Dot; scales: ScatterScales }): ReactElement {
  const styles = useStyles();
  const { name, position } = useDotWords(dot);
  const { x, y, radius } = scales.place(dot);
  const reach = radius + space.xs;
  const level = y > HEADROOM ? { bottom: scales.side - y + space.xxl } : { top: y + space.xxl };
  return (
    <View style={styles.layer}>
      <View
        style={[
          styles.ring,
          { left: x - reach, top: y - reach, width: 2 * reach, height: 2 * reach },
        ]}
      />
      {/* The spacers share the spare width as the dot does, so the callout never leaves the plot. */}
      <View style={[styles.track, level]}>
        <View style={{ flex: x }} />
        <View style={styles.callout}>
          <Text variant="caption" weight="semibold" maxScale="picture">
            {name}
          </Text>
          <AxisLabel>{position}</AxisLabel>
        </View>
        <View style={{ flex: scales.side - x }} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  callout: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colours.card,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
}));
