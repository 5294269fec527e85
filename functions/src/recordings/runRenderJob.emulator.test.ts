import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getAudioSegmentPath, getImageFilePath } from '@cuelight/domain/mediaPaths';
import { deleteDeckOperation, finishDeckUploadOperation } from '@cuelight/domain/operations/decks';
import { requestRenderOperation } from '@cuelight/domain/operations/recordings';
import { endSessionOperation } from '@cuelight/domain/operations/sessions';
import { getRecordingPath } from '@cuelight/domain/recordings';
import { assert, describe, expect, it, onTestFinished } from 'vitest';
import { waitUntil } from '../../../dev/waitUntil';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import { uploadSource, waitForConversion } from '../../../test/support/deckImports';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';
import { identifySlides, readAudio } from '../../../test/support/recordingMedia';
import {
  createRenderedRecording,
  fetchSlideImages,
  getRecording,
  getVideoUrl,
  setRecordingFields,
  startRecordableSession,
  uploadRecording,
  waitForRenderResult,
} from '../../../test/support/recordings';
import { startSession } from '../../../test/support/sessions';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getMediaFileSize } from '../media/mediaClient';
import {
  claimRender,
  completeRender,
  failStalledRenders,
  STALLED_RENDER_TIMEOUT_MS,
} from './renderRequests';
import { runRenderJob } from './runRenderJob';
import { drawTitleCard } from './video/frames';

const TWO_SLIDES = {
  durationMs: 4_000,
  slideTimeline: [
    { index: 0, atMs: 0 },
    { index: 2, atMs: 2_000 },
  ],
};

/** The emulator's trigger reacts to updates only, so this leaves the render to the test. */
async function createUnclaimedRender() {
  const talk = await startRecordableSession();
  const recordingId = await uploadRecording(talk.presenter, talk.session, TWO_SLIDES);
  const reference = getAdminFirestore().doc(getRecordingPath(recordingId));
  const fields = (await reference.get()).data();
  await reference.delete();
  await reference.create({ ...fields, status: 'rendering', renderId: 'first' });
  return { ...talk, recordingId };
}

/** Runs the job in a process group of its own, and kills the group once it has fetched audio. */
async function killRenderMidway(recordingId: string): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-killed-render-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true, maxRetries: 3 }));
  const script = 'require(process.argv[1]).runRenderJob(process.argv[2])';
  const job = spawn(
    process.execPath,
    ['--eval', script, path.join(__dirname, 'runRenderJob.ts'), recordingId],
    { detached: true, stdio: 'inherit', env: { ...process.env, TMPDIR: temporaryDirectory } },
  );
  assert(job.pid);
  await waitUntil(async () => {
    const directoryNames = await readdir(temporaryDirectory);
    const workDirectoryName = directoryNames.find((name) => name.startsWith('cuelight-render-'));
    const workDirectory = workDirectoryName && path.join(temporaryDirectory, workDirectoryName);
    return workDirectory && (await readdir(workDirectory)).includes('segment-0');
  });
  process.kill(-job.pid, 'SIGKILL');
  await once(job, 'exit');
}

describe('rendering', () => {
  it('shows the slides of a deck that was deleted before the audio arrived', async () => {
    const { presenter, deck, session } = await startRecordableSession();
    const slideImages = await fetchSlideImages(deck);
    const { sessionId } = session;
    await presenter.call(endSessionOperation, { sessionId, hasPendingRecording: true });
    await presenter.call(deleteDeckOperation, { deckId: deck.deckId });

    const recording = await createRenderedRecording(presenter, session, TWO_SLIDES);

    expect(await identifySlides(getVideoUrl(recording), slideImages, [1_900, 2_100])).toEqual([
      0, 2,
    ]);
  });

  it('shows the slides of the talk when the deck was replaced before the audio arrived', async () => {
    const { presenter, deck, session } = await startRecordableSession();
    const slideImages = await fetchSlideImages(deck);
    await presenter.call(endSessionOperation, { ...session, hasPendingRecording: true });
    const replacement = await uploadSource(presenter, await createPdfDeck(['New']), deck.deckId);
    await presenter.call(finishDeckUploadOperation, replacement);
    expect(await waitForConversion(deck.deckId)).toMatchObject({ pageCount: 1 });

    const recording = await createRenderedRecording(presenter, session, TWO_SLIDES);

    expect(await identifySlides(getVideoUrl(recording), slideImages, [1_900, 2_100])).toEqual([
      0, 2,
    ]);
  });

  it("releases a deleted deck's images afterwards, and keeps its own for the chapters", async () => {
    const { presenter, deck, session } = await startRecordableSession();
    const recordingId = await uploadRecording(presenter, session, TWO_SLIDES);
    await presenter.call(endSessionOperation, { ...session, hasPendingRecording: false });
    await presenter.call(deleteDeckOperation, { deckId: deck.deckId });

    await presenter.call(requestRenderOperation, { recordingId });

    const { chapters } = await waitForRenderResult(session);
    const hasThumbnail = async ({ imagePath }: { imagePath: string }) =>
      (await getMediaFileSize(getImageFilePath(imagePath, 480))) !== null;
    await expect.poll(() => Promise.all(deck.slides.map(hasThumbnail))).not.toContain(true);
    expect(await Promise.all(chapters.map(hasThumbnail))).toEqual([true, true]);
  });

  it('shows a title card for a session without a deck', async () => {
    const presenter = await createPresenter({ plan: 'pro' });
    const pollSetId = await createPollSet(presenter);
    await createPoll(presenter, pollSetId);
    const session = await startSession(presenter, pollSetId);

    const recording = await createRenderedRecording(presenter, session);

    const cards = await Promise.all(['Another title', recording.title].map(drawTitleCard));
    expect(await identifySlides(getVideoUrl(recording), cards, [500])).toEqual([1]);
  });

  it('fails on a file without audio, and keeps that file', async () => {
    const { presenter, session } = await startRecordableSession();
    const audio = Buffer.from('This is not audio.');

    const { id, status, error } = await createRenderedRecording(presenter, session, { audio });

    expect({ status, error }).toEqual({ status: 'failed', error: 'audioUnreadable' });
    expect(await getMediaFileSize(getAudioSegmentPath(presenter.uid, id, 0))).toBe(audio.length);
  });

  it('gives the whole recording on Retry after its process was killed', async () => {
    const { presenter, session, recordingId } = await createUnclaimedRender();
    await killRenderMidway(recordingId);
    const killedRender = await getRecording(recordingId);

    await failStalledRenders([killedRender], killedRender.updatedAt + STALLED_RENDER_TIMEOUT_MS);
    expect((await getRecording(recordingId)).status).toBe('failed');
    await presenter.call(requestRenderOperation, { recordingId });

    const { durationMs } = await readAudio(getVideoUrl(await waitForRenderResult(session)));
    expect(durationMs).toBeGreaterThan(TWO_SLIDES.durationMs - 100);
  });

  it('fails with Retry when it runs out of time', async () => {
    const { recordingId } = await createUnclaimedRender();

    await runRenderJob(recordingId, AbortSignal.abort());

    expect(await getRecording(recordingId)).toMatchObject({
      status: 'failed',
      error: 'renderFailed',
    });
  });

  it('is not failed while it may still be running', async () => {
    const { recordingId } = await createUnclaimedRender();

    await failStalledRenders([await getRecording(recordingId)], Date.now());

    expect((await getRecording(recordingId)).status).toBe('rendering');
  });

  it('is claimed by one of several deliveries of its event', async () => {
    const { recordingId } = await createUnclaimedRender();

    const claims = await Promise.all([1, 2].map(() => claimRender(recordingId)));

    expect(claims.filter(Boolean)).toHaveLength(1);
  });

  it('ignores the result of a job that a Retry has superseded', async () => {
    const { recordingId } = await createUnclaimedRender();
    const supersededRender = await claimRender(recordingId);
    assert(supersededRender);
    await setRecordingFields(recordingId, { renderId: 'second' });

    await completeRender(supersededRender, { status: 'failed', error: 'renderFailed' });

    expect((await getRecording(recordingId)).status).toBe('rendering');
  });
});
