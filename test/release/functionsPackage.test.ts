import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { PROJECT_ID } from '../../dev/stack/addresses';
import {
  BINARY_DIRECTORY,
  buildFunctionsPackage,
  startFunctionsFramework,
} from '../support/functionsPackage';

const BARE_ENVIRONMENT = { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' };

const manifestSchema = z.object({
  endpoints: z.record(
    z.string(),
    z.object({ secretEnvironmentVariables: z.array(z.object({ key: z.string() })).default([]) }),
  ),
});

const firebasePackage = buildFunctionsPackage('firebase');
afterAll(async () => (await firebasePackage).remove());

/** Loads the package without any configuration, as `firebase deploy` does to list its functions. */
async function discoverFunctions() {
  const { directory } = await firebasePackage;
  const manifestPath = path.join(directory, 'manifest.json');
  await promisify(execFile)(process.execPath, [path.join(BINARY_DIRECTORY, 'firebase-functions')], {
    cwd: directory,
    env: { ...BARE_ENVIRONMENT, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath },
  });
  return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8'))).endpoints;
}

describe('the package for firebase deploy', () => {
  const discovery = discoverFunctions();

  it('binds the secrets to every function', async () => {
    const secretLists = Object.values(await discovery).map(({ secretEnvironmentVariables }) =>
      secretEnvironmentVariables.map(({ key }) => key).join(),
    );
    expect(new Set(secretLists)).toEqual(
      new Set(['MEDIA_SECRET,SMTP_URL,APP_STORE_PRIVATE_KEY,PLAY_SERVICE_ACCOUNT_KEY']),
    );
  });

  it.each(['convertDeck', 'renderRecording'])('leaves %s to the container', async (name) => {
    expect(await discovery).not.toHaveProperty(name);
  });

  it('fails its first request and logs each missing variable', async () => {
    const server = await startFunctionsFramework((await firebasePackage).directory, {
      ...BARE_ENVIRONMENT,
      FUNCTION_TARGET: 'receiveAppStoreNotification',
      PLAY_API_URL: 'http://127.0.0.1:1',
    });
    expect((await fetch(server.url, { method: 'POST' })).status).toBe(500);
    await expect
      .poll(server.getOutput)
      .toMatch(/WEB_URL.*MEDIA_URL.*MEDIA_SECRET.*SMTP_URL.*OEMBED_URL.*PLAY_SERVICE_ACCOUNT_KEY/s);
  });
});
