import { suggestionFor, type Axis } from '@pado/core/mood/draft';
import { EVERYDAY_WORDS, OCTANTS, type Feeling, type Octant } from '@pado/core/mood/feelings';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { themedStyles } from '../../theme/themedStyles';
import { useAxis } from './useAxis';
import type { Editor } from './useEditor';

export interface EditorSheetProps {
  editor: Editor;
  isOpen: boolean;
  onClose: () => void;
}

/** The two octants that share a corner of the pad, the given one first. */
function cornerOf(octant: Octant): Octant[] {
  const corner = Math.floor(OCTANTS.indexOf(octant) / 2);
  return [...new Set([octant, ...OCTANTS.slice(2 * corner, 2 * corner + 2)])];
}

function WordChoice({ editor, onClose }: Omit<EditorSheetProps, 'isOpen'>): ReactElement {
  const t = useT('checkIn');
  const mood = useT('mood');
  const [showsAll, setShowsAll] = useState(false);
  const label = useStore(editor.draft, (draft) => draft.label);
  const suggestion = useStore(editor.draft, suggestionFor);
  const octants = showsAll || !suggestion ? OCTANTS : cornerOf(suggestion);
  const words = octants.flatMap((octant) => [octant, ...EVERYDAY_WORDS[octant]]);

  function choose(word: Feeling | null): void {
    editor.draft.setState({ label: word, isLabelChosen: word !== suggestion });
    onClose();
  }

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('feeling.sheetTitle')}>
        {[...words, null].map((word) => (
          <Chip
            key={word ?? 'none'}
            exclusive
            label={word ? mood(`feeling.${word}`) : t('feeling.noWord')}
            selected={word === label}
            onPress={() => choose(word)}
          />
        ))}
      </Row>
      {octants !== OCTANTS && (
        <Button
          compact
          look="plain"
          label={t('feeling.allWords')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

function AxisStepper({ editor, axis }: { editor: Editor; axis: Axis }): ReactElement {
  const t = useT('checkIn');
  const { name, value, step } = useAxis(editor, axis);
  return (
    <Row gap="md">
      <Row grow spread style={useStyles().reading}>
        <Text weight="medium">{name}</Text>
        <Text weight="semibold">{useFormat().signed(value)}</Text>
      </Row>
      <IconButton icon={Minus} label={t('feeling.lower', { name })} onPress={() => step(-1)} />
      <IconButton icon={Plus} label={t('feeling.raise', { name })} onPress={() => step(1)} />
    </Row>
  );
}

export function FeelingSheet({ editor, ...sheet }: EditorSheetProps): ReactElement {
  const t = useT('checkIn');
  return (
    <Sheet {...sheet} title={t('feeling.sheetTitle')}>
      <WordChoice editor={editor} onClose={sheet.onClose} />
      <Section label={t('feeling.fineTune')}>
        <AxisStepper editor={editor} axis="pleasure" />
        <AxisStepper editor={editor} axis="arousal" />
        <AxisStepper editor={editor} axis="dominance" />
      </Section>
    </Sheet>
  );
}

const useStyles = themedStyles(({ isTextLarge }) => ({
  reading: isTextLarge ? { flexDirection: 'column', alignItems: 'flex-start', gap: 0 } : {},
}));
