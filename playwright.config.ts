import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';
import { EMULATOR_RETRY_COUNT } from './test/support/emulatorRetryCount';
import { testStack } from './test/support/testStack';

const RECORDING_SPEC = 'recording.spec.ts';

export default defineConfig({
  projects: [
    // It records for a real minute, so it starts first and the other tests run meanwhile.
    { name: 'e2e-recording', testDir: 'test/e2e', testMatch: RECORDING_SPEC },
    { name: 'e2e', testDir: 'test/e2e', testIgnore: RECORDING_SPEC },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  globalSetup: './test/support/assertStackIsRunning.ts',
  outputDir: `test-results/${testStack.portOffset}`,
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  retries: EMULATOR_RETRY_COUNT,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: testStack.webUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Animation frames are drawn in software. wholeRoom.spec.ts covers the default setting.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Keep the browser on loopback.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${testStack.host}`,
        '--disable-background-networking',
        '--disable-quic',
        // Without a GPU, plain software compositing costs less than an emulated one.
        '--disable-gpu',
        '--disable-software-rasterizer',
        // Fewer processes take less CPU time. This feature list replaces Playwright's, so it
        // repeats the feature that screenshots use.
        '--in-process-gpu',
        '--enable-features=NetworkServiceInProcess2,CDPScreenshotNewSurface',
        // A microphone that produces a tone. The headless shell opens it only with the fake prompt.
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
