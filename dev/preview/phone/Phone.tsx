import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../../frontend/src/App';
import type { FakeDevice } from '../../../test/fakes/device';
import { NotificationBanner } from './NotificationBanner';
import { OwnerPrompt } from './OwnerPrompt';

const WITH_NOTCH = { top: 47, bottom: 24, left: 0, right: 0 };
const WITH_HOME_BUTTON = { top: 20, bottom: 0, left: 0, right: 0 };

/** The app, and what the operating system draws over it. */
export function Phone({ device }: { device: FakeDevice }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <SafeAreaInsetsContext value={width > 320 ? WITH_NOTCH : WITH_HOME_BUTTON}>
      <App device={device} />
      <OwnerPrompt ownerCheck={device.ownerCheck} />
      <NotificationBanner device={device} />
    </SafeAreaInsetsContext>
  );
}
