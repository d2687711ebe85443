import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Watched } from '../device/Watched';

export const textScale: Watched<number> = createStore<number>((set) => {
  Dimensions.addEventListener('change', ({ window }) => set(window.fontScale));
  return Dimensions.get('window').fontScale;
});
