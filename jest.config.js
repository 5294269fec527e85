// Packages that publish only ES modules, JSX or Flow, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'nanoid',
  'p-retry',
  'is-network-error',
];

// Firebase needs no transform, except for the few ES modules that it resolves to.
const ES_MODULE_PATTERN = '.*\\.(mjs|esm\\.js)$|firebase/.*/esm/';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: '<rootDir>/test/support/jest/resolver.js',
  transform: {
    // Only Babel compiles React Native's Flow sources and hoists jest.mock() calls.
    '(node_modules/@?react-native/.+\\.js|\\.test\\.tsx|/setUpJest\\.ts)$': 'babel-jest',
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/jest/esbuildTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/|${ES_MODULE_PATTERN})`,
  ],
  globalSetup: '<rootDir>/test/support/assertStackIsRunning.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpJest.ts'],
  testEnvironment: '<rootDir>/test/support/jest/environment.js',
  // Reading a global through Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
