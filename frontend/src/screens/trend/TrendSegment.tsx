import { healthLinks } from '@pado/core/coach/healthLinks';
import { AXES, type Axis } from '@pado/core/mood/draft';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { readTrend } from '../../services/charts/readCharts';
import { useLocalQuery } from '../../store/useLocalQuery';
import { CorrelationRow } from '../insights/CorrelationRow';
import { NothingRecent, RecentDaysPicker } from '../insights/RecentDays';
import type { SegmentProps } from '../insights/SegmentProps';
import { toggled } from '../shared/toggled';
import { AxisSwitches } from './AxisSwitches';
import { TrendCard } from './TrendCard';

export function TrendSegment(segment: SegmentProps): ReactElement {
  const { recentDays, today } = segment;
  const [hidden, setHidden] = useState<Axis[]>([]);
  const axes = useMemo(() => AXES.filter((axis) => !hidden.includes(axis)), [hidden]);
  const query = useLocalQuery({
    key: ['trend', recentDays, today],
    topics: ['entry', 'health'],
    read: (session) => readTrend(session, recentDays, today),
    keepsPrevious: true,
  });

  return (
    <Loaded query={query}>
      {(trend) =>
        trend.statistics.count === 0 ? (
          <NothingRecent {...segment} recentDays={trend.length} icon={ChartSpline} />
        ) : (
          <>
            <TrendCard trend={trend} axes={axes}>
              <RecentDaysPicker {...segment} />
            </TrendCard>
            <AxisSwitches
              statistics={trend.statistics}
              shown={axes}
              onToggle={(axis) => setHidden(toggled(hidden, axis))}
            />
            {healthLinks(trend.statistics).map(({ measure }) => (
              <Card key={measure}>
                <CorrelationRow figure={{ measure, ...trend.statistics[measure] }} />
              </Card>
            ))}
          </>
        )
      }
    </Loaded>
  );
}
