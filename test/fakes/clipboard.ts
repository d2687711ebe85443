import type { StoreApi } from 'zustand/vanilla';
import type { Clipboard } from '../../frontend/src/device/Clipboard';
import type { Memory } from './memory';

export interface FakeClipboard extends Clipboard {
  text: StoreApi<string>;
}

export function createFakeClipboard(memory: Memory): FakeClipboard {
  const text = memory('clipboard', '');
  return { text, copy: (copied) => text.setState(copied) };
}
