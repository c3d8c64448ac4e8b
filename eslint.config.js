import { fileURLToPath } from 'node:url';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

// Each of the app's folders imports only from those before it.
const APP_LAYERS = [
  'config',
  'utils',
  'ui',
  'stores',
  'sync',
  'services',
  'hooks',
  'ads',
  'notifications',
  'components',
  'editor',
  'screens',
  'navigation',
];

const layerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(index + 1),
  message: 'See APP_LAYERS in eslint.config.js.',
}));

const NOT_IN_HERMES = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'throwIfAborted',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
].map((property) => ({ property, message: 'The phone’s JavaScript engine lacks it.' }));

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', 'mobile/ios', 'mobile/android', 'data']),
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '{server,scripts,bench,e2e}/**',
      'core/test/**',
      'mobile/test/**',
      '*.js',
      'mobile/*.config.{js,cjs}',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{core,mobile}/src/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: fileURLToPath(new URL('mobile/src', import.meta.url)), zones: layerZones },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    ['node:*', 'react*', '@shared-team-task/*', '**/server/**', '**/mobile/**'],
    'core is pure: no I/O, no React, and neither of the other packages.',
  ),
  forbidImports(
    ['server/src/**'],
    ['@shared-team-task/mobile*', '**/mobile/**'],
    'The server never imports the app.',
  ),
  forbidImports(
    ['mobile/src/**', 'mobile/App.js'],
    ['@shared-team-task/server*', '**/server/**'],
    'The app never imports the server.',
  ),
]);
