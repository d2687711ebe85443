import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Display } from '../device/Display';

export const display: Display = {
  keepLit: () => {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
