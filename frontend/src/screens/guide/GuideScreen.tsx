import { ACTIONS } from '@pado/core/actions/catalogue';
import { stepAt } from '@pado/core/actions/guideSteps';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHaptics } from '../../components/useHaptics';
import { useT } from '../../i18n/useT';
import { markSuggestions } from '../../services/coach/recommend';
import { useActionName } from '../coach/useActionName';
import { useRouter, type ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { BreathingGuide } from './BreathingGuide';
import { GuideControls } from './GuideControls';
import { StepsGuide } from './StepsGuide';
import { useGuideTimer } from './useGuideTimer';

/** Reaching the end marks the recommendation done, if the guide was opened from one. */
function Finished({ recommendationId }: { recommendationId?: string }): ReactElement {
  const t = useT('recommendation');
  const common = useT('common');
  const router = useRouter();
  const { mutate: mark } = useAction(markSuggestions);
  useAnnouncement(t('heading.done'));
  useEffect(() => {
    if (recommendationId) mark({ ids: [recommendationId], status: 'done' });
  }, [mark, recommendationId]);
  return (
    <EmptyState
      icon={Check}
      title={t('heading.done')}
      body={t('guide.finishedBody')}
      action={{ label: common('done'), onPress: () => router.goBack() }}
    />
  );
}

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { actionKey, recommendationId } = route.params;
  const header = <Header title={useActionName(actionKey)} />;
  const length = ACTIONS[actionKey].minutes * 60;
  const timer = useGuideTimer(length);
  const step = stepAt(actionKey, timer.seconds);

  // A tick at each change lets someone follow with their eyes closed.
  const play = useHaptics();
  const index = step?.index;
  useEffect(() => void play(index === undefined ? 'success' : 'tick'), [index, play]);

  if (!step) {
    return (
      <Screen header={header}>
        <Finished recommendationId={recommendationId} />
      </Screen>
    );
  }
  const isBreathing = actionKey === 'breathing';
  const next = isBreathing ? length : step.end;
  return (
    <Screen header={header} footer={<GuideControls timer={timer} length={length} next={next} />}>
      <Column centred gap="xxl" style={styles.stage}>
        {isBreathing ? (
          <BreathingGuide step={step} timer={timer} />
        ) : (
          <StepsGuide action={actionKey} step={step} timer={timer} />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
