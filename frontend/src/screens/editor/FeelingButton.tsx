import { suggestionFor } from '@pado/core/mood/draft';
import { EVERYDAY_WORDS } from '@pado/core/mood/feelings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Press } from '../../components/Press';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { LiveWave } from '../../components/wave/LiveWave';
import { useT } from '../../i18n/useT';
import { size } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { FeelingSheet } from './FeelingSheet';
import type { Editor } from './useEditor';
import { useFeelingName } from './useFeelingName';

/** One line each, so the pad below never moves under a finger. */
function Words({ editor }: { editor: Editor }): ReactElement {
  const t = useT('checkIn');
  const mood = useT('mood');
  const name = useFeelingName(editor);
  const { isNarrow, isTextLarge } = useTheme();
  const wordsThatFit = isNarrow || isTextLarge ? 2 : 3;
  const hint = useStore(editor.draft, (draft) => {
    const octant = suggestionFor(draft);
    if (!octant) return t(draft.pleasure === null ? 'feeling.touchThePad' : 'feeling.chooseWord');
    const others = EVERYDAY_WORDS[octant].filter((word) => word !== draft.label);
    const words = others.slice(0, wordsThatFit).map((word) => mood(`feeling.${word}`));
    return t('feeling.orWords', { words: words.join(' · ').toLowerCase() });
  });
  return (
    <Column grow>
      <Text variant="figure" numberOfLines={1}>
        {name ?? t('feeling.unset')}
      </Text>
      <Caption numberOfLines={1} maxScale="oneLine">
        {hint}
      </Caption>
    </Column>
  );
}

/** The wave and the label, following the pad. It opens the choice of words. */
export function FeelingButton({ editor }: { editor: Editor }): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { liveMood } = editor;
  const mood = useDerivedValue(() => {
    const { pleasure, arousal, dominance } = liveMood.get();
    return pleasure === null ? null : { pleasure, arousal, dominance };
  });
  return (
    <>
      <Press testID="feeling" onPress={() => setIsChoosing(true)}>
        <Row gap="md">
          <LiveWave mood={mood} size={size.button} />
          <Words editor={editor} />
          <Icon of={ChevronDown} tone="muted" />
        </Row>
      </Press>
      <FeelingSheet editor={editor} isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
