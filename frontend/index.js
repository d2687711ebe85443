import './src/native/polyfills/builtIns';
import './src/native/polyfills/crypto';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDevice } from './src/native/device';

// Made as the bundle loads, because Android can report a tap on a prompt before any screen exists.
const device = createDevice(process.env.PADO_API_URL);

function Pado() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Pado', () => Pado);
