import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createBrowserSqlite } from './browserSqlite';
import { phoneNumber } from './thisPhone';

const sqlite = createBrowserSqlite(phoneNumber);
// Skia has to be there before any module that draws is imported.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl })
  .then(() => import('./start'))
  .then(({ start }) => start(sqlite));
