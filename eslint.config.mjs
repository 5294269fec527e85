import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictDirectories(directoryNames, message) {
  return { regex: `^(\\.\\.?/)+(src/)?(${directoryNames.join('|')})(/|$)`, message };
}

const NO_DEV_CODE = restrictDirectories(['dev', 'test'], 'Only dev/ and tests import these.');
const NO_NATIVE_ADAPTERS = {
  regex: '^(\\.\\.?/)+(src/)?native/',
  message: 'Only entry points import native adapters. Use useDependencies().',
};
const NO_SCREENS = restrictDirectories(['screens'], 'Only navigation imports screens.');
const NO_UI_LAYERS = restrictDirectories(
  ['screens', 'components', 'contexts', 'hooks', 'navigation', 'store'],
  'Imports run one way: screens, hooks, services, domain.',
);
const NO_REACT = {
  regex: '^(react$|react[-/]|@react-nat|@react-nav|@tanstack/react)',
  message: 'The web pages reuse this code, so it imports neither React nor React Native.',
};
const NO_INPUT_OR_OUTPUT = {
  regex: '^(node:|firebase|(\\.\\./)+(src|functions|media-server|web)/)',
  message: 'domain/ does no I/O and depends on no other part of the project.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes lacks it, although Node and Chromium have it.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'local', '**/dist', 'coverage', 'test-results']),
  reactNativeConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.strict] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // `void promise` marks a promise whose failure is handled elsewhere.
      'no-void': 'off',
      // File formats and colour values need them.
      'no-bitwise': 'off',
      // React Navigation takes its icons and headers as render props.
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Immer reducers remove a key with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  // The rule reports React's own idiom, `const Row = memo(function Row() {…})`.
  { files: ['**/*.tsx'], rules: { '@typescript-eslint/no-shadow': 'off' } },
  {
    // These rules assume React Native and Jest, but this code uses Preact and Playwright.
    files: ['web/**', 'test/e2e/**', 'test/screenshots/**', 'test/support/browser/**'],
    rules: { 'react-native/no-inline-styles': 'off', 'jest/valid-expect': 'off' },
  },

  restrictImports(['index.js', 'functions/**', 'media-server/**', 'web/**'], [NO_DEV_CODE]),
  restrictImports(['App.tsx', 'src/**'], [NO_DEV_CODE, NO_NATIVE_ADAPTERS]),
  restrictImports(
    ['src/{components,contexts,hooks,store,utils}/**'],
    [NO_DEV_CODE, NO_NATIVE_ADAPTERS, NO_SCREENS],
  ),
  restrictImports(['src/services/**'], [NO_DEV_CODE, NO_NATIVE_ADAPTERS, NO_UI_LAYERS, NO_REACT]),
  restrictImports(['domain/**'], [NO_DEV_CODE, NO_REACT, NO_INPUT_OR_OUTPUT]),

  {
    files: ['index.js', 'App.tsx', 'src/**', 'domain/**', 'dev/phone/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
    },
  },
);
