const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');

const TEST_FILES = ['**/__tests__/**', '**/test/**', '**/*.test.*', '**/*.perf.*'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Source code must not import from dev/ or test/. An entry point passes fakes in.',
};

/** Allows `layer` to import `shared`, and the index.ts of any slice in `lowerLayers`. */
function allowLayers(layer, lowerLayers) {
  return {
    from: { element: { type: layer } },
    allow: [
      { to: { element: { type: 'shared' } } },
      ...lowerLayers.map((type) => ({ to: { element: { type, fileInternalPath: 'index.ts' } } })),
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } },
      // The import rules would otherwise parse the source of every dependency.
      'import/ignore': ['node_modules'],
    },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'].flatMap((extension) => TEST_FILES.map((files) => [files, extension])),
    // A jest.mock factory is hoisted above the imports, so it must call require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/root-path': __dirname,
      'boundaries/elements': [
        { type: 'app', pattern: 'apps/mobile/src/app' },
        { type: 'view', pattern: 'apps/mobile/src/view/*' },
        { type: 'widget', pattern: 'apps/mobile/src/widget/*' },
        { type: 'entity', pattern: 'apps/mobile/src/entity/*' },
        { type: 'shared', pattern: 'apps/mobile/src/shared' },
        { type: 'device', pattern: 'apps/mobile/src/device' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            allowLayers('app', ['view', 'widget', 'entity']),
            allowLayers('view', ['widget', 'entity']),
            allowLayers('widget', ['entity']),
            allowLayers('entity', []),
            allowLayers('device', []),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [DEVELOPMENT_IMPORTS],
          paths: [
            {
              name: 'react-native',
              importNames: ['StyleSheet', 'Alert', 'TouchableOpacity'],
              message: 'Use className, ConfirmDialog and Touchable.',
            },
          ],
        },
      ],
    },
  },
]);
