import type { DateRange } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { useFormat, useT } from '../../i18n/useT';
import { WaveCard } from '../shared/WaveCard';

interface HistoryCardProps {
  /** Undefined while it is being counted. */
  count: number | undefined;
  span: DateRange | null;
}

/** How much history is about to leave or arrive. */
export function HistoryCard({ count, span }: HistoryCardProps): ReactElement {
  const t = useT('common');
  const format = useFormat();
  // A line may break after the dash, but not inside a date.
  const dates = span && format.range(span, 'dayWithYear').replace(/([^–~]) /g, '$1\u00a0');
  return (
    <WaveCard
      title={count === undefined ? t('loading') : t('checkIns', { count })}
      detail={dates ?? undefined}
    />
  );
}
