const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['test/**', '**/__tests__/**'];

const NO_DEV = {
  regex: '^(\\.\\./)*(dev|test)(/|$)',
  message: 'Only tests may import dev/ and test/.',
};
const NO_API = { regex: 'drywake-api', message: 'Clients reach the API over HTTP.' };
const NO_PANEL = { regex: 'drywake-panel', message: 'No workspace may import the panel.' };
const NO_MOBILE = { regex: 'drywake-mobile', message: 'Move shared code to drywake-core.' };
const NO_NODE = { regex: '^node:', message: 'This code also runs on Hermes.' };
const NO_REACT = {
  regex: '^@?(react|expo)|^zustand$',
  message: 'This code also runs in Node, without React.',
};
const NO_PLATFORM = {
  regex: '/platform/',
  message: 'Only entry points import adapters. Use the Platform argument.',
};

function restrictImports(fileGlob, ...patterns) {
  return {
    files: [fileGlob],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test/.output', 'drywake-mobile/android']),
  expoConfig,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // fast-check is documented as a default import, and Playwright fixtures require an object pattern.
      'import/no-named-as-default-member': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  restrictImports('drywake-core/**', NO_DEV, NO_API, NO_PANEL, NO_MOBILE, NO_NODE, NO_REACT),
  restrictImports('drywake-api/**', NO_DEV, NO_PANEL, NO_MOBILE),
  restrictImports('drywake-panel/**', NO_DEV, NO_API),
  restrictImports('drywake-mobile/index.tsx', NO_DEV, NO_API, NO_PANEL),
  restrictImports('drywake-mobile/src/**', NO_DEV, NO_API, NO_PANEL, NO_NODE, NO_PLATFORM),
  restrictImports(
    'drywake-mobile/src/{services,stores}/**',
    NO_DEV,
    NO_API,
    NO_PANEL,
    NO_NODE,
    NO_PLATFORM,
    NO_REACT,
  ),
]);
