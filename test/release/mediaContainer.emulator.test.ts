import { getUserPath } from '@cuelight/domain/firestorePaths';
import { getAudioSegmentPath } from '@cuelight/domain/mediaPaths';
import { getRecordingPath } from '@cuelight/domain/recordings';
import { Timestamp } from 'firebase-admin/firestore';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getJobCollection } from '../../functions/src/decks/conversionJobs';
import { finishDeckUpload } from '../../functions/src/decks/importDeck';
import { putMediaFile } from '../../functions/src/media/mediaClient';
import { requestRender } from '../../functions/src/recordings/renderRequests';
import { submitRecording } from '../../functions/src/recordings/submitRecording';
import { startSession } from '../../functions/src/sessions/startSession';
import { createId } from '../support/clients';
import { createPdfDeck } from '../support/conversionFixtures';
import { getCaller, uploadSource } from '../support/deckImports';
import { getDeck } from '../support/decks';
import { encodeDocumentEvent } from '../support/encodeDocumentEvent';
import { buildFunctionsPackage, startFunctionsFramework } from '../support/functionsPackage';
import { createEmailAddress, type Account } from '../support/presenters';
import { createAudio, getRecording } from '../support/recordings';
import { testStack } from '../support/testStack';

// The emulator fires no trigger in another project, so only the bundle can do the work.
const PROJECT_ID = 'demo-media-container';
vi.stubEnv('GCLOUD_PROJECT', PROJECT_ID);

const mediaPackage = buildFunctionsPackage('media');
afterAll(async () => (await mediaPackage).remove());

async function startContainer(target: string, environment = process.env) {
  return startFunctionsFramework((await mediaPackage).directory, {
    ...environment,
    FUNCTION_TARGET: target,
    FUNCTION_SIGNATURE_TYPE: 'cloudevent',
  });
}

/** Posts the document's current state as a CloudEvent in binary mode, as Eventarc does. */
async function deliverEvent(target: string, type: 'created' | 'updated', documentPath: string) {
  const container = await startContainer(target);
  const databasePath = `projects/${PROJECT_ID}/databases/(default)`;
  const documentResponse = await fetch(
    `${testStack.firestoreUrl}/v1/${databasePath}/documents/${documentPath}`,
    { headers: { Authorization: 'Bearer owner' } },
  );
  const response = await fetch(container.url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/protobuf',
      'ce-specversion': '1.0',
      'ce-id': createId(),
      'ce-time': new Date().toISOString(),
      'ce-type': `google.cloud.firestore.document.v1.${type}`,
      'ce-source': `//firestore.googleapis.com/${databasePath}`,
      'ce-subject': `documents/${documentPath}`,
      'ce-project': PROJECT_ID,
      'ce-database': '(default)',
      'ce-namespace': '(default)',
      'ce-document': documentPath,
    },
    body: encodeDocumentEvent(await documentResponse.text()),
  });
  expect(response.status, container.getOutput()).toBe(204);
}

async function createProfile(): Promise<Account> {
  const account = { uid: createId(), email: createEmailAddress(), password: '' };
  await getAdminFirestore().doc(getUserPath(account.uid)).create({
    email: account.email,
    displayName: '',
    plan: 'pro',
    planExpiresAt: null,
    createdAt: Timestamp.now(),
  });
  return account;
}

async function convertDeck(account: Account): Promise<string> {
  const upload = await uploadSource(account, await createPdfDeck(['First', 'Second']));
  await finishDeckUpload.run(upload, getCaller(account));
  const jobs = await getJobCollection().where('deckId', '==', upload.deckId).get();
  await deliverEvent('convertDeck', 'created', jobs.docs[0].ref.path);
  return upload.deckId;
}

describe('the media bundle under the Functions Framework', () => {
  it('converts a deck and renders a recording of it', async () => {
    const account = await createProfile();
    const caller = getCaller(account);
    const deckId = await convertDeck(account);
    expect(await getDeck(deckId)).toMatchObject({ status: 'ready', pageCount: 2 });

    const { sessionId } = await startSession.run({ pollSetId: deckId }, caller);
    const recordingId = createId();
    const audio = await createAudio(1_000);
    const slideTimeline = [{ index: 0, atMs: 0 }];
    const segments = [{ byteCount: audio.length, durationMs: 1_000, slideTimeline }];
    await submitRecording.run(
      { recordingId, sessionId, segments, recordedAtMs: Date.now() },
      caller,
    );
    await putMediaFile(getAudioSegmentPath(account.uid, recordingId, 0), audio);
    await requestRender.run({ recordingId }, caller);
    await deliverEvent('renderRecording', 'updated', getRecordingPath(recordingId));

    expect((await getRecording(recordingId)).status).toBe('ready');
  });

  it('refuses to start and names each missing variable', async () => {
    const environment = { ...process.env, MEDIA_URL: undefined, MEDIA_SECRET: undefined };
    await expect(startContainer('convertDeck', environment)).rejects.toThrow(
      /variables: MEDIA_URL\n.*variables: MEDIA_SECRET/,
    );
  });
});
