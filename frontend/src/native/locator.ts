import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Locator } from '../device/Locator';
import type { Permission } from '../device/Permission';

const OLDEST_FIX_MS = 60_000;

/** Android must be asked for both, and the user may grant the approximate one alone. */
const WANTED =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

/** The library's `denied` means that the user may still be asked; `blocked` is a final no. */
function permissionFrom(answers: Record<string, PermissionStatus>): Permission {
  const statuses = Object.values(answers);
  if (statuses.includes('granted')) return 'granted';
  return statuses.includes('denied') ? 'unasked' : 'denied';
}

// Android's own provider waits for satellites, which fails indoors; Play Services uses Wi-Fi too.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  locationProvider: 'playServices',
});

export const locator: Locator = {
  permission: async () => permissionFrom(await checkMultiple(WANTED)),
  requestPermission: async () =>
    permissionFrom(await requestMultiple(WANTED)) === 'granted' ? 'granted' : 'denied',
  currentFix: (timeout) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
        ({ message }) => reject(new Error(message)),
        { timeout, maximumAge: OLDEST_FIX_MS, enableHighAccuracy: true },
      );
    }),
};
