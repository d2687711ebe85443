import type { Trend } from '@pado/core/charts/trend';
import type { Axis } from '@pado/core/mood/draft';
import type { DailyMood } from '@pado/core/statistics/dailyMeans';
import { positionIn } from '@pado/core/time/localTime';
import { least } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasured } from '../../components/useMeasured';
import { AXIS_COLOURS } from '../../theme/axisColours';
import { radius } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';
import { Inspectable, type Inspection } from '../insights/Inspectable';
import { DateLabels, LevelLabels } from './TrendLabels';
import { TrendPicture } from './TrendPicture';
import { trendScales } from './trendShapes';

const BEAD = 13;

interface TrendChartProps extends Inspection<DailyMood> {
  trend: Trend;
  axes: Axis[];
}

export function TrendChart({ trend, axes, inspected, onInspect }: TrendChartProps): ReactElement {
  const styles = useStyles();
  const colours = AXIS_COLOURS[useTheme().scheme];
  const [{ width }, measure] = useMeasured();
  const scales = useMemo(() => trendScales(trend, width), [trend, width]);
  const xOf = ({ date }: DailyMood) => scales.x(positionIn(trend.range, date));
  const dayAt = (x: number) => least(trend.statistics.days, (day) => Math.abs(xOf(day) - x));

  return (
    <View onLayout={measure}>
      <LevelLabels scales={scales} />
      <Inspectable inspected={inspected} onInspect={onInspect} markAt={dayAt}>
        <TrendPicture trend={trend} axes={axes} scales={scales} />
        {inspected && (
          <View style={[styles.cursor, { left: xOf(inspected) }]}>
            {axes.map((axis) => {
              const value = inspected[axis];
              if (value === null) return null;
              const look = { top: scales.y(value), backgroundColor: colours[axis] };
              return <View key={axis} style={[styles.bead, look]} />;
            })}
          </View>
        )}
      </Inspectable>
      <DateLabels trend={trend} scales={scales} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  cursor: {
    position: 'absolute',
    width: 1,
    height: '100%',
    marginLeft: -0.5,
    alignItems: 'center',
    backgroundColor: colours.muted,
    pointerEvents: 'none',
  },
  bead: {
    position: 'absolute',
    width: BEAD,
    height: BEAD,
    marginTop: -BEAD / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.card,
  },
}));
