import { runsOf, type Trend, type TrendPoint } from '@pado/core/charts/trend';
import type { Axis } from '@pado/core/mood/draft';
import { DashPathEffect, Group, Line, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { greatest, least } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { Drawing } from '../../components/Drawing';
import { useFormat, useT } from '../../i18n/useT';
import { AXIS_COLOURS } from '../../theme/axisColours';
import { useTheme, type Theme } from '../../theme/Theme';
import {
  AXIS_LOOKS,
  axisShapes,
  LEVEL_WIDTH,
  markPath,
  PLOT_HEIGHT,
  type TrendScales,
} from './trendShapes';

const GRID_LEVELS = [-1, -0.5, 0, 0.5, 1];

interface TrendPictureProps {
  trend: Trend;
  axes: Axis[];
  scales: TrendScales;
}

function AxisLine({
  trend,
  axes,
  axis,
  scales,
  theme,
}: TrendPictureProps & { axis: Axis; theme: Theme }): ReactElement {
  const { line, fill, specks, marks } = axisShapes(trend, axis, scales);
  const { weight, dashes } = AXIS_LOOKS[axis];
  const [lowest, , , , highest] = theme.colours.pleasure;
  // Over many days, three lines of equal strength are a tangle.
  const isQuiet = axis !== axes[0] && trend.length > 7;
  return (
    <Group color={AXIS_COLOURS[theme.scheme][axis]}>
      {specks !== '' && (
        <Path
          path={specks}
          style="stroke"
          strokeWidth={3}
          strokeCap="round"
          opacity={axis === axes[0] ? 0.5 : 0.2}
        />
      )}
      {fill !== '' && (
        <Path path={fill}>
          <LinearGradient
            start={vec(0, scales.y(1))}
            end={vec(0, scales.y(-1))}
            colors={[`${highest}70`, `${highest}0D`, `${lowest}26`, `${lowest}8C`]}
            positions={[0, 0.5, 0.5, 1]}
          />
        </Path>
      )}
      {line !== '' && (
        <Path
          path={line}
          style="stroke"
          strokeWidth={weight}
          strokeCap="round"
          strokeJoin="round"
          opacity={isQuiet ? 0.6 : 1}
        >
          {dashes && <DashPathEffect intervals={dashes} />}
        </Path>
      )}
      {marks.map(({ x, y }) => (
        <Path key={x} path={markPath(axis)} transform={[{ translate: [x, y] }]} />
      ))}
    </Group>
  );
}

function useTrendInWords(trend: Trend, axes: Axis[]): string {
  const t = useT('trend');
  const mood = useT('mood');
  const format = useFormat();
  const say = (point?: TrendPoint) =>
    point ? `${format.signed(point.value)} (${format.date(point.date, 'day')})` : '';
  const lines = axes.flatMap((axis) => {
    const points = runsOf(trend, axis).flat();
    if (points.length === 0) return [];
    return t('lineInWords', {
      axis: mood(`axis.${axis}.name`),
      lowest: say(least(points, ({ value }) => value)),
      highest: say(greatest(points, ({ value }) => value)),
      latest: say(points.at(-1)),
    });
  });
  const logged = trend.statistics.days.length;
  return [t('inWords', { logged, days: trend.length }), ...lines].join(' ');
}

/** Memoised, so that moving the cursor never redraws it. */
export const TrendPicture = memo(function TrendPicture(picture: TrendPictureProps): ReactElement {
  const theme = useTheme();
  const { trend, axes, scales } = picture;
  const { width, y } = scales;
  return (
    <Drawing width={width} height={PLOT_HEIGHT} label={useTrendInWords(trend, axes)}>
      {GRID_LEVELS.map((level) => (
        <Line
          key={level}
          p1={vec(LEVEL_WIDTH, y(level))}
          p2={vec(width, y(level))}
          strokeWidth={1}
          color={theme.colours.muted}
          opacity={level === 0 ? 0.5 : 0.14}
        />
      ))}
      {[...axes].reverse().map((axis) => (
        <AxisLine key={axis} {...picture} axis={axis} theme={theme} />
      ))}
    </Drawing>
  );
});
