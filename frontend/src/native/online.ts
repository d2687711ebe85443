import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Watched } from '../device/Watched';
import { visibility } from './visibility';

// Left alone, the library calls a Google address every minute to see whether the network works.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True until the system says otherwise, so that doubt never holds a request back. */
export const online: Watched<boolean> = createStore<boolean>((set) => {
  NetInfo.addEventListener(({ isConnected }) => set(isConnected !== false));
  // iOS reports no change that happened while the app was in the background.
  visibility.subscribe((state) => state === 'active' && void NetInfo.refresh());
  return true;
});
