import { createContext, use } from 'react';
import type { Device } from '../device/Device';
import type { Preferences } from '../services/preferences';
import type { RunningApp } from '../services/session/launchApp';
import { useWatched } from './useWatched';

export const AppContext = createContext<RunningApp | null>(null);

export function useApp(): RunningApp {
  const app = use(AppContext);
  if (!app) throw new Error('The app has not launched.');
  return app;
}

export function useDevice(): Device {
  return useApp().device;
}

export function usePreferences(): Preferences {
  return useWatched(useApp().preferences);
}

export function useIsOnline(): boolean {
  return useWatched(useDevice().online);
}
