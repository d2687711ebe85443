import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../device/KeyValueStore';

const items = createAsyncStorage('pado');

export const storage: KeyValueStore = {
  get: (key) => items.getItem(key),
  set: (key, value) => items.setItem(key, value),
  remove: (key) => items.removeItem(key),
};
