import { ACTIONS } from '@pado/core/actions/catalogue';
import { stepAt } from '@pado/core/actions/guideSteps';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHaptics } from '../../components/useHaptics';
import { useT } from '../../i18n/useT';
import { markSuggestions } from '../../services/coach/recommend';
import { useActionName } from '../coach/useActionName';
import type { ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { BreathingGuide } from './BreathingGuide';
import { GuideControls } from './GuideControls';
import { StepsGuide } from './StepsGuide';
import { Tide } from './Tide';
import { useGuideTimer } from './useGuideTimer';

/** Reaching the end marks the recommendation done, if the guide was opened from one. */
function Finished({ recommendationId }: { recommendationId?: string }): ReactElement {
  const t = useT('recommendation');
  const { mutate: mark } = useAction(markSuggestions);
  useAnnouncement(t('heading.done'));
  useEffect(() => {
    if (recommendationId) mark({ ids: [recommendationId], status: 'done' });
  }, [mark, recommendationId]);
  return (
    <Column centred gap="xxl" style={styles.stage}>
      <Tide level={0.65} seconds={1} isRunning shareOfHeight={0.22} />
      <Column gap="xs">
        <Heading variant="title" centred>
          {t('heading.done')}
        </Heading>
        <Text tone="muted" centred>
          {t('guide.finishedBody')}
        </Text>
      </Column>
    </Column>
  );
}

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>): ReactElement {
  const common = useT('common');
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
    const done = <Button label={common('done')} onPress={() => navigation.goBack()} />;
    return (
      <Screen header={header} footer={done}>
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
