import { defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['**/*.emulator.test.ts', 'test/rules/**/*.test.ts'];
const IGNORED_DIRECTORIES = ['**/node_modules/**', 'local/**', 'android/**', 'ios/**'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    silent: 'passed-only',
    expect: { poll: { timeout: 30_000 } },
    // Lets child processes, such as the one that converts a deck, run from TypeScript source.
    env: { NODE_OPTIONS: '--import tsx' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...IGNORED_DIRECTORIES, ...EMULATOR_TESTS],
        },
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
