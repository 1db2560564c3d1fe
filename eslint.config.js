const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const NOT_SHIPPED = ['dev', 'test'];

/** Imports run one way: app → components, services → api, engine. */
const FORBIDDEN_DIRECTORIES = {
  '{index.tsx,app/**}': [],
  '{components,hooks}/**': ['app'],
  'services/**': ['app', 'components'],
  '{api,lib,constants}/**': ['app', 'components', 'services', 'hooks'],
};

const PARENT_IMPORT = { group: ['../*'], message: 'Import from the project root with @/.' };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...Object.entries(FORBIDDEN_DIRECTORIES).map(([files, directories]) => ({
    files: [files],
    ignores: ['**/*.json'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [PARENT_IMPORT, { group: [...directories, ...NOT_SHIPPED].map((name) => `@/${name}/*`) }],
        },
      ],
    },
  })),
  {
    files: ['engine/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!@/engine/|zod/v3$)', message: 'The engine imports only itself and zod.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The engine takes the date as an argument.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
