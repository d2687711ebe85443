import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import { lastDays, type DateRange, type LocalDate } from '@pado/core/time/localTime';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Column } from '../../components/Stack';
import { countEntriesUpTo, readHistorySpan } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';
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

/** A first fortnight would be squeezed against the edge of a month. */
function fittingDays(history: DateRange, today: LocalDate): number {
  const isNew = history.start >= lastDays(14, today).start;
  return isNew && history.end >= lastDays(7, today).start ? 7 : 30;
}

export function InsightsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Insights'>): ReactElement {
  const t = useT('insights');
  const title = useT('common')('tabs.Insights');
  const today = useToday();
  const styles = useStyles();
  const { isCramped } = useTheme();
  const [recentDays, setRecentDays] = useState<number>();
  const current = route.params?.segment ?? 'trend';
  const { scroller, reveal } = useReveal(current);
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

  const header = (
    <Column gap="sm">
      <TabHeader title={title} />
      <Column style={styles.bar}>
        <Segments
          label={title}
          options={options}
          value={current}
          onChange={(segment) => navigation.setParams({ segment, date: undefined })}
        />
      </Column>
    </Column>
  );

  return (
    <Screen isTab scroller={scroller} header={!isCramped && header} banner={<AdBanner />}>
      {isCramped && header}
      <Loaded query={logged}>
        {({ count, history }) =>
          history && count >= MIN_ENTRIES_FOR_PATTERNS ? (
            <Segment
              today={today}
              history={history}
              recentDays={recentDays ?? fittingDays(history, today)}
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
    </Screen>
  );
}

const useStyles = themedStyles(({ isNarrow }) => ({
  bar: { marginBottom: space.xs, marginHorizontal: isNarrow ? -space.sm : 0 },
}));
