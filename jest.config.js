// Packages that publish only ES modules, JSX or Flow, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@firebase',
  'firebase',
  '@reduxjs',
  'immer',
  'react-redux',
  'nanoid',
  'p-retry',
  'is-network-error',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: '<rootDir>/test/support/jest/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  globalSetup: '<rootDir>/test/support/assertStackIsRunning.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpJest.ts'],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
