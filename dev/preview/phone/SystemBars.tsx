import { clockTimeOf, minuteOfDayAt } from '@pado/core/time/localTime';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '../../../frontend/src/components/Icon';
import { useLocale } from '../../../frontend/src/i18n/useT';
import { currentMoment } from '../../../frontend/src/services/time';
import { onTick } from '../../../frontend/src/store/useClock';
import { size } from '../../../frontend/src/theme/sizes';
import { useTheme } from '../../../frontend/src/theme/Theme';

function wallClock(): string {
  const { createdAt, utcOffset } = currentMoment(window.phone.clock);
  return clockTimeOf(minuteOfDayAt(createdAt, utcOffset));
}

/** Draws the status bar and home bar that a phone would. */
export function SystemBars(): ReactElement {
  const { colours, scheme } = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const time = useSyncExternalStore(onTick, wallClock);
  const icons = useStore(window.phone.online) ? [Signal, Wifi] : [Plane];

  useEffect(() => {
    const page = document.documentElement;
    page.lang = locale;
    page.style.colorScheme = scheme;
    page.style.background = colours.background;
    page.style.setProperty('--focus', colours.primary);
  }, [locale, scheme, colours]);

  return (
    <div aria-hidden className="system-bars" style={{ color: colours.ink }}>
      <div className="status-bar" style={{ height: insets.top }}>
        <time>{time}</time>
        {[...icons, BatteryFull].map((icon, index) => (
          <Icon key={index} of={icon} size={size.smallIcon} />
        ))}
      </div>
      {insets.bottom > 0 && <div className="home-bar" />}
    </div>
  );
}
