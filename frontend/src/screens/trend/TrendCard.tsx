import type { Trend } from '@pado/core/charts/trend';
import type { Axis } from '@pado/core/mood/draft';
import type { LocalDate } from '@pado/core/time/localTime';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { useFormat, useT } from '../../i18n/useT';
import { EntriesLink } from '../insights/EntriesLink';
import { Takeaway } from '../insights/Takeaway';
import { useChangeSentence } from '../insights/useChangeSentence';
import { DayReadout } from './DayReadout';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  trend: Trend;
  axes: Axis[];
  /** The controls above the chart. */
  children: ReactNode;
}

export function TrendCard({ trend, axes, children }: TrendCardProps): ReactElement {
  const t = useT('trend');
  const insights = useT('insights');
  const common = useT('common');
  const format = useFormat();
  const [date, setDate] = useState<LocalDate>();
  const { count, days, pleasure } = trend.statistics;
  const day = days.find((logged) => logged.date === date);
  const dates = format.range(trend.range);
  const before = t('before', { days: trend.length });
  const sentence = useChangeSentence(pleasure?.mean ?? 0, trend.change, before);

  return (
    <Card>
      {children}
      <Takeaway sentence={sentence} basis={[dates, common('checkIns', { count })]} />
      <Column>
        <DayReadout trend={trend} day={day} axes={axes} />
        <TrendChart
          trend={trend}
          axes={axes}
          inspected={day}
          onInspect={(next) => setDate(next?.date)}
        />
      </Column>
      {day ? (
        <EntriesLink
          label={t('seeDay', { count: day.count, date: format.date(day.date, 'day') })}
          title={format.date(day.date, 'short')}
          of={{ start: day.date, end: day.date }}
        />
      ) : (
        <EntriesLink label={insights('seeEntries', { count })} title={dates} of={trend.range} />
      )}
    </Card>
  );
}
