const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from the layers after it. */
const LAYERS = ['screens', 'components', ['hooks', 'contexts'], 'lib'].map((layer) =>
  [layer].flat(),
);
const APP_FILES = ['App.tsx', 'RootStack.tsx'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), ...APP_FILES, 'adapters', 'dev', 'test'],
  })),
  { target: APP_FILES, from: ['adapters', 'dev', 'test'] },
  { target: ['adapters', 'dev/notices'], from: ['screens', 'components', 'test'] },
  { target: 'adapters', from: 'dev' },
  { target: 'index.ts', from: 'test' },
  { target: 'index.ts', from: 'dev', except: ['./notices'] },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(components|contexts|hooks|lib|screens)/',
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    // The app writes no logs, so that the user's position cannot reach one.
    ignores: ['bench/**', 'scripts/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react', 'react-native', 'expo-*'], allowTypeImports: true }] },
      ],
    },
  },
  {
    // jest.mock factories and untyped JSON data need `require`.
    files: ['dev/**', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
