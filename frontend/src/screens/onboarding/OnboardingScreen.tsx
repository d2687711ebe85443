import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { saveSettings } from '../../services/account/settings';
import { usePreferences } from '../../store/useApp';
import { AiConsentRow } from '../coach/AiConsentRow';
import { HealthRow } from '../health/HealthRow';
import { LocationRow } from '../map/LocationRow';
import { PromptsStep } from '../prompts/PromptsStep';
import { AppearanceRows } from '../shared/AppearanceRows';
import { useAction } from '../shared/useAction';
import { OnboardingStep, type StepName } from './OnboardingStep';
import { WaveLegend } from './WaveLegend';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<StepName>('appearance');
  const { locale, theme } = usePreferences();
  const save = useAction(saveSettings);

  switch (step) {
    case 'appearance':
      return (
        <OnboardingStep step={step} onContinue={() => setStep('prompts')}>
          <ListGroup>
            <AppearanceRows />
          </ListGroup>
          <WaveLegend />
        </OnboardingStep>
      );
    case 'prompts':
      return (
        <PromptsStep onBack={() => setStep('appearance')} onDone={() => setStep('permissions')} />
      );
    case 'permissions':
      return (
        <OnboardingStep
          step={step}
          onBack={() => setStep('prompts')}
          onContinue={() => save.mutate({ locale, theme, onboarded: true })}
        >
          <ListGroup>
            <HealthRow />
            <LocationRow />
            <AiConsentRow />
          </ListGroup>
        </OnboardingStep>
      );
  }
}
