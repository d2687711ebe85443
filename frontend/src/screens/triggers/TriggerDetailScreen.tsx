import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import type { ScreenProps } from '../routes';
import { CertaintyCard } from './CertaintyCard';
import { ComparisonCard } from './ComparisonCard';
import { reachOf } from './EffectBar';
import { EntriesBehind } from './EntriesBehind';
import { OverlapList } from './OverlapList';
import { useAnalysis } from './useAnalysis';
import { useTriggerWords } from './useTriggerWords';
import { VerdictCard } from './VerdictCard';

export function TriggerDetailScreen({
  route,
  navigation,
}: ScreenProps<'TriggerDetail'>): ReactElement {
  const t = useT('triggers');
  const words = useTriggerWords();
  const analysis = useAnalysis();
  const trigger = analysis.data?.triggers.find(({ id }) => id === route.params.triggerId);
  const seeCurrent = {
    label: t('detail.goneAction'),
    onPress: () =>
      navigation.popTo('Tabs', { screen: 'Insights', params: { segment: 'triggers' } }),
  };

  return (
    <Screen header={<Header title={trigger && words.name(trigger)} />}>
      <Loaded query={analysis}>
        {({ entries, triggers }) =>
          trigger ? (
            <>
              <VerdictCard trigger={trigger} reach={reachOf(triggers)} />
              <ComparisonCard trigger={trigger} entries={entries} />
              <CertaintyCard grade={trigger.grade} />
              <OverlapList trigger={trigger} allTriggers={triggers} />
              <EntriesBehind trigger={trigger} />
            </>
          ) : (
            <EmptyState
              title={t('detail.goneTitle')}
              body={t('detail.goneBody')}
              action={seeCurrent}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
