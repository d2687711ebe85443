import type { GuideStep } from '@pado/core/actions/guideSteps';
import type { ReactElement } from 'react';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useT } from '../../i18n/useT';
import { Tide } from './Tide';
import type { GuideTimer } from './useGuideTimer';

export function BreathingGuide({
  step,
  timer,
}: {
  step: GuideStep;
  timer: GuideTimer;
}): ReactElement {
  const t = useT('recommendation');
  const way = step.index % 2 === 0 ? 'in' : 'out';
  const secondsLeft = step.end - timer.seconds;
  const cue = t(timer.isRunning ? `guide.${way}` : 'guide.paused');
  useAnnouncement(cue);
  return (
    <>
      <Tide
        level={way === 'in' ? 1 : 0}
        seconds={secondsLeft}
        isRunning={timer.isRunning}
        shareOfHeight={0.32}
      />
      <Column centred gap="xs">
        <Text variant="title" centred>
          {cue}
        </Text>
        <Text aria-hidden variant="figure" tone="primary" tabular>
          {secondsLeft}
        </Text>
        <Text tone="muted" centred>
          {t('guide.breathingHint')}
        </Text>
      </Column>
    </>
  );
}
