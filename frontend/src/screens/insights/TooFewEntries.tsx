import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useT } from '../../i18n/useT';
import { useCheckInAction } from '../checkIn/useOpenCheckIn';
import { CaptionedProgress } from '../shared/CaptionedProgress';

export function TooFewEntries({ count }: { count: number }): ReactElement {
  const t = useT('insights');
  const action = useCheckInAction();
  const progress = t('progress', { done: count, needed: MIN_ENTRIES_FOR_PATTERNS });
  return (
    <EmptyState title={t('tooFewTitle')} body={t('tooFewBody')} action={action}>
      <CaptionedProgress label={progress} fraction={count / MIN_ENTRIES_FOR_PATTERNS} />
    </EmptyState>
  );
}
