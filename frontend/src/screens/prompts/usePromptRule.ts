import type { PromptRule } from '@pado/core/prompts/promptDay';
import { useState } from 'react';
import { readPromptRule, writePromptRule } from '../../database/promptRule';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useAction } from '../shared/useAction';

interface EditableRule {
  query: { data: PromptRule | undefined; isError: boolean; refetch: () => unknown };
  save: (rule: PromptRule, onSaved?: () => void) => void;
}

/** Each edit shows at once and saves by itself. If the save fails, the stored rule comes back. */
export function usePromptRule(): EditableRule {
  const [unsaved, setUnsaved] = useState<PromptRule>();
  const { data, isError, refetch } = useLocalQuery({
    key: ['promptRule'],
    topics: ['window', 'setting'],
    read: ({ db }) => db.read(readPromptRule),
  });
  const write = useAction(async ({ db }, rule: PromptRule) => {
    await db.write((writer) => writePromptRule(writer, rule));
    await refetch();
  });

  return {
    query: { data: unsaved ?? data, isError, refetch },
    save: (rule, onSuccess) => {
      setUnsaved(rule);
      write.mutate(rule, { onSuccess, onSettled: () => setUnsaved(undefined) });
    },
  };
}
