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
import { Caption, Heading, Text } from '../../components/Text';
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
      <Caption aria-hidden>{progress}</Caption>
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
      <Caption>{t('helps.caveat')}</Caption>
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
      <Heading>{t('helps.title')}</Heading>
      <Loaded query={query}>{(records) => <Findings records={records} />}</Loaded>
    </Card>
  );
}
