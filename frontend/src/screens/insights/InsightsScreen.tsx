import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import { lastDays } from '@pado/core/time/localTime';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { countEntriesUpTo, readHistorySpan } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { CalendarSegment } from '../calendar/CalendarSegment';
import { AdBanner } from '../premium/AdBanner';
import { ReportsSegment } from '../reports/ReportsSegment';
import type { InsightSegment, TabRoutes } from '../routes';
import { SpaceSegment } from '../space/SpaceSegment';
import { TrendSegment } from '../trend/TrendSegment';
import { TriggersSegment } from '../triggers/TriggersSegment';
import type { SegmentProps } from './SegmentProps';
import { TooFewEntries } from './TooFewEntries';
import { useReveal } from './useReveal';

const SEGMENTS: Record<InsightSegment, ComponentType<SegmentProps>> = {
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
  const today = useToday();
  const { scroller, reveal } = useReveal();
  const [recentDays, setRecentDays] = useState<number>();
  const current = route.params?.segment ?? 'trend';
  const Segment = SEGMENTS[current];
  const options = (Object.keys(SEGMENTS) as InsightSegment[]).map((value) => ({
    value,
    label: t(`segment.${value}`),
  }));
  const logged = useLocalQuery({
    key: ['entriesTowardsPatterns'],
    topics: ['entry'],
    read: ({ db }) =>
      db.read(async (sql) => ({
        count: await countEntriesUpTo(sql, MIN_ENTRIES_FOR_PATTERNS),
        history: await readHistorySpan(sql),
      })),
  });

  return (
    <Screen isTab scroller={scroller} header={<TabHeader title={title} />}>
      <Segments
        label={title}
        options={options}
        value={current}
        onChange={(segment) => navigation.setParams({ segment, date: undefined })}
      />
      <Loaded query={logged}>
        {({ count, history }) =>
          history && count >= MIN_ENTRIES_FOR_PATTERNS ? (
            <Segment
              today={today}
              history={history}
              // A first week would be a speck at the edge of a month.
              recentDays={recentDays ?? (history.start < lastDays(7, today).start ? 30 : 7)}
              onRecentDays={setRecentDays}
              onReveal={reveal}
              calendarDate={route.params?.date}
              onOpenCalendar={(date) => navigation.setParams({ segment: 'calendar', date })}
            />
          ) : (
            <TooFewEntries count={count} />
          )
        }
      </Loaded>
      <AdBanner />
    </Screen>
  );
}
