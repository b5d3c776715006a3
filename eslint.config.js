const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_SOURCE = 'apps/mobile/src';

// Top to bottom. A directory may import only from the rows below its own.
const APP_LAYERS = [
  ['App.js'],
  ['navigation'],
  ['features/operator/dashboard'],
  ['features/operator/customers', 'features/operator/reports', 'features/operator/queue'],
  ['features/operator/setup', 'features/operator/marketing', 'features/operator/inbox'],
  ['features/operator/schedule', 'features/operator/payments'],
  ['features/operator/checkout'],
  ['features/operator/loyalty'],
  ['features/operator/workplace'],
  ['features/discovery', 'features/profile'],
  ['features/store'],
  ['features/booking', 'features/wallet', 'features/chat'],
  ['features/loyalty', 'features/reviews', 'features/notifications'],
  ['features/auth', 'adapters/device'],
  ['components', 'realtime'],
  ['api'],
  ['state'],
  ['lib', 'theme'],
];

const layerZones = APP_LAYERS.flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `${APP_SOURCE}/${directory}`,
    // Only an entry point may import the device's adapters.
    from: [...new Set([...APP_LAYERS.slice(0, index + 1).flat(), 'adapters/device'])]
      .filter((other) => other !== directory)
      .map((other) => `${APP_SOURCE}/${other}`),
  })),
);

// An import by package name resolves to the workspace's link in node_modules.
const listWorkspacePaths = (directory) => [
  directory,
  `node_modules/@tamnat/${path.basename(directory)}`,
];

const workspaceZones = [
  { target: 'apps', from: ['dev', 'e2e'].flatMap(listWorkspacePaths) },
  { target: 'apps/mobile', from: listWorkspacePaths('apps/mini-app') },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'apps/server/', `${APP_SOURCE}/api/schema.d.ts`] },
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      'no-shadow': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['apps/*/src/**'],
    ignores: [`${APP_SOURCE}/components/ui/Text.js`],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...['react-native', 'react-native-paper'].map((name) => ({
          name,
          importNames: ['Text'],
          message: 'Use Text from components/ui, whose line height fits Thai marks.',
        })),
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.test.js', '**/jest/**', '**/scripts/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'import/no-restricted-paths': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
];
