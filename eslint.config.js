const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['state'],
  ['sync'],
  ['repositories', 'services'],
  ['exports'],
  ['domain'],
  ['schemas'],
  ['constants', 'locales'],
];
const PURE_DIRECTORIES = ['exports', 'domain', 'schemas', 'constants', 'locales'];
const TEST_FILES = ['**/__tests__/**', 'firestore-tests/**'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports must point down the layer list in docs/architecture.md.',
  })),
  {
    target: toPaths([...LAYERS.flat(), 'App.tsx']),
    from: './config',
    message: 'Only the entry point reads config/.',
  },
  {
    target: toPaths([...LAYERS.flat(), 'App.tsx', 'index.ts', 'config', 'functions']),
    from: './dev',
    message: 'Only tests import dev/.',
  },
];

/** Metro does not tree-shake, so these entry points would bundle their whole package. */
const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    message: 'Import the subpath of the module in use.',
  }),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/lib/', 'dev/.cache/', 'ios/', 'android/'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The compiler reports these, and each parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['components/**', 'navigation/**', 'screens/**'],
    ignores: TEST_FILES,
    rules: {
      // User-facing text comes from locales/.
      'react/jsx-no-literals': ['error', { allowedStrings: ['–', '·', ':', '/', '×', '′', '%'] }],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^@?(react|expo|firebase)', message: 'This layer is platform-independent.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
