import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Column } from '../../components/Stack';
import { Text, type Tone } from '../../components/Text';
import { useTriggerWording } from '../../store/useTriggerWording';
import { AiMark } from '../coach/AiMark';
import { useTriggerWords } from './useTriggerWords';

/** The AI's sentence, marked as such, or else Pado's own. */
export function TriggerSentence({
  trigger,
  tone,
}: {
  trigger: Trigger;
  tone?: Tone;
}): ReactElement {
  const words = useTriggerWords();
  const aiSentence = useTriggerWording()(trigger);
  return (
    <Column gap="xs">
      <Text tone={tone}>{aiSentence ?? words.sentence(trigger)}</Text>
      {aiSentence !== null && <AiMark />}
    </Column>
  );
}
