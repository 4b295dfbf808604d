const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each source path, the paths that it may import besides itself, `types` and `utils`. */
const ALLOWED_IMPORTS = {
  'index.ts': ['bootstrap', 'services/device'],
  bootstrap: ['hooks', 'i18n', 'stores', 'services/audio', 'services/playback', 'services/storage'],
  app: ['components', 'hooks', 'theme', 'i18n'],
  components: ['hooks', 'theme', 'i18n', 'dsp', 'assets'],
  'components/ui': ['theme', 'i18n'],
  hooks: ['stores', 'services/playback', 'i18n'],
  stores: [],
  'services/playback': ['stores', 'dsp'],
  'services/audio': ['dsp'],
  'services/storage': ['stores'],
  'services/device': ['i18n'],
  dsp: [],
  theme: ['assets'],
  i18n: ['locales'],
  types: [],
  utils: [],
};

const SOURCE_FILES = Object.keys(ALLOWED_IMPORTS).map((path) => (path.endsWith('.ts') ? path : `${path}/**`));
const REACT_FREE_FILES = ['stores', 'dsp', 'utils', 'services/{audio,playback,storage}'].map(
  (path) => `${path}/**`,
);
const DEVICE_PACKAGES = [
  'react-native-audio-api',
  'expo-audio',
  'expo-linking',
  'expo-localization',
  '@react-native-async-storage/*',
];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([path, allowedPaths]) => ({
  target: path,
  from: '.',
  except: [...new Set([path, ...allowedPaths, 'types', 'utils', 'node_modules'])],
  message: `${path} may import only: ${[...allowedPaths, 'types', 'utils'].join(', ')}.`,
}));

const restrictImports = (group, message) => ['error', { patterns: [{ group, message }] }];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: SOURCE_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: SOURCE_FILES,
    ignores: ['services/device/**'],
    rules: {
      'no-restricted-imports': restrictImports(DEVICE_PACKAGES, 'Use an adapter from types/adapters.ts.'),
    },
  },
  {
    files: REACT_FREE_FILES,
    rules: {
      'no-restricted-imports': restrictImports(
        [...DEVICE_PACKAGES, 'react', 'react-*', 'expo', 'expo-*'],
        'This module must load without React, on Node and in the Hermes benchmark.',
      ),
      // Android stops JavaScript timers while the screen is locked.
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
    },
  },
]);
