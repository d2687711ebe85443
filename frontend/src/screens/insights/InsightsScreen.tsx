import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { countEntriesUpTo } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import { CalendarSegment } from '../calendar/CalendarSegment';
import { AdBanner } from '../premium/AdBanner';
import { ReportsSegment } from '../reports/ReportsSegment';
import type { InsightSegment, TabRoutes } from '../routes';
import { SpaceSegment } from '../space/SpaceSegment';
import { TrendSegment } from '../trend/TrendSegment';
import { TriggersSegment } from '../triggers/TriggersSegment';
import { TooFewEntries } from './TooFewEntries';

const SEGMENTS: Record<InsightSegment, ComponentType> = {
  trend: TrendSegment,
  space: SpaceSegment,
  calendar: CalendarSegment,
  reports: ReportsSegment,
  triggers: TriggersSegment,
};

export function InsightsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Insights'>): ReactElement {
  const t = useT('insights');
  const title = useT('common')('tabs.Insights');
  const current = route.params?.segment ?? 'trend';
  const Segment = SEGMENTS[current];
  const options = (Object.keys(SEGMENTS) as InsightSegment[]).map((value) => ({
    value,
    label: t(`segment.${value}`),
  }));
  const logged = useLocalQuery({
    key: ['entriesTowardsPatterns'],
    topics: ['entry'],
    read: ({ db }) => db.read((sql) => countEntriesUpTo(sql, MIN_ENTRIES_FOR_PATTERNS)),
  });

  return (
    <Screen isTab header={<TabHeader title={title} />}>
      <Segments
        label={title}
        options={options}
        value={current}
        onChange={(segment) => navigation.setParams({ segment })}
      />
      <Loaded query={logged}>
        {(count) =>
          count < MIN_ENTRIES_FOR_PATTERNS ? <TooFewEntries count={count} /> : <Segment />
        }
      </Loaded>
      <AdBanner />
    </Screen>
  );
}
