import { changesBetween, type Draft } from '@pado/core/mood/draft';
import { useStore } from 'zustand';
import type { Editor } from './useEditor';

export function useHasChanges(editor: Editor, since: Draft): boolean {
  return useStore(editor.draft, (draft) => Object.keys(changesBetween(since, draft)).length > 0);
}
