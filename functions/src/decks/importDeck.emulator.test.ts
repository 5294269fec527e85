import { getDeckPath, getPollSetPath } from '@cuelight/domain/firestorePaths';
import { PLAN_LIMITS } from '@cuelight/domain/plans';
import { describe, expect, it } from 'vitest';
import { createId } from '../../../test/support/clients';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import {
  createClaimedJob,
  getCaller,
  getSlides,
  hasDocument,
  listDeckFiles,
  startImport,
  uploadSource,
  waitForConversion,
} from '../../../test/support/deckImports';
import { createReadyDeck, getDeck } from '../../../test/support/decks';
import { createPollSet } from '../../../test/support/polls';
import { createAccount, createPresenter, setPlan } from '../../../test/support/presenters';
import { storeRateLimitRequests } from '../../../test/support/rateLimits';
import { findJobOfDeck } from './conversionJobs';
import { deleteDeck } from './deleteDeck';
import {
  createDeck,
  finishDeckUpload,
  MAX_CONVERSIONS_PER_HOUR,
  replaceDeckFile,
  retryDeckConversion,
} from './importDeck';

describe('createDeck', () => {
  it('creates an uploading deck and its poll set', async () => {
    const account = await createAccount();

    const { deckId, revisionId } = await startImport(account, 1234);

    expect(await getDeck(deckId)).toMatchObject({
      ownerId: account.uid,
      status: 'uploading',
      pendingRevision: { id: revisionId, fileSize: 1234 },
    });
    expect(await hasDocument(getPollSetPath(deckId))).toBe(true);
  });

  it('answers a repeated request with the same upload', async () => {
    const caller = getCaller(await createAccount());
    const input = { deckId: createId(), title: 'Talk', fileSize: 10 };

    expect(await createDeck.run(input, caller)).toEqual(await createDeck.run(input, caller));
  });

  it('gives the last deck of the Free plan to one of several concurrent requests', async () => {
    const account = await createAccount();
    await startImport(account);
    await startImport(account);

    const results = await Promise.allSettled([1, 2, 3].map(() => startImport(account)));

    const refusals = results.filter((result) => result.status === 'rejected');
    expect(refusals.map(({ reason }) => reason.code)).toEqual([
      'deckLimitReached',
      'deckLimitReached',
    ]);
  });

  it('accepts a fourth deck on the Pro plan', async () => {
    const account = await createAccount({ plan: 'pro' });
    await Promise.all([1, 2, 3].map(() => startImport(account)));

    const { deckId } = await startImport(account);

    expect(await hasDocument(getDeckPath(deckId))).toBe(true);
  });

  it.each(['free', 'pro'] as const)('refuses a file past the size of plan %s', async (plan) => {
    const account = await createAccount({ plan });

    await expect(startImport(account, PLAN_LIMITS[plan].maxUploadBytes + 1)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  it("refuses the id of another user's deck or poll set", async () => {
    const owner = await createPresenter();
    const usedIds = [(await startImport(owner)).deckId, await createPollSet(owner)];
    const caller = getCaller(await createAccount());

    for (const deckId of usedIds) {
      await expect(
        createDeck.run({ deckId, title: 'Mine', fileSize: 10 }, caller),
      ).rejects.toMatchObject({ code: 'invalidInput' });
    }
  });

  it('does not restore a deleted deck when a delayed request arrives', async () => {
    const account = await createAccount();
    const { deckId } = await startImport(account);
    await deleteDeck.run({ deckId }, getCaller(account));

    await expect(
      createDeck.run({ deckId, title: 'Talk', fileSize: 10 }, getCaller(account)),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('finishDeckUpload', () => {
  it('converts the deck once when it is called concurrently', async () => {
    const account = await createAccount();
    const upload = await uploadSource(account, await createPdfDeck(['One', 'Two']));

    await Promise.all([1, 2].map(() => finishDeckUpload.run(upload, getCaller(account))));

    expect(await waitForConversion(upload.deckId)).toMatchObject({ status: 'ready', pageCount: 2 });
    expect((await getSlides(upload)).map((slide) => slide.text)).toEqual(['One', 'Two']);
    expect(await listDeckFiles(account, upload.deckId)).toHaveLength(1 + 2 * 3);
  });

  it('fails with uploadIncomplete before the file is stored', async () => {
    const account = await createAccount();
    const upload = await startImport(account);

    await expect(finishDeckUpload.run(upload, getCaller(account))).rejects.toMatchObject({
      code: 'uploadIncomplete',
    });
  });

  it('fails with notFound for an upload that a newer one superseded', async () => {
    const account = await createAccount();
    const upload = await uploadSource(account, Buffer.from('first'));
    await uploadSource(account, Buffer.from('second'), upload.deckId);

    await expect(finishDeckUpload.run(upload, getCaller(account))).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('starts no conversion past the hourly limit', async () => {
    const account = await createAccount();
    const upload = await uploadSource(account, Buffer.from('content'));
    await storeRateLimitRequests(`convertDeck:${account.uid}`, MAX_CONVERSIONS_PER_HOUR);

    await expect(finishDeckUpload.run(upload, getCaller(account))).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect((await getDeck(upload.deckId)).status).toBe('uploading');
  });
});

describe('replaceDeckFile', () => {
  it('leaves the deck ready while the new file uploads', async () => {
    const account = await createAccount();
    const { deckId, revisionId } = await createReadyDeck(account);

    await replaceDeckFile.run({ deckId, fileSize: 10 }, getCaller(account));

    expect(await getDeck(deckId)).toMatchObject({
      status: 'ready',
      revisionId,
      pendingRevision: { status: 'uploading' },
    });
  });

  it('applies the Free size limit once Pro has ended', async () => {
    const account = await createAccount({ plan: 'pro' });
    const fileSize = PLAN_LIMITS.free.maxUploadBytes + 1;
    const { deckId } = await startImport(account, fileSize);
    await setPlan(account, 'free');

    await expect(
      replaceDeckFile.run({ deckId, fileSize }, getCaller(account)),
    ).rejects.toMatchObject({ code: 'fileTooLarge' });
  });
});

it('retryDeckConversion starts no second job while one is running', async () => {
  const account = await createAccount();
  const job = await createClaimedJob(await startImport(account));

  await retryDeckConversion.run({ deckId: job.deckId }, getCaller(account));

  expect(await findJobOfDeck(job.deckId)).toEqual(job);
});

it.each([replaceDeckFile, finishDeckUpload, retryDeckConversion])(
  "$name refuses another user's deck",
  async (handler) => {
    const upload = await uploadSource(await createAccount(), Buffer.from('content'));
    const caller = getCaller(await createAccount());

    await expect(handler.run({ ...upload, fileSize: 10 }, caller)).rejects.toMatchObject({
      code: 'notFound',
    });
  },
);
