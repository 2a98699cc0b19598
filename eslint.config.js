const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const react = ['react', 'react-*', 'expo*'];
const io = ['node:*', 'axios', 'fastify', 'kysely'];
const otherWorkspaces = ['**/apps/**', '**/packages/**', '@hlm/*/**', '@hlm/api', '@hlm/mobile'];

/** Imports point one way: screens -> stores -> api-client -> shared, and api -> shared. */
const forbidImports = (files, group, message) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group: [...otherWorkspaces, ...group], message }] },
    ],
  },
});

/** The game engine's five steps, and then what reads their result. */
const gameFolders = [
  'standing',
  'clock',
  'bench',
  'corrections',
  'totals',
  'advice',
  'review',
  'text',
  'actions',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'data']),
  expo,
  { files: ['**/*.ts', '**/*.tsx'], extends: [typescript.configs.strict] },
  // The type checker resolves every import, far faster than these rules.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/test/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  // Playwright's fixtures call `use`, which is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbidImports(
    ['packages/shared/src/**'],
    [...react, ...io, '@hlm/*'],
    'shared is pure: no I/O, no React, no other workspace.',
  ),
  gameFolders.map((folder, index) =>
    forbidImports(
      [`packages/shared/src/game/${folder}/**`],
      [...react, ...io, '@hlm/*', ...gameFolders.slice(index + 1).map((later) => `../${later}/*`)],
      `The engine is pure, and imports point one way: ${gameFolders.join(' <- ')}.`,
    ),
  ),
  forbidImports(
    ['packages/api-client/src/**'],
    [...react, 'node:*'],
    'api-client depends on shared alone, and runs without React.',
  ),
  forbidImports(
    ['apps/api/src/**'],
    [...react, '@hlm/api-client'],
    'The server depends on shared alone.',
  ),
  forbidImports(
    ['apps/api/src/services/**', 'apps/api/src/db/**'],
    [...react, '@hlm/api-client', '**/routes/**'],
    'Routes call services, and services call the database.',
  ),
  forbidImports(
    ['apps/mobile/{screens,components,navigation,hooks}/**'],
    ['@hlm/api-client', 'axios'],
    'Screens reach the server through a store.',
  ),
  forbidImports(
    ['apps/mobile/{stores,platform}/**'],
    ['**/screens/**', '**/components/**', '**/navigation/**', '**/hooks/**'],
    'Stores know nothing of screens.',
  ),
  {
    files: ['apps/mobile/{screens,components}/**'],
    ignores: ['apps/mobile/components/kit/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['FlatList', 'Modal', 'Pressable', 'ScrollView', 'Share'],
          message: 'Use List, Sheet, Touchable, Scroller or share, which mend faults on a phone.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/*/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
      ],
    },
  },
]);
