const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const RELEASE_FILES = ['App.js', 'index.js', 'src/**'];
const TEST_FILES = ['test/**', '**/*.test.js'];
const BROWSER_GLOBALS = [
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

module.exports = defineConfig([
  globalIgnores(['artifacts', 'server', '**/.expo', '**/dist', 'src/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'max-params': ['error', 3],
      'max-lines-per-function': ['error', { max: 110 }],
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: '.', from: ['dev', 'e2e', 'test', 'server/dev', 'server/test'] }] },
      ],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Pass a stand-in from dev/ instead of branching on the web platform.',
        },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      'metro.shared.js',
      'dev/*.config.js',
      'dev/kakao/**',
      'dev/scripts/**',
      'e2e/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // A Playwright fixture that depends on no other must still destructure its first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
