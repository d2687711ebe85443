import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import type { OwnerCheck } from '../device/OwnerCheck';
import recents from './specs/NativePadoRecentsAndroid';

export const ownerCheck: OwnerCheck = {
  isAvailable: async () => (await isSensorAvailable()).isDeviceSecure,

  // The library rejects when the prompt is cancelled, and has an English subtitle of its own.
  confirm: (title) =>
    authenticateWithOptions({ title, subtitle: '', allowDeviceCredentials: true }).then(
      ({ success }) => success,
      () => false,
    ),

  hideFromRecents: (hidden) => recents?.setHidden(hidden),
};
