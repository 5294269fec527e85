import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['**/*.emulator.test.ts', 'test/rules/**/*.test.ts'];
// These replace modules with vi.mock(), so each file needs a module registry of its own.
const NATIVE_ADAPTER_TESTS = ['src/native/**/*.test.ts'];
const IGNORED_DIRECTORIES = ['**/node_modules/**', 'local/**', 'android/**', 'ios/**'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A worker imports the SDKs once, so a test must undo what it stubs.
    isolate: false,
    silent: 'passed-only',
    expect: { poll: { timeout: 30_000, interval: 100 } },
    // Lets child processes, such as the one that converts a deck, run from TypeScript source.
    env: { NODE_OPTIONS: '--import tsx' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...IGNORED_DIRECTORIES, ...EMULATOR_TESTS, ...NATIVE_ADAPTER_TESTS],
        },
      },
      {
        extends: true,
        test: { name: 'unit-native', include: NATIVE_ADAPTER_TESTS, isolate: true },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: EMULATOR_TESTS,
          exclude: IGNORED_DIRECTORIES,
          globalSetup: 'test/support/assertStackIsRunning.ts',
          setupFiles: 'test/support/setUpVitest.ts',
        },
      },
    ],
  },
});
