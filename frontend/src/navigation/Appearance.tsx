import type { ReactElement, ReactNode } from 'react';
import { HapticsContext } from '../components/useHaptics';
import type { Device } from '../device/Device';
import { LocaleContext } from '../i18n/useT';
import type { Preferences } from '../services/preferences';
import { useWatched } from '../store/useWatched';
import { ThemeProvider } from '../theme/Theme';

interface AppearanceProps {
  device: Device;
  preferences: Preferences;
  children: ReactNode;
}

/** Tells the kit the language, the theme, the text size and whether to use haptics. */
export function Appearance({ device, preferences, children }: AppearanceProps): ReactElement {
  return (
    <LocaleContext value={preferences.locale}>
      <ThemeProvider choice={preferences.theme} textScale={useWatched(device.textScale)}>
        <HapticsContext value={preferences.haptics ? device.haptics : null}>
          {children}
        </HapticsContext>
        <device.SystemBars theme={preferences.theme} />
      </ThemeProvider>
    </LocaleContext>
  );
}
