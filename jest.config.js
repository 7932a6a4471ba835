const esModulePackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@open-draft',
  '@dr.pogodin',
  '@notifee',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs',
  'rettime',
  'until-async',
  'uuid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'web', 'dev', 'test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-gesture-handler/jest-setup/disableRootViewCheck.js',
    '@shopify/flash-list/jestSetup',
    './test/mocks.js',
  ],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join('|')})/)`,
  ],
  clearMocks: true,
  testTimeout: 60_000,
};
