import type { ActionKey } from '@pado/core/actions/catalogue';
import type { GuideStep } from '@pado/core/actions/guideSteps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Arrive } from '../../components/Arrive';
import { Caption, Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { Tide } from './Tide';
import type { GuideTimer } from './useGuideTimer';

const STEPS = ['first', 'second', 'third', 'last'] as const;

interface StepsGuideProps {
  action: Exclude<ActionKey, 'breathing'>;
  step: GuideStep;
  timer: GuideTimer;
}

/** One instruction at a time, under water that rises as the steps go by. */
export function StepsGuide({ action, step, timer }: StepsGuideProps): ReactElement {
  const t = useT('recommendation');
  const steps = useT('actionSteps');
  const [current, next] = STEPS.slice(step.index).map((name) => steps(`${action}.${name}`));
  const place = { step: step.index + 1, steps: STEPS.length };
  useAnnouncement(current);
  return (
    <>
      <Tide
        level={place.step / place.steps}
        seconds={step.end - timer.seconds}
        isRunning={timer.isRunning}
        shareOfHeight={0.22}
      />
      <Arrive key={step.index} style={styles.words}>
        <Text variant="caption" weight="semibold" tone="primary" centred>
          {timer.isRunning ? t('guide.step', place) : t('guide.paused')}
        </Text>
        <Text variant="figure" centred>
          {current}
        </Text>
        {next !== undefined && <Caption centred>{t('guide.upNext', { next })}</Caption>}
      </Arrive>
    </>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: 'stretch', gap: space.md } });
