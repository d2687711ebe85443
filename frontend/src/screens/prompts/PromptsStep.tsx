import { hasOpenWindow, type PromptRule } from '@pado/core/prompts/promptDay';
import { withAnotherWindow } from '@pado/core/prompts/suggestions';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { askToNotify } from '../../services/prompts/schedulePrompts';
import { useSession } from '../../store/useSession';
import { OnboardingStep } from '../onboarding/OnboardingStep';
import { usePromptRule } from './usePromptRule';
import { WindowEditor } from './WindowEditor';

interface PromptsStepProps {
  onBack: () => void;
  onDone: () => void;
}

export function PromptsStep({ onBack, onDone }: PromptsStepProps): ReactElement {
  const session = useSession();
  const { query, save } = usePromptRule();
  const rule = query.data?.windows.length === 0 ? withAnotherWindow(query.data) : query.data;

  async function askAndMoveOn(chosen: PromptRule): Promise<void> {
    if (hasOpenWindow(chosen)) await askToNotify(session);
    onDone();
  }

  return (
    <OnboardingStep
      step="prompts"
      isBlocked={!rule}
      onBack={onBack}
      onContinue={() => rule && save(rule, () => void askAndMoveOn(rule))}
    >
      <Loaded query={{ ...query, data: rule }}>
        {(loaded) => <WindowEditor rule={loaded} onChange={save} dialAt="bottom" />}
      </Loaded>
    </OnboardingStep>
  );
}
