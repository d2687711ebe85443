import type { StoreApi } from 'zustand/vanilla';
import type { Fix, Locator } from '../../frontend/src/device/Locator';
import type { Permission } from '../../frontend/src/device/Permission';
import type { Memory } from './memory';

interface LocatorState extends Fix {
  /** The user agrees when asked, so a refusal is set as `denied`. */
  permission: Permission;
  /** With `none` a request fails at once; with `searching` it is never answered. */
  signal: 'good' | 'none' | 'searching';
}

export interface FakeLocator extends Locator {
  state: StoreApi<LocatorState>;
}

const CENTRAL_SEOUL: Fix = { lat: 37.5703, lng: 126.9828, accuracy: 20 };

export function createFakeLocator(memory: Memory): FakeLocator {
  const state = memory<LocatorState>('locator', {
    ...CENTRAL_SEOUL,
    permission: 'unasked',
    signal: 'good',
  });
  return {
    state,
    permission: async () => state.getState().permission,
    requestPermission: async () => {
      if (state.getState().permission === 'unasked') state.setState({ permission: 'granted' });
      return state.getState().permission;
    },
    currentFix: async () => {
      const { permission, signal, ...fix } = state.getState();
      if (permission !== 'granted') throw new Error('Location is not allowed.');
      if (signal === 'none') throw new Error('No position is available.');
      return signal === 'searching' ? new Promise(() => undefined) : fix;
    },
  };
}
