import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'app/src/testing/**', '*.config.ts'];

// The compiler and dependency-cruiser check imports, many times faster than these rules do.
const IMPORT_RULES_OFF = Object.fromEntries(
  expo
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((rule) => rule.startsWith('import/'))
    .map((rule) => [rule, 'off']),
);

const NOT_ON_PHONES = [
  'BroadcastChannel',
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  { files: ['app/**'], extends: [expo], rules: IMPORT_RULES_OFF },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty-pattern': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  { files: ['app/src/i18n/**'], rules: { 'max-lines': 'off' } },
  {
    // The typed client is inferred from a route factory's result, which therefore has no annotation.
    files: ['server/src/features/**/*routes.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['core/src/**/*.ts', 'server/src/{features,flows}/**/*.ts'],
    ignores: [...TESTS, 'server/src/features/scans/recognizer/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
        ].map((selector) => ({ selector, message: 'Take the time from the injected clock.' })),
      ],
    },
  },
  {
    // Node and Chromium run the tests, so only a phone would fail on these.
    files: ['app/src/**/*.{ts,tsx}', 'core/src/**/*.ts'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', 'core/src/zones/areas.ts'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_PHONES],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['app/src/features/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Only ui names a colour.',
        },
      ],
    },
  },
);
