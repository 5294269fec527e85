import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import {
  getDeckPath,
  getPollsPath,
  getSlidesPath,
  getUserPath,
} from '@cuelight/domain/firestorePaths';
import { SLIDE_IMAGE_WIDTHS, getSlideImageUrl } from '@cuelight/domain/mediaPaths';
import { pollSchema } from '@cuelight/domain/polls';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MEDIA_SECRET } from '../../../dev/stack/environment';
import { waitUntil } from '../../../dev/waitUntil';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import {
  createClaimedJob,
  getCaller,
  getSlides,
  hasDocument,
  listDeckFiles,
  uploadSource,
  waitForConversion,
} from '../../../test/support/deckImports';
import { createReadyDeck, getDeck } from '../../../test/support/decks';
import {
  FULL_DISK_ENVIRONMENT,
  createTemporaryDirectory,
  getLoopbackUrl,
  startTestMediaServer,
} from '../../../test/support/mediaServer';
import { createPoll } from '../../../test/support/polls';
import { createAccount, createPresenter, type Account } from '../../../test/support/presenters';
import { testStack } from '../../../test/support/testStack';
import { getDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { failJob, getJobCollection, type ConversionJob } from './conversionJobs';
import { cancelDeckImport } from './deleteDeck';
import { retryDeckConversion } from './importDeck';
import { runClaimedJob, runConversionJob } from './runConversionJob';
import { failExpiredJobs } from './sweeps';

const LONG_PAGE_COUNT = 24;

afterEach(() => {
  vi.unstubAllEnvs();
});

async function createPdfJob(account: Account, pageCount: number, deckId?: string) {
  const titles = Array.from({ length: pageCount }, (_, index) => `Slide ${index}`);
  return createClaimedJob(await uploadSource(account, await createPdfDeck(titles), deckId));
}

function waitForFirstSlide({ deckId }: ConversionJob) {
  return waitUntil(async () => (await getDeck(deckId)).pendingRevision?.convertedPageCount, {
    intervalMs: 10,
  });
}

it('publishes each slide in three widths and makes the first one the cover', async () => {
  const job = await createPdfJob(await createAccount(), 2);

  await runClaimedJob(job);

  const [{ imagePath }] = await getSlides(job);
  expect(await getDeck(job.deckId)).toMatchObject({
    status: 'ready',
    sourceType: 'pdf',
    pageCount: 2,
    revisionId: job.revisionId,
    pendingRevision: null,
    coverImagePath: imagePath,
  });
  for (const width of SLIDE_IMAGE_WIDTHS) {
    const response = await fetch(getSlideImageUrl(testStack.mediaUrl, imagePath, width));
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width });
  }
});

it('fails the deck with the reason for a corrupt file', async () => {
  const upload = await uploadSource(await createAccount(), Buffer.from('not a deck'));

  await runClaimedJob(await createClaimedJob(upload));

  expect(await getDeck(upload.deckId)).toMatchObject({ status: 'failed', error: 'corrupt' });
});

describe('replacing a file', () => {
  it('keeps polls and videos, and moves those past the new end to the last slide', async () => {
    const presenter = await createPresenter();
    const { deckId, revisionId } = await createReadyDeck(presenter, { pageCount: 4 });
    const video = { url: 'https://vimeo.com/1', title: 'Demo', thumbnailUrl: null };
    const polls = [];
    for (const index of [0, 3]) {
      polls.push(await createPoll(presenter, deckId, { afterSlideIndex: index }));
      await getAdminFirestore()
        .doc(`${getSlidesPath(deckId, revisionId)}/${index}`)
        .update({ video });
    }
    const job = await createPdfJob(presenter, 3, deckId);

    await runClaimedJob(job);

    const storedPolls = await Promise.all(
      polls.map(({ id }) => getDocument(pollSchema, `${getPollsPath(deckId)}/${id}`)),
    );
    expect(storedPolls.map((poll) => poll.afterSlideIndex)).toEqual([0, 2]);
    expect((await getSlides(job)).map((slide) => slide.video)).toEqual([video, null, video]);
  });

  it('adds a notice when the new last slide cannot hold every video', async () => {
    const account = await createAccount();
    const { deckId, revisionId } = await createReadyDeck(account, { pageCount: 3 });
    const video = { url: 'https://vimeo.com/1', title: 'Demo', thumbnailUrl: null };
    for (const index of [1, 2]) {
      await getAdminFirestore()
        .doc(`${getSlidesPath(deckId, revisionId)}/${index}`)
        .update({ video });
    }

    await runClaimedJob(await createPdfJob(account, 1, deckId));

    expect(await getDeck(deckId)).toMatchObject({ notices: ['videoLinksDropped'] });
  });

  it('deletes the previous slides and images', async () => {
    const account = await createAccount();
    const deck = await createReadyDeck(account);

    await runClaimedJob(await createPdfJob(account, 1, deck.deckId));

    expect(await getSlides(deck)).toEqual([]);
    expect(await listDeckFiles(account, deck.deckId)).toHaveLength(1 + 3);
  });

  it('keeps the previous slides if the new file fails', async () => {
    const account = await createAccount();
    const deck = await createReadyDeck(account);
    const upload = await uploadSource(account, Buffer.from('not a deck'), deck.deckId);

    await runClaimedJob(await createClaimedJob(upload));

    expect(await getDeck(deck.deckId)).toMatchObject({
      status: 'ready',
      error: null,
      revisionId: deck.revisionId,
      pendingRevision: { status: 'failed', error: 'corrupt' },
    });
    expect(await getSlides(deck)).toEqual(deck.slides);
  });
});

describe('faults', () => {
  it('converts once when the event is delivered several times, at once and late', async () => {
    const account = await createAccount();
    const job = await createPdfJob(account, 2);
    await getJobCollection().doc(job.id).update({ isClaimed: false });

    await Promise.all([1, 2, 3].map(() => runConversionJob(job.id)));
    const deck = await waitForConversion(job.deckId);
    await runConversionJob(job.id);

    expect(deck.status).toBe('ready');
    expect(await getDeck(job.deckId)).toEqual(deck);
    expect(await listDeckFiles(account, job.deckId)).toHaveLength(1 + 2 * 3);
  });

  it('fails the deck of a converter that was killed midway, and Retry converts it', async () => {
    const account = await createAccount();
    const job = await createPdfJob(account, LONG_PAGE_COUNT);
    const scriptPath = resolve(__dirname, '../../../test/support/runClaimedJobProcess.ts');
    const converter = spawn(process.execPath, [scriptPath, JSON.stringify(job)], {
      env: { ...process.env, TMPDIR: await createTemporaryDirectory() },
      stdio: 'ignore',
    });
    onTestFinished(() => void converter.kill('SIGKILL'));
    await waitForFirstSlide(job);
    converter.kill('SIGKILL');
    await once(converter, 'exit');

    // Repeated, because a write that the converter had already sent renews the lease.
    await waitUntil(async () => {
      await getJobCollection()
        .doc(job.id)
        .update({ leaseExpiresAt: Timestamp.fromMillis(0) });
      await failExpiredJobs(Date.now());
      return (await getDeck(job.deckId)).status === 'failed';
    });
    await retryDeckConversion.run({ deckId: job.deckId }, getCaller(account));

    expect(await waitForConversion(job.deckId)).toMatchObject({ status: 'ready' });
    expect(await listDeckFiles(account, job.deckId)).toHaveLength(1 + LONG_PAGE_COUNT * 3);
  });

  it('does not let a converter publish after its job was declared dead', async () => {
    const job = await createPdfJob(await createAccount(), 2);
    await failJob(job.id, 'conversionFailed');

    await runClaimedJob(job);

    expect(await getDeck(job.deckId)).toMatchObject({ status: 'failed' });
    expect(await getSlides(job)).toEqual([]);
  });

  it('leaves nothing behind when the import is cancelled midway', async () => {
    const account = await createAccount();
    const job = await createPdfJob(account, LONG_PAGE_COUNT);
    const completion = runClaimedJob(job);
    await waitForFirstSlide(job);

    await cancelDeckImport.run({ deckId: job.deckId }, getCaller(account));
    await completion;

    expect(await hasDocument(getDeckPath(job.deckId))).toBe(false);
    expect(await getSlides(job)).toEqual([]);
    expect(await listDeckFiles(account, job.deckId)).toEqual([]);
  });

  it('leaves no image behind when the account is deleted meanwhile', async () => {
    const account = await createAccount();
    const job = await createPdfJob(account, 1);
    await getAdminFirestore().doc(getUserPath(account.uid)).delete();

    await runClaimedJob(job);

    expect(await listDeckFiles(account, job.deckId)).toEqual([]);
  });

  it("fails as converterUnavailable and keeps the file when the server's disk is full", async () => {
    const account = await createAccount();
    const job = await createPdfJob(account, 1);
    const fullServer = await startTestMediaServer({
      ...FULL_DISK_ENVIRONMENT,
      MEDIA_SECRET,
      MEDIA_DATA_DIRECTORY: testStack.mediaDirectory,
    });
    vi.stubEnv('MEDIA_URL', fullServer.url);

    await runClaimedJob(job);

    expect(await getDeck(job.deckId)).toMatchObject({ error: 'converterUnavailable' });
    expect(await listDeckFiles(account, job.deckId)).toEqual([`${job.revisionId}/source`]);
  });

  it('fails as converterUnavailable when the media server goes down midway', async () => {
    const job = await createPdfJob(await createAccount(), LONG_PAGE_COUNT);
    const failingServer = createServer((socket) => socket.destroy());
    await once(failingServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void failingServer.close());
    const completion = runClaimedJob(job);
    await waitForFirstSlide(job);

    vi.stubEnv('MEDIA_URL', getLoopbackUrl(failingServer));
    await completion;

    expect(await getDeck(job.deckId)).toMatchObject({
      status: 'failed',
      error: 'converterUnavailable',
    });
  });
});
