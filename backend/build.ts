import { build } from 'esbuild';
import manifest from './package.json';

// The core workspace is TypeScript source, so it is inlined; the rest load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/reseal.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@pado/core'),
});
