import type { ThemeChoice } from '@pado/core/model/settings';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

/** The status bar, the navigation bar, pickers and share sheets all follow the window's scheme. */
export function SystemBars({ theme }: { theme: ThemeChoice }): null {
  useLayoutEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  return null;
}
