import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { BackButton, Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHardwareBack } from '../../components/useHardwareBack';
import { useT } from '../../i18n/useT';

const STEPS = ['appearance', 'prompts', 'permissions'] as const;
export type StepName = (typeof STEPS)[number];

interface OnboardingStepProps {
  step: StepName;
  onBack?: () => void;
  onContinue: () => void;
  isBlocked?: boolean;
  children?: ReactNode;
}

export function OnboardingStep({
  step,
  onBack,
  onContinue,
  isBlocked,
  children,
}: OnboardingStepProps): ReactElement {
  const t = useT('onboarding');
  const common = useT('common');
  const number = STEPS.indexOf(step) + 1;
  const position = t('step', { step: number, steps: STEPS.length });
  const label = number === STEPS.length ? t('finish') : common('continue');
  useHardwareBack(onBack ?? null);
  useAnnouncement(`${position}. ${t(`${step}.title`)}`);

  const header = (
    <>
      <Header title={position} left={onBack ? <BackButton onPress={onBack} /> : <View />} />
      <ProgressBar label={position} fraction={number / STEPS.length} />
    </>
  );
  return (
    <Screen
      key={step}
      header={header}
      footer={<Button label={label} onPress={onContinue} disabled={isBlocked} />}
    >
      <Introduction title={t(`${step}.title`)} body={t(`${step}.body`)} />
      {children}
    </Screen>
  );
}
