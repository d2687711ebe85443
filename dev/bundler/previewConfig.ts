import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { BUILT_PREVIEW, PROJECT } from './paths';
import { ANIMATING_LIBRARIES, APP_CODE, worklets } from './worklets';

/** Picks each library's own browser build. Pado has no `.web` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export function previewConfig(mode: 'development' | 'production'): InlineConfig {
  const root = join(PROJECT, 'dev/preview');
  return {
    mode,
    root,
    configFile: false,
    logLevel: 'error',
    cacheDir: join(PROJECT, 'node_modules/.vite/preview'),
    plugins: [react(), worklets(APP_CODE, ANIMATING_LIBRARIES)],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    worker: { format: 'es' },
    optimizeDeps: {
      entries: ['*.html', 'phone/*.worker.ts'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, plugins: [worklets(ANIMATING_LIBRARIES)] },
    },
    build: {
      outDir: BUILT_PREVIEW,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { input: [join(root, 'index.html'), join(root, 'phone.html')] },
    },
  };
}
