import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Visibility } from '../device/Device';
import type { Watched } from '../device/Watched';

const visibilityIn = (state: AppStateStatus): Visibility =>
  state === 'active' || state === 'inactive' ? state : 'background';

export const visibility: Watched<Visibility> = createStore<Visibility>((set) => {
  AppState.addEventListener('change', (state) => set(visibilityIn(state)));
  return visibilityIn(AppState.currentState);
});
