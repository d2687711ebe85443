import type { Trend } from '@pado/core/charts/trend';
import type { Axis } from '@pado/core/mood/draft';
import type { DailyMood } from '@pado/core/statistics/dailyMeans';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { AxisLabel } from '../insights/AxisLabel';
import { AxisKey } from './AxisKey';
import { isSmoothed } from './trendShapes';

interface DayReadoutProps {
  trend: Trend;
  day?: DailyMood;
  axes: Axis[];
}

function Figure({ children }: { children: string }): ReactElement {
  return (
    <Text variant="micro" weight="semibold" maxScale="picture">
      {children}
    </Text>
  );
}

/** The inspected day's means. It sits above the chart, where the hand does not cover it. */
export function DayReadout({ trend, day, axes }: DayReadoutProps): ReactElement {
  const t = useT('trend');
  const format = useFormat();
  const hint = isSmoothed(trend) ? 'smoothedHint' : 'hint';
  return (
    <Row spread style={styles.readout}>
      {day ? (
        <Figure>{format.date(day.date, 'day')}</Figure>
      ) : (
        <AxisLabel>{t(axes.length > 0 ? hint : 'allOff')}</AxisLabel>
      )}
      <Row>
        {axes.map((axis) => {
          const value = day?.[axis] ?? null;
          if (value === null) return null;
          return (
            <Row key={axis} gap="xs">
              <AxisKey axis={axis} />
              <Figure>{format.signed(value)}</Figure>
            </Row>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ readout: { minHeight: space.xl } });
