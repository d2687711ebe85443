import { mkdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { PROJECT } from '../bundler/paths';
import { OUTPUT, PACKAGES, readJson, readText, run, runScript } from './files';

const API_URL = 'https://pado.example';
const SHARED_TRANSFORMS = join(OUTPUT, 'transforms');
const NOT_FOR_PHONES =
  /^(dev|test|bench|backend)\/|\.test\.ts$|node_modules\/(react-dom|react-native-web|canvaskit-wasm)\//;

/** Hermes publishes no compiler for Linux on Arm. */
const COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};

const bundleFor = (platform: string): string => join(OUTPUT, `${platform}.js`);

/** Builds the release bundle with the options that Xcode and Gradle pass. */
export async function checkBundle(platform: string): Promise<string[]> {
  const bundle = bundleFor(platform);
  const options = {
    platform,
    config: join(import.meta.dirname, 'metro.config.cjs'),
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  mkdirSync(SHARED_TRANSFORMS, { recursive: true });
  await runScript('react-native/cli.js', ['bundle', ...flags], {
    PADO_API_URL: API_URL,
    SHARED_TRANSFORMS,
  });

  const problems = readJson<{ sources: string[] }>(`${bundle}.map`)
    .sources.map((source) => relative(PROJECT, source))
    .filter((source) => NOT_FOR_PHONES.test(source))
    .map((source) => `${source} must not ship.`);
  if (!readText(bundle).includes(API_URL)) problems.push('PADO_API_URL was not built in.');
  return problems;
}

export async function checkBytecode(platform: string): Promise<string[] | 'skipped'> {
  const compiler = COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return 'skipped';
  const hermesc = join(PACKAGES, 'hermes-compiler/hermesc', compiler, 'hermesc');
  const bundle = bundleFor(platform);
  // The optimiser accepts and refuses the same code, and is most of the compiler's time.
  await run(hermesc, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
  return [];
}
