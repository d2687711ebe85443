import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../device/KeyValueStore';

/** Secrets never move to another phone, and survive a change of passcode, face or fingerprint. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keystore: KeyValueStore = {
  get: async (service) => {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  set: async (service, value) => {
    const saved = await setGenericPassword(service, value, { service, ...PROTECTION });
    if (!saved) throw new Error('The keystore did not save the item.');
  },
  remove: async (service) => {
    await resetGenericPassword({ service });
  },
};
