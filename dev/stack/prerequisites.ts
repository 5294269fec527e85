import { spawnSync } from 'node:child_process';
import which from 'which';

const MIN_FIREBASE_CLI_VERSION = '14.27.0';

// In order of preference. The headless shell has no browser UI to start for each context.
const CHROMIUM_PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findProgram(...names: string[]): string | undefined {
  return names.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` on PATH even with no runtime installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is missing: the Firestore emulator needs `java` on PATH.');
  }
  if (!findProgram('firebase')) {
    throw new Error(
      `The Firebase CLI is missing: put \`firebase\` ${MIN_FIREBASE_CLI_VERSION} or later on PATH (npm install --global firebase-tools).`,
    );
  }
}

/** One line for each optional program that is not on PATH, with what does not work without it. */
export function listMissingOptionalPrograms(): string[] {
  return [
    { name: 'soffice', warning: 'LibreOffice is missing: PPTX and KEY files will not convert.' },
    { name: 'ffmpeg', warning: 'ffmpeg is missing: recordings will not be rendered to video.' },
  ]
    .filter(({ name }) => !findProgram(name))
    .map(({ warning }) => warning);
}

export function findChromium(): string {
  const chromiumPath = process.env.CHROMIUM_PATH ?? findProgram(...CHROMIUM_PROGRAMS);
  if (!chromiumPath) {
    throw new Error('Chromium is missing: put `chromium` on PATH, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
