import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getPorts, PROJECT_ID } from '../../dev/stack/addresses';
import { VITE_PATH } from '../../dev/stack/builds';
import { PROJECT_DIRECTORY } from '../../dev/stack/localStack';

const FINGERPRINT = Array(32).fill('AB').join(':');
const SECRET = 'a-secret-in-the-build-environment';

const VARIABLES = {
  CUELIGHT_FIREBASE_API_KEY: 'api-key',
  CUELIGHT_FIREBASE_PROJECT_ID: 'project-id',
  CUELIGHT_FIREBASE_APP_ID: 'app-id',
  CUELIGHT_MEDIA_ORIGIN: 'https://media.example',
  CUELIGHT_OPERATOR_NAME: 'Example Ltd',
  CUELIGHT_OPERATOR_EMAIL: 'privacy@example.com',
  CUELIGHT_APPLE_TEAM_ID: 'ABCDE12345',
  CUELIGHT_ANDROID_FINGERPRINTS: FINGERPRINT,
  MEDIA_SECRET: SECRET,
};

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-web-'));
  await promisify(execFile)(
    VITE_PATH,
    ['build', '--config', 'web/vite.config.ts', '--outDir', outputDirectory],
    { cwd: PROJECT_DIRECTORY, env: { PATH: process.env.PATH, ...VARIABLES } },
  );
});
afterAll(() => rm(outputDirectory, { recursive: true }));

const readOutput = (fileName: string) => readFile(path.join(outputDirectory, fileName), 'utf8');

describe('the production web build', () => {
  it('associates only the sign-in link with the iOS app', async () => {
    const { applinks } = JSON.parse(await readOutput('.well-known/apple-app-site-association'));
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.cuelight.presenter'], components: [{ '/': '/sign-in' }] },
    ]);
  });

  it('associates the Android app and its signing key', async () => {
    expect(JSON.parse(await readOutput('.well-known/assetlinks.json'))).toMatchObject([
      {
        target: { package_name: 'app.cuelight.presenter', sha256_cert_fingerprints: [FINGERPRINT] },
      },
    ]);
  });

  it('contains no secret and no emulator address', async () => {
    const fileNames = await readdir(outputDirectory, { recursive: true });
    const texts = await Promise.all(
      fileNames.filter((fileName) => /\.(js|html)$/.test(fileName)).map(readOutput),
    );
    const forbiddenTexts = [SECRET, PROJECT_ID, `:${getPorts(0).firestore}`, '//127.0.0.1'];
    expect(texts.join()).toContain(VARIABLES.CUELIGHT_MEDIA_ORIGIN);
    expect(forbiddenTexts.filter((text) => texts.join().includes(text))).toEqual([]);
  });
});
