import { SETTLED } from '@pado/core/analysis/scepticism';
import { MIN_ENTRIES_FOR_PATTERNS, TRIGGER_WINDOW_DAYS } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import { countDays } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useT } from '../../i18n/useT';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { CaptionedProgress } from '../shared/CaptionedProgress';

/** Says why there is no trigger: nothing recent, too soon to tell, or truly nothing. */
export function NothingFound({ entries }: { entries: Entry[] }): ReactElement {
  const t = useT('triggers');
  const checkIn = useCheckInAction();
  const done = countDays(entries);
  const needed = SETTLED.days;

  if (entries.length < MIN_ENTRIES_FOR_PATTERNS) {
    const body = t('nothing.stale.body', { days: TRIGGER_WINDOW_DAYS });
    return <EmptyState title={t('nothing.stale.title')} body={body} action={checkIn} />;
  }
  if (done >= needed) {
    return <EmptyState title={t('nothing.settled.title')} body={t('nothing.settled.body')} />;
  }
  return (
    <EmptyState title={t('nothing.young.title')} body={t('nothing.young.body')}>
      <CaptionedProgress label={t('nothing.progress', { done, needed })} fraction={done / needed} />
    </EmptyState>
  );
}
