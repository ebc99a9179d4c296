const { transform } = require('jest-expo/ios/jest-preset');

/** Packages that publish ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@exodus',
  'lucide-react-native',
  'kysely',
  'uuid',
  'entities',
  'fast-check',
  'pure-rand',
  'react-error-boundary',
  '@hookform',
];

module.exports = {
  preset: 'jest-expo/ios',
  testEnvironment: '<rootDir>/test/setup/environment.mjs',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/setup/hermesGlobals.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/renderingLibraries.ts'],
  testTimeout: 120_000,
  // On a busy machine a worker needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
};
