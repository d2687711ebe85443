import { useStore } from 'zustand';
import { feelingName } from '../../i18n/moodWords';
import { useLocale } from '../../i18n/useT';
import type { Editor } from './useEditor';

/** What the entry would be called if it were saved now. Null while there is nothing to name. */
export function useFeelingName(editor: Editor): string | null {
  const locale = useLocale();
  return useStore(editor.draft, ({ label, pleasure }) =>
    label === null && pleasure === null
      ? null
      : feelingName(locale, { label, pleasure: pleasure ?? 0 }),
  );
}
