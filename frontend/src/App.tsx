import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorState } from './components/ErrorState';
import { Screen } from './components/Screen';
import type { Device } from './device/Device';
import { Appearance } from './navigation/Appearance';
import { Root } from './navigation/Root';
import { defaultPreferences } from './services/preferences';
import { launchApp, type RunningApp } from './services/session/launchApp';
import { AppContext } from './store/useApp';
import { useWatched } from './store/useWatched';

/** Android can rebuild every view while JavaScript runs on, which must not start a second app. */
const launches = new WeakMap<Device, Promise<RunningApp>>();

function launchOnce(device: Device): Promise<RunningApp> {
  const launch = launches.get(device) ?? launchApp(device);
  launches.set(device, launch);
  launch.catch(() => launches.delete(device));
  return launch;
}

function Launched({ app }: { app: RunningApp }): ReactElement {
  return (
    <AppContext value={app}>
      <Appearance device={app.device} preferences={useWatched(app.preferences)}>
        <ErrorBoundary
          fallback={(retry) => (
            <Screen>
              <ErrorState kind="crash" onRetry={retry} />
            </Screen>
          )}
        >
          <Root />
        </ErrorBoundary>
      </Appearance>
    </AppContext>
  );
}

/** The whole app. Its entry point hands in the device and provides the safe-area insets. */
export function App({ device }: { device: Device }): ReactElement {
  const [launch, setLaunch] = useState<RunningApp | 'starting' | 'failed'>('starting');
  useEffect(() => {
    if (launch === 'starting') launchOnce(device).then(setLaunch, () => setLaunch('failed'));
  }, [device, launch]);

  return (
    <GestureHandlerRootView>
      {typeof launch === 'object' && <Launched app={launch} />}
      {launch === 'failed' && (
        <Appearance device={device} preferences={defaultPreferences(device.info)}>
          <Screen>
            <ErrorState kind="launch" onRetry={() => setLaunch('starting')} />
          </Screen>
        </Appearance>
      )}
    </GestureHandlerRootView>
  );
}
