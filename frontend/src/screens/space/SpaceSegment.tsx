import { lastDays } from '@pado/core/time/localTime';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { readEntries } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { NothingRecent, RecentDaysPicker } from '../insights/RecentDays';
import type { SegmentProps } from '../insights/SegmentProps';
import { MoodSpace } from './MoodSpace';

export function SpaceSegment(segment: SegmentProps): ReactElement {
  const t = useT('space');
  const checkIn = useCheckInAction();
  const { recentDays, today } = segment;
  const range = lastDays(recentDays, today);
  const picker = <RecentDaysPicker {...segment} />;
  const query = useLocalQuery({
    key: ['space', range],
    topics: ['entry'],
    read: ({ db }) =>
      db.read(async (sql) => ({ recentDays, range, entries: await readEntries(sql, range) })),
    keepsPrevious: true,
  });

  return (
    <Loaded query={query}>
      {(recent) => {
        if (recent.entries.length === 0) {
          return <NothingRecent {...segment} recentDays={recent.recentDays} icon={ChartScatter} />;
        }
        if (recent.entries.some(({ arousal }) => arousal !== null)) {
          return <MoodSpace {...recent}>{picker}</MoodSpace>;
        }
        return (
          <Card>
            {picker}
            <EmptyState
              icon={ChartScatter}
              title={t('flatTitle')}
              body={t('flatBody')}
              action={checkIn}
            />
          </Card>
        );
      }}
    </Loaded>
  );
}
