import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OwnerCheck } from '../../frontend/src/device/OwnerCheck';
import type { Memory } from './memory';

interface OpenPrompt {
  title: string;
  answer: (isOwner: boolean) => void;
}

export interface FakeOwnerCheck extends OwnerCheck {
  hasPasscode: StoreApi<boolean>;
  /** The system's prompt, for as long as it waits for an answer. */
  prompt: StoreApi<OpenPrompt | null>;
  isHiddenFromRecents: StoreApi<boolean>;
}

export function createFakeOwnerCheck(memory: Memory): FakeOwnerCheck {
  const hasPasscode = memory('hasPasscode', true);
  const prompt = createStore<OpenPrompt | null>(() => null);
  const isHiddenFromRecents = createStore(() => false);
  return {
    hasPasscode,
    prompt,
    isHiddenFromRecents,
    isAvailable: async () => hasPasscode.getState(),
    hideFromRecents: (hidden) => isHiddenFromRecents.setState(hidden),
    confirm: (title) =>
      new Promise<boolean>((answer) => prompt.setState({ title, answer })).finally(() =>
        prompt.setState(null),
      ),
  };
}
