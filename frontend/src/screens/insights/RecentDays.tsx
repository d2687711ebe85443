import { lastDays } from '@pado/core/time/localTime';
import { isInRange } from '@pado/core/time/periods';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Segments } from '../../components/Segments';
import { useFormat, useT } from '../../i18n/useT';
import type { SegmentProps } from './SegmentProps';

const CHOICES = [7, 30, 90];

export function RecentDaysPicker({ recentDays, onRecentDays }: SegmentProps): ReactElement {
  const common = useT('common');
  return (
    <Segments
      label={useT('insights')('period')}
      options={CHOICES.map((count) => ({ value: count, label: common('days', { count }) }))}
      value={recentDays}
      onChange={onRecentDays}
    />
  );
}

/** Says when the last check-in was, and leads to a longer period or the calendar that holds it. */
export function NothingRecent({
  icon,
  ...segment
}: SegmentProps & { icon: LucideIcon }): ReactElement {
  const t = useT('insights');
  const format = useFormat();
  const { today, history, recentDays, onRecentDays, onOpenCalendar } = segment;
  const days = CHOICES.find((choice) => isInRange(history.end, lastDays(choice, today)));
  return (
    <Card>
      <RecentDaysPicker {...segment} />
      <EmptyState
        icon={icon}
        title={t('nothingRecent', { days: recentDays })}
        body={t('lastCheckIn', { date: format.date(history.end, 'dayWithYear') })}
        action={
          days
            ? { label: t('showDays', { days }), onPress: () => onRecentDays(days) }
            : { label: t('showInCalendar'), onPress: () => onOpenCalendar(history.end) }
        }
      />
    </Card>
  );
}
