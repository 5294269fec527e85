import { getAudioSegmentPath, getRecordingVideoPath } from '@cuelight/domain/mediaPaths';
import { authorizeUploadOperation } from '@cuelight/domain/operations/media';
import {
  requestRenderOperation,
  submitRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import {
  getRecordingPath,
  MAX_AUDIO_BYTES,
  MAX_SEGMENT_COUNT,
  MAX_SLIDE_CHANGE_COUNT,
  type AudioSegment,
} from '@cuelight/domain/recordings';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { createId } from '../../../test/support/clients';
import { createPresenter, setPlan, type Presenter } from '../../../test/support/presenters';
import { createReadyDeck } from '../../../test/support/decks';
import { storeRateLimitRequests } from '../../../test/support/rateLimits';
import {
  getRecording,
  listSessionRecordings,
  startRecordableSession,
  uploadRecording,
} from '../../../test/support/recordings';
import {
  endSession,
  getSession,
  startSession,
  type StartedSession,
} from '../../../test/support/sessions';
import { MAX_RENDERS_PER_HOUR } from './renderRequests';

const FIRST_SLIDE = { index: 0, atMs: 0 };
const SEGMENT: AudioSegment = { byteCount: 100, durationMs: 4_000, slideTimeline: [FIRST_SLIDE] };

async function submitRecording(
  presenter: Presenter,
  { sessionId }: StartedSession,
  { recordingId = createId(), recordedAtMs = Date.now(), segments = [SEGMENT] } = {},
) {
  await presenter.call(submitRecordingOperation, {
    recordingId,
    sessionId,
    recordedAtMs,
    segments,
  });
  return recordingId;
}

describe('submitRecording', () => {
  it('accepts a recording after both the session and the plan have ended', async () => {
    const { presenter, deck, session } = await startRecordableSession();
    await endSession(presenter, session);
    await setPlan(presenter, 'free');

    const recordingId = await submitRecording(presenter, session);

    expect(await getRecording(recordingId)).toMatchObject({
      status: 'uploading',
      title: deck.title,
      revisionId: deck.revisionId,
      shareSlug: null,
    });
  });

  it('creates one recording when the request is sent twice at once', async () => {
    const { presenter, session } = await startRecordableSession();
    const options = { recordingId: createId() };

    await Promise.all([1, 2].map(() => submitRecording(presenter, session, options)));

    expect(await listSessionRecordings(session)).toHaveLength(1);
  });

  it("dates a recording by its session when the phone's clock is wrong", async () => {
    const { presenter, session } = await startRecordableSession();

    const recordingId = await submitRecording(presenter, session, { recordedAtMs: 0 });

    const { startedAt } = await getSession(session);
    expect((await getRecording(recordingId)).recordedAt).toBe(startedAt);
  });

  it('refuses a session on the Free plan', async () => {
    const presenter = await createPresenter();
    const session = await startSession(presenter, (await createReadyDeck(presenter)).deckId);

    await expect(submitRecording(presenter, session)).rejects.toMatchObject({
      code: 'proPlanRequired',
    });
  });

  it("refuses another presenter's session", async () => {
    const { session } = await startRecordableSession();
    const otherPresenter = await createPresenter({ plan: 'pro' });

    await expect(submitRecording(otherPresenter, session)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it.each<[string, AudioSegment[]]>([
    ['no segment', []],
    ['too many segments', Array(MAX_SEGMENT_COUNT + 1).fill(SEGMENT)],
    ['too many bytes', [SEGMENT, { ...SEGMENT, byteCount: MAX_AUDIO_BYTES }]],
    [
      'too many slide changes',
      [{ ...SEGMENT, slideTimeline: Array(MAX_SLIDE_CHANGE_COUNT + 2).fill(FIRST_SLIDE) }],
    ],
  ])('refuses a recording with %s', async (_, segments) => {
    const presenter = await createPresenter({ plan: 'pro' });
    const session = { sessionId: createId(), code: '' };

    await expect(submitRecording(presenter, session, { segments })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('a submitted recording', () => {
  async function createSubmittedRecording() {
    const { presenter, session } = await startRecordableSession({ pageCount: 1 });
    return { presenter, recordingId: await submitRecording(presenter, session) };
  }

  it('takes the upload of a segment at its submitted size only', async () => {
    const { presenter, recordingId } = await createSubmittedRecording();
    const path = getAudioSegmentPath(presenter.uid, recordingId, 0);

    const authorizeUpload = (size: number) =>
      presenter.call(authorizeUploadOperation, { path, size });

    await expect(authorizeUpload(100)).resolves.toEqual({ token: expect.any(String) });
    await expect(authorizeUpload(101)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('takes no upload of its video', async () => {
    const { presenter, recordingId } = await createSubmittedRecording();
    const path = getRecordingVideoPath(presenter.uid, recordingId);

    await expect(
      presenter.call(authorizeUploadOperation, { path, size: 100 }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('is not rendered before all of its audio has arrived', async () => {
    const { presenter, recordingId } = await createSubmittedRecording();

    await expect(presenter.call(requestRenderOperation, { recordingId })).rejects.toMatchObject({
      code: 'uploadIncomplete',
    });
  });

  it('is not rendered past the hourly limit', async () => {
    const { presenter, session } = await startRecordableSession({ pageCount: 1 });
    const recordingId = await uploadRecording(presenter, session, { audio: Buffer.from('audio') });
    await storeRateLimitRequests(`requestRender:${presenter.uid}`, MAX_RENDERS_PER_HOUR);

    await expect(presenter.call(requestRenderOperation, { recordingId })).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect((await getRecording(recordingId)).status).toBe('uploading');
  });

  it('cannot have its status written by its owner', async () => {
    const { presenter, recordingId } = await createSubmittedRecording();
    const reference = doc(presenter.firestore, getRecordingPath(recordingId));

    await expect(updateDoc(reference, { status: 'ready' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('cannot be read by another presenter', async () => {
    const { recordingId } = await createSubmittedRecording();
    const { firestore } = await createPresenter();

    await expect(getDoc(doc(firestore, getRecordingPath(recordingId)))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
