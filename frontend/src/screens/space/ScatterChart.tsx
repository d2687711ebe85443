import { QUADRANTS, type Dot, type Scatter } from '@pado/core/charts/scatter';
import { least } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useMeasured } from '../../components/useMeasured';
import { useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AxisEnds } from '../insights/AxisLabel';
import { Inspectable, type Inspection } from '../insights/Inspectable';
import { DotCallout } from './DotCallout';
import { ScatterPicture } from './ScatterPicture';
import { scatterScales } from './scatterScales';

const AXIS_BREADTH = space.xxl;

export function ScatterChart({
  scatter,
  inspected,
  onInspect,
}: Inspection<Dot> & { scatter: Scatter }): ReactElement {
  const mood = useT('mood');
  const styles = useStyles();
  const [{ width: side }, measure] = useMeasured();
  const scales = useMemo(() => scatterScales(scatter, side), [scatter, side]);

  function dotAt(touchX: number, touchY: number): Dot | undefined {
    const distanceTo = (dot: Dot) => {
      const { x, y } = scales.place(dot);
      return Math.hypot(x - touchX, y - touchY);
    };
    const nearest = least(scatter.dots, distanceTo);
    return nearest && distanceTo(nearest) <= size.touch ? nearest : undefined;
  }

  return (
    <View style={styles.chart}>
      <View style={styles.margin}>
        {side > 0 && (
          <AxisEnds isNamed axis="arousal" style={[styles.axis, styles.upright, { width: side }]} />
        )}
      </View>
      <Inspectable inspected={inspected} onInspect={onInspect} markAt={dotAt}>
        <View onLayout={measure} style={styles.plot}>
          <ScatterPicture scatter={scatter} scales={scales} />
          {QUADRANTS.map((quadrant) => (
            <Text
              key={quadrant}
              aria-hidden
              variant="caption"
              weight="semibold"
              maxScale="picture"
              style={[styles.name, styles[quadrant]]}
            >
              {mood(`feeling.${quadrant}`)}
            </Text>
          ))}
          {inspected && <DotCallout dot={inspected} scales={scales} />}
        </View>
      </Inspectable>
      <AxisEnds isNamed axis="pleasure" style={styles.axis} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chart: { marginLeft: -space.sm, marginBottom: -space.xs, paddingLeft: AXIS_BREADTH },
  margin: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_BREADTH,
    left: 0,
    width: AXIS_BREADTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  axis: { height: AXIS_BREADTH, paddingHorizontal: space.xs },
  upright: { transform: [{ rotate: '-90deg' }] },
  plot: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colours.soft,
  },
  name: { position: 'absolute', marginHorizontal: space.md, marginVertical: space.xs },
  anxious: { top: 0, left: 0 },
  exuberant: { top: 0, right: 0 },
  bored: { bottom: 0, left: 0 },
  relaxed: { bottom: 0, right: 0 },
}));
