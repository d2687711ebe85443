import type { StoreApi } from 'zustand/vanilla';
import type { Fix, Locator } from '../../frontend/src/device/Locator';
import type { Memory } from './memory';
import { createFakePermission, type FakePermission } from './permission';

interface LocatorState extends Fix {
  /** With `none` a request fails at once; with `searching` it is never answered. */
  signal: 'good' | 'none' | 'searching';
}

export interface FakeLocator extends Locator, FakePermission {
  state: StoreApi<LocatorState>;
}

const CENTRAL_SEOUL: Fix = { lat: 37.5703, lng: 126.9828, accuracy: 20 };

export function createFakeLocator(memory: Memory): FakeLocator {
  const state = memory<LocatorState>('locator', { ...CENTRAL_SEOUL, signal: 'good' });
  const consent = createFakePermission(memory, 'locator');
  return {
    ...consent,
    state,
    currentFix: async () => {
      const { signal, ...fix } = state.getState();
      if ((await consent.permission()) !== 'granted') throw new Error('Location is not allowed.');
      if (signal === 'none') throw new Error('No position is available.');
      return signal === 'searching' ? new Promise(() => undefined) : fix;
    },
  };
}
