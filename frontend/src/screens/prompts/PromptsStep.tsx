// SEED
import type { ReactElement } from 'react';
import { OnboardingStep } from '../onboarding/OnboardingStep';

export function PromptsStep({
  onBack,
  onDone,
}: {
  onBack: () => void;
  onDone: () => void;
}): ReactElement {
  return <OnboardingStep step="prompts" onBack={onBack} onContinue={onDone} />;
}
