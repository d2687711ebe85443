import { useSyncExternalStore } from 'react';
import type { Watched } from '../device/Watched';

export function useWatched<Value>({ subscribe, getState }: Watched<Value>): Value {
  return useSyncExternalStore(subscribe, getState);
}
