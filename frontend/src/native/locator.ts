import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Fix, Locator } from '../device/Locator';
import type { Permission } from '../device/Permission';
import { clock } from './clock';

const OLDEST_FIX_MS = 60_000;
const WATCH = {
  enableHighAccuracy: true,
  maximumAge: OLDEST_FIX_MS,
  distanceFilter: 0,
  interval: 1000,
};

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

/**
 * Watches until the first fresh fix. With Play Services, `getCurrentPosition` never times out,
 * gives up at the first moment without a signal, and crashes when two calls overlap.
 */
function watchForFix(timeLimitMs: number): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const watch = Geolocation.watchPosition(
      ({ coords, timestamp }) => {
        if (clock.now() - timestamp > OLDEST_FIX_MS) return;
        stop();
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy });
      },
      () => undefined, // A lost signal may come back within the time limit.
      WATCH,
    );
    const timer = setTimeout(() => {
      stop();
      reject(new Error('The phone could not tell where it is.'));
    }, timeLimitMs);

    function stop(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
    }
  });
}

// The library can give two watches the same id, so callers share one.
let awaited: Promise<Fix> | null = null;

export const locator: Locator = {
  permission: async () => permissionFrom(await checkMultiple(WANTED)),
  requestPermission: async () =>
    permissionFrom(await requestMultiple(WANTED)) === 'granted' ? 'granted' : 'denied',
  currentFix: (timeLimitMs) =>
    (awaited ??= watchForFix(timeLimitMs).finally(() => (awaited = null))),
};
