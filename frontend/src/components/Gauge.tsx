import type { Interval } from '@pado/core/statistics/correlation';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';

const DOT = 16;
const BAND = 10;
const LINE = 2;

interface GaugeProps {
  value: number;
  /** Drawn as a band behind the value. */
  range: Interval | null;
  /** Drawn as a ring. */
  earlier?: number;
  /** How far the axis runs each side of zero. */
  reach?: number;
  colour: string;
  bandStyle?: ViewStyle;
}

/** A value as a dot on its axis. The figures beside it must say the same in words. */
export function Gauge({
  value,
  range,
  earlier,
  reach = 1,
  colour,
  bandStyle,
}: GaugeProps): ReactElement {
  const styles = useStyles();
  const percent = scaleLinear([-reach, reach], [3, 97]).clamp(true);
  const fill = { backgroundColor: colour };
  const from = (at: number) => ({ left: `${percent(at)}%` }) as const;
  const to = (at: number) => ({ right: `${100 - percent(at)}%` }) as const;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.axis} />
      {range && <View style={[styles.band, fill, from(range.low), to(range.high), bandStyle]} />}
      <View style={styles.zero} />
      <View style={[styles.dot, fill, from(value)]} />
      {earlier !== undefined && <View style={[styles.ring, from(earlier)]} />}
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
