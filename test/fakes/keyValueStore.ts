import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../frontend/src/device/KeyValueStore';
import type { Memory } from './memory';

export interface FakeKeyValueStore extends KeyValueStore {
  state: StoreApi<{ items: Record<string, string | undefined>; isFailing: boolean }>;
}

export function createFakeKeyValueStore(memory: Memory, name: string): FakeKeyValueStore {
  const state: FakeKeyValueStore['state'] = memory(name, { items: {}, isFailing: false });

  async function assertWorking(): Promise<void> {
    if (state.getState().isFailing) throw new Error(`The ${name} is unavailable.`);
  }

  async function set(key: string, value?: string): Promise<void> {
    await assertWorking();
    state.setState(({ items }) => ({ items: { ...items, [key]: value } }));
  }

  return {
    state,
    get: (key) => assertWorking().then(() => state.getState().items[key] ?? null),
    set,
    remove: (key) => set(key),
  };
}
