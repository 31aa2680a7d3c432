const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** Each layer may import only itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['printing'],
  ['theme', 'i18n'],
  ['stores'],
  ['storage'],
  ['services'],
  ['domain'],
];

const DOMAIN_LAYERS = [
  ['domain/export', 'domain/layout'],
  ['domain/analysis'],
  ['domain/gazetteer', 'domain/gedcom', 'domain/text'],
  ['domain/task'],
  ['domain/model'],
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const createLayerZones = (layers) =>
  layers.slice(1).map((layer, index) => ({
    target: getSourcePaths(layer),
    from: getSourcePaths(layers.slice(0, index + 1).flat()),
  }));

const IMPORT_ZONES = [
  ...createLayerZones(LAYERS),
  ...createLayerZones(DOMAIN_LAYERS),
  { target: getSourcePaths(LAYERS.flat()), from: './src/navigation', except: ['./routes.ts'] },
  { target: './src', from: ['./dev', './tests', './e2e', './benchmarks'] },
];

const DEVICE_IMPORT_PATTERN = {
  group: ['**/services/device/**', './device/**'],
  message: 'Only an entry point imports services/device.',
};
const NODE_IMPORT_PATTERN = { group: ['node:*'], message: 'A phone has no Node built-ins.' };
const UI_IMPORT_PATTERN = {
  regex: '^(@?react|@?expo|zustand|i18next)',
  message: 'The domain layer is pure TypeScript.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_AND_NODE_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'Buffer'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'output/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(tests)?/' },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc']",
          message: 'Await fc.assert, or the test ends before the property is checked.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...BROWSER_AND_NODE_GLOBALS],
      'no-restricted-imports': [
        'error',
        { patterns: [DEVICE_IMPORT_PATTERN, NODE_IMPORT_PATTERN] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { property: 'localeCompare', message: 'Sort by precomputed keys.' },
        { property: 'downloadFileAsync', message: 'The app makes no network calls.' },
        { object: 'Linking', property: 'openURL', message: 'Web addresses are never loaded.' },
        ...['RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes has no Intl.${property}.`,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Source code does not branch on the web platform; dev/ hands in stand-ins.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [UI_IMPORT_PATTERN, NODE_IMPORT_PATTERN] }],
    },
  },
]);
