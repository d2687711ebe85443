import type { Fix, Locator } from '../../frontend/src/device/Locator';
import type { Permission } from '../../frontend/src/device/Permission';

export interface LocatorSetting {
  permission: Permission;
  /** What the user will say to the system's question. */
  answer: 'granted' | 'denied';
  fix: Fix;
  /** With `none` a request fails at once; with `searching` it is never answered. */
  signal: 'good' | 'none' | 'searching';
}

export interface FakeLocator extends Locator {
  setting: LocatorSetting;
}

export const SEOUL_CITY_HALL: Fix = { lat: 37.5663, lng: 126.9779, accuracy: 20 };

export function createFakeLocator(
  setting: LocatorSetting = {
    permission: 'unasked',
    answer: 'granted',
    fix: SEOUL_CITY_HALL,
    signal: 'good',
  },
): FakeLocator {
  return {
    setting,
    permission: async () => setting.permission,
    requestPermission: async () => {
      if (setting.permission === 'unasked') setting.permission = setting.answer;
      return setting.permission;
    },
    currentFix: async () => {
      if (setting.permission !== 'granted') throw new Error('Location is not allowed.');
      if (setting.signal === 'none') throw new Error('No position is available.');
      return setting.signal === 'searching' ? new Promise(() => {}) : setting.fix;
    },
  };
}
