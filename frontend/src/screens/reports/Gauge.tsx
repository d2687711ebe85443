import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';

const DOT = 16;
const BAND = 10;
const LINE = 2;
const percent = scaleLinear([-1, 1], [3, 97]).clamp(true);

interface GaugeProps {
  mean: number;
  /** Drawn as a band on both sides of the mean. */
  sd: number | null;
  earlierMean?: number;
  colour: string;
}

/** A mean on its axis from −1 to 1. The figures beside it say the same in words. */
export function Gauge({ mean, sd, earlierMean, colour }: GaugeProps): ReactElement {
  const styles = useStyles();
  const fill = { backgroundColor: colour };
  const from = (value: number) => ({ left: `${percent(value)}%` }) as const;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.axis} />
      {sd !== null && (
        <View
          style={[styles.band, fill, from(mean - sd), { right: `${100 - percent(mean + sd)}%` }]}
        />
      )}
      <View style={styles.zero} />
      <View style={[styles.dot, fill, from(mean)]} />
      {earlierMean !== undefined && <View style={[styles.ring, from(earlierMean)]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => {
  const disc = (width: number) =>
    ({
      position: 'absolute',
      width,
      height: width,
      marginLeft: -width / 2,
      borderRadius: radius.pill,
    }) as const;
  return {
    gauge: { height: DOT + 2 * LINE, justifyContent: 'center' },
    axis: { height: LINE, borderRadius: radius.pill, backgroundColor: colours.hairline },
    band: { position: 'absolute', height: BAND, borderRadius: radius.pill, opacity: 0.3 },
    zero: {
      position: 'absolute',
      alignSelf: 'center',
      width: 1,
      height: DOT,
      opacity: 0.6,
      backgroundColor: colours.muted,
    },
    dot: { ...disc(DOT), borderWidth: LINE, borderColor: colours.card },
    ring: { ...disc(BAND), borderWidth: LINE, borderColor: colours.ink },
  };
});
