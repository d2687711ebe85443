import type { Trend } from '@pado/core/charts/trend';
import { addDays, weekdayOf } from '@pado/core/time/localTime';
import { range as steps } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useT';
import { themedStyles } from '../../theme/themedStyles';
import { AxisLabel } from '../insights/AxisLabel';
import type { TrendScales } from './trendShapes';

const LEVELS = [
  { level: 1, label: '+1' },
  { level: 0, label: '0' },
  { level: -1, label: '−1' },
];
const DATE_WIDTH = 72;

export function LevelLabels({ scales }: { scales: TrendScales }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      {LEVELS.map(({ level, label }) => (
        <AxisLabel key={level} style={[styles.level, { top: scales.y(level) }]}>
          {label}
        </AxisLabel>
      ))}
    </View>
  );
}

/** Every weekday of a week, or a longer period's first, middle and last dates. */
export function DateLabels({ trend, scales }: { trend: Trend; scales: TrendScales }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const isWeek = trend.length <= 7;
  const last = trend.length - 1;
  const positions = isWeek ? steps(trend.length) : [0, Math.round(last / 2), last];

  function label(position: number): ReactElement {
    const date = addDays(trend.range.start, position);
    const isAtEdge = !isWeek && position === last;
    const place = isAtEdge ? styles.atEdge : { left: scales.x(position) - DATE_WIDTH / 2 };
    return (
      <AxisLabel key={position} style={[styles.date, place]}>
        {isWeek ? format.weekday(weekdayOf(date), 'short') : format.date(date, 'day')}
      </AxisLabel>
    );
  }

  return (
    <View aria-hidden style={styles.dates}>
      {scales.width > 0 && positions.map(label)}
    </View>
  );
}

const useStyles = themedStyles(({ font }) => {
  const { lineHeight } = font('micro', undefined, 'picture');
  return {
    level: { position: 'absolute', marginTop: -lineHeight / 2 },
    dates: { height: lineHeight },
    date: { position: 'absolute', width: DATE_WIDTH, textAlign: 'center' },
    atEdge: { right: 0, textAlign: 'right' },
  };
});
