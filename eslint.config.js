import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SHIPPED = ['{core,frontend,backend}/src/**/*.{ts,tsx}'];
const TESTS = ['**/*.{test,spec}.ts'];

/** Each layer of the app may import only those after it. */
const LAYERS = ['navigation', 'screens', 'store', 'services', 'database', 'device'];
const KIT = ['components', 'theme', 'i18n'];

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@kingstinct/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-device-info',
  'react-native-health-connect',
  'react-native-keychain',
  'react-native-localize',
  'react-native-passkey',
  'react-native-pulsar',
  'react-native-quick-*',
  'react-native-share',
];

const inApp = (folders) => folders.map((folder) => `./frontend/src/${folder}`);
const oneWay = (folders) =>
  folders.slice(1).map((folder, index) => ({
    target: inApp([folder]),
    from: inApp(folders.slice(0, index + 1)),
  }));

const zones = [
  ...oneWay(LAYERS),
  ...oneWay(KIT),
  { target: inApp([...KIT, 'native']), from: inApp(LAYERS.slice(0, -1)) },
  { target: inApp(LAYERS.slice(2)), from: inApp(['components']) },
  { target: inApp([...LAYERS, ...KIT]), from: inApp(['native']) },
  { target: './core', from: ['./frontend', './backend'] },
  { target: './backend', from: './frontend' },
  { target: './frontend', from: './backend' },
  { target: ['./core', './frontend', './backend'], from: ['./dev', './test', './bench'] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'frontend/{ios,android}', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{frontend,dev,test/fakes}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SHIPPED,
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: ['frontend/src/native/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: PHONE_ONLY_LIBRARIES, message: 'Reach it through a device interface.' },
          ],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
            },
          ],
        },
      ],
    },
  },
);
