import TagPlus from 'lucide-react-native/icons/tag-plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useT } from '../../i18n/useT';
import { SituationSheet } from '../situations/SituationSheet';
import type { Editor } from './useEditor';

export function AddSituationButton({ editor }: { editor: Editor }): ReactElement {
  const t = useT('situations');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <IconButton icon={TagPlus} label={t('add')} onPress={() => setIsAdding(true)} />
      <SituationSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        onAdded={(key) =>
          editor.draft.setState(({ situations }) => ({
            situations: [...new Set([...situations, key])],
          }))
        }
      />
    </>
  );
}
