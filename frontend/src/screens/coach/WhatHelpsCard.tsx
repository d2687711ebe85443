import {
  closestToTelling,
  MIN_TIMES_EACH,
  tendencies,
  type ActionRecord,
} from '@pado/core/actions/whatHelps';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { currentTrackRecords } from '../../services/coach/trackRecords';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { TendencyRow } from './TendencyRow';

function StillLearning({ records }: { records: ActionRecord[] }): ReactElement {
  const t = useT('coach');
  const actions = useT('actions');
  const times = MIN_TIMES_EACH;
  const explanation = <Text tone="muted">{t('helps.empty', { times })}</Text>;
  const closest = closestToTelling(records);
  if (!closest) return explanation;

  const { action, done, skipped } = closest;
  const fraction = (done + skipped) / (2 * times);
  if (fraction === 1) return <Text tone="muted">{t('helps.unclear')}</Text>;
  const progress = t('helps.progress', { title: actions(`${action}.title`), done, skipped, times });
  return (
    <>
      {explanation}
      <ProgressBar label={progress} fraction={fraction} />
      <Text aria-hidden variant="caption" tone="muted">
        {progress}
      </Text>
    </>
  );
}

function Findings({ records }: { records: ActionRecord[] }): ReactElement {
  const t = useT('coach');
  const clear = tendencies(records);
  if (clear.length === 0) return <StillLearning records={records} />;
  return (
    <>
      {clear.map((tendency) => (
        <TendencyRow key={tendency.action} {...tendency} />
      ))}
      <Text variant="caption" tone="muted">
        {t('helps.caveat')}
      </Text>
    </>
  );
}

export function WhatHelpsCard(): ReactElement {
  const t = useT('coach');
  const query = useLocalQuery({
    key: ['trackRecords', useToday()],
    topics: ['entry', 'recommendation'],
    read: currentTrackRecords,
  });
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('helps.title')}
      </Text>
      <Loaded query={query}>{(records) => <Findings records={records} />}</Loaded>
    </Card>
  );
}
