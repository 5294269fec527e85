import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getAudioSegmentPath,
  getMediaFileUrl,
  getRecordingVideoPath,
  getSlideImageUrl,
} from '@cuelight/domain/mediaPaths';
import {
  requestRenderOperation,
  shareRecordingOperation,
  submitRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import {
  getRecordingPath,
  recordingSchema,
  type Recording,
  type SlideChange,
} from '@cuelight/domain/recordings';
import { waitUntil } from '../../dev/waitUntil';
import { getDocument, queryDocuments } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { putMediaFile } from '../../functions/src/media/mediaClient';
import { createDownloadToken } from '../../functions/src/media/mediaTokens';
import { getRecordingCollection } from '../../functions/src/recordings/recordingDocuments';
import { createId } from './clients';
import { createReadyDeck, type ReadyDeck } from './decks';
import { createPresenter, type Presenter } from './presenters';
import { writeAudioFile } from './recordingMedia';
import { startSession, type StartedSession } from './sessions';
import { testStack } from './testStack';

interface RecordingOptions {
  durationMs?: number;
  slideTimeline?: SlideChange[];
  /** Replaces the generated audio. */
  audio?: Buffer;
}

/** A Pro presenter with a deck and a live session of it. */
export async function startRecordableSession(deckOptions?: Parameters<typeof createReadyDeck>[1]) {
  const presenter = await createPresenter({ plan: 'pro' });
  const deck = await createReadyDeck(presenter, deckOptions);
  const session = await startSession(presenter, deck.deckId);
  return { presenter, deck, session };
}

export async function createAudio(durationMs: number): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuelight-audio-'));
  try {
    await writeAudioFile(path.join(directory, 'audio'), { durationMs, beepTimesMs: [200] });
    return await readFile(path.join(directory, 'audio'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Submits one segment and stores its audio. The recording stays `uploading`. Returns its id. */
export async function uploadRecording(
  presenter: Presenter,
  { sessionId }: StartedSession,
  { durationMs = 2_000, slideTimeline = [{ index: 0, atMs: 0 }], audio }: RecordingOptions = {},
): Promise<string> {
  const recordingId = createId();
  const content = audio ?? (await createAudio(durationMs));
  const segments = [{ byteCount: content.length, durationMs, slideTimeline }];
  await presenter.call(submitRecordingOperation, {
    recordingId,
    sessionId,
    recordedAtMs: Date.now(),
    segments,
  });
  await putMediaFile(getAudioSegmentPath(presenter.uid, recordingId, 0), content);
  return recordingId;
}

export function getRecording(recordingId: string): Promise<Recording> {
  return getDocument(recordingSchema, getRecordingPath(recordingId));
}

/** Writes fields as only the server may, to put a recording into a state directly. */
export async function setRecordingFields(recordingId: string, fields: Partial<Recording>) {
  await getAdminFirestore().doc(getRecordingPath(recordingId)).update(fields);
}

export function listSessionRecordings({ sessionId }: StartedSession): Promise<Recording[]> {
  const query = getRecordingCollection().where('sessionId', '==', sessionId);
  return queryDocuments(recordingSchema, query);
}

/** Resolves once the session has a recording that is `ready` or `failed`. */
export function waitForRenderResult(session: StartedSession): Promise<Recording> {
  return waitUntil(
    async () =>
      (await listSessionRecordings(session)).find(
        ({ status }) => status === 'ready' || status === 'failed',
      ),
    { description: `a render for session ${session.sessionId}`, timeoutMs: 120_000 },
  );
}

/** Uploads and renders the session's only recording through the real function and ffmpeg. */
export async function createRenderedRecording(
  presenter: Presenter,
  session: StartedSession,
  options?: RecordingOptions,
): Promise<Recording> {
  const recordingId = await uploadRecording(presenter, session, options);
  await presenter.call(requestRenderOperation, { recordingId });
  return waitForRenderResult(session);
}

/**
 * Stores a `ready` recording without running ffmpeg, for tests that do not decode it. It has a
 * chapter of one minute for each slide. Returns its id.
 */
export async function createReadyRecording(
  presenter: Presenter,
  session: StartedSession,
  { slides }: ReadyDeck,
): Promise<string> {
  const content = Buffer.from('media');
  const durationMs = slides.length * 60_000;
  const recordingId = await uploadRecording(presenter, session, { audio: content, durationMs });
  const videoPath = getRecordingVideoPath(presenter.uid, recordingId);
  await putMediaFile(videoPath, content);
  await setRecordingFields(recordingId, {
    status: 'ready',
    videoPath,
    posterImagePath: slides[0].imagePath,
    chapters: slides.map(({ index, imagePath }) => ({
      slideIndex: index,
      atMs: index * 60_000,
      title: `Topic ${index + 1}`,
      imagePath,
    })),
  });
  return recordingId;
}

/** Returns the share slug. */
export async function shareRecording(presenter: Presenter, recordingId: string): Promise<string> {
  return (await presenter.call(shareRecordingOperation, { recordingId })).shareSlug;
}

export function getVideoUrl({ id, videoPath }: Recording): string {
  if (videoPath === null) throw new Error(`Recording ${id} has no videoPath`);
  return getMediaFileUrl(testStack.mediaUrl, videoPath, createDownloadToken(videoPath));
}

export function fetchSlideImages({ slides }: ReadyDeck): Promise<Buffer[]> {
  return Promise.all(
    slides.map(async ({ imagePath }) => {
      const response = await fetch(getSlideImageUrl(testStack.mediaUrl, imagePath, 480));
      return Buffer.from(await response.arrayBuffer());
    }),
  );
}
