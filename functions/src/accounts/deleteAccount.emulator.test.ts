import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { deleteAccountOperation, MAX_SIGN_IN_AGE_MS } from '@cuelight/domain/operations/accounts';
import { verifyPurchaseOperation } from '@cuelight/domain/operations/billing';
import {
  createPermanentLinkOperation,
  deleteDeckOperation,
} from '@cuelight/domain/operations/decks';
import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getCaller, hasDocument, startImport } from '../../../test/support/deckImports';
import { createReadyDeck } from '../../../test/support/decks';
import {
  answerPoll,
  askQuestion,
  joinSession,
  submitLead,
} from '../../../test/support/participants';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createAccount, createPresenter, type Account } from '../../../test/support/presenters';
import { createReadyRecording, shareRecording } from '../../../test/support/recordings';
import { getSession, openPoll, startSession } from '../../../test/support/sessions';
import { findStoredData } from '../../../test/support/storedData';
import { createStorePurchase, getAccountToken, getProfile } from '../../../test/support/stores';
import { testStack } from '../../../test/support/testStack';
import { deriveDocumentId } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { BATCH_SIZE } from '../core/processInBatches';
import { resolveLink } from '../pages/resolveLink';
import { createSignInCode } from '../signIn/signInCodes';
import { getAccountDeletionCollection } from './accountDeletions';
import { closeAccount } from './closeAccount';
import { deleteAccount } from './deleteAccount';
import { LATE_WRITE_WINDOW_MS, resumeAccountDeletions } from './sweeps';

afterEach(() => vi.unstubAllEnvs());

/** A live talk with a shared recording and a permanent link. */
async function createSharedTalk() {
  const presenter = await createPresenter({ plan: 'pro' });
  const deck = await createReadyDeck(presenter, { pageCount: 2 });
  const session = await startSession(presenter, deck.deckId);
  const recordingId = await createReadyRecording(presenter, session, deck);
  const shareSlug = await shareRecording(presenter, recordingId);
  const { slug } = await presenter.call(createPermanentLinkOperation, { pollSetId: deck.deckId });
  return { presenter, deck, session, recordingId, shareSlug, slug };
}

/** An account with every kind of data. `searchTerms` are the values that identify that data. */
async function createUsedAccount() {
  const { presenter, deck, session, recordingId, slug } = await createSharedTalk();
  const poll = await createPoll(presenter, deck.deckId);
  const runId = await openPoll(presenter, session, poll.id);
  const participant = await joinSession(session, 'Participant');
  await answerPoll(participant, runId, [0]);
  await askQuestion(participant, 'Is there a handout?');
  await submitLead(participant, { name: 'Participant', email: 'participant@example.com' });

  const purchase = await createStorePurchase('playStore', presenter);
  await presenter.call(verifyPurchaseOperation, purchase);
  await createSignInCode(presenter.email);
  const unfinishedImport = await startImport(presenter);
  const pollSetId = await createPollSet(presenter);

  // Its session pins the slides, which therefore outlive the deck's document.
  const deletedDeck = await createReadyDeck(presenter, { pageCount: 2 });
  const pinningSession = await startSession(presenter, deletedDeck.deckId);
  await presenter.call(deleteDeckOperation, { deckId: deletedDeck.deckId });

  const searchTerms = [
    ...[presenter.uid, presenter.email, deriveDocumentId(presenter.email)],
    ...[deck.deckId, deletedDeck.deckId, unfinishedImport.deckId, pollSetId],
    ...[session.sessionId, pinningSession.sessionId, recordingId, slug],
    ...[purchase.purchaseToken, await getAccountToken(presenter)],
  ];
  const joinCodePaths = [session, pinningSession].map(({ code }) => `joinCodes/${code}`).sort();
  return { presenter, searchTerms, joinCodePaths };
}

/** The state after an interruption. Creating the record starts no trigger; only an update does. */
async function recordDeletion({ uid }: Account, { ageMs = 0, isClosed = false } = {}) {
  const requestedAt = Timestamp.fromMillis(Date.now() - ageMs);
  await getAccountDeletionCollection().doc(uid).create({ requestedAt, isClosed });
}

async function runFinalSweep({ uid }: Account): Promise<void> {
  const requestedAt = Timestamp.fromMillis(Date.now() - LATE_WRITE_WINDOW_MS);
  await getAccountDeletionCollection().doc(uid).update({ requestedAt });
  await resumeAccountDeletions();
}

describe('deleteAccount', () => {
  it('leaves only ownerless join codes, and all of another user’s data', async () => {
    const [deleted, other] = await Promise.all([createUsedAccount(), createUsedAccount()]);
    const otherData = await findStoredData(other.searchTerms);

    await deleted.presenter.call(deleteAccountOperation, {});
    await expect.poll(() => hasDocument(`purchaseAccounts/${deleted.presenter.uid}`)).toBe(false);
    await runFinalSweep(deleted.presenter);

    expect(await findStoredData(deleted.searchTerms)).toEqual(deleted.joinCodePaths);
    expect(await findStoredData([deleted.presenter.uid])).toEqual([]);
    expect(await findStoredData(other.searchTerms)).toEqual(expect.arrayContaining(otherData));
    expect(otherData.join()).toMatch(/auth:.*decks\/.*leads\/.*media:files.*\/responses\//);
  });

  it('removes the data without waiting for the schedule', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createPollSet(presenter);
    await presenter.call(deleteAccountOperation, {});
    await expect.poll(() => hasDocument(`pollSets/${pollSetId}`)).toBe(false);
  });

  it('refuses a sign-in that is not recent', async () => {
    const account = await createAccount();
    const caller = { ...getCaller(account), signedInAtMs: Date.now() - MAX_SIGN_IN_AGE_MS - 1 };
    await expect(deleteAccount.run({}, caller)).rejects.toMatchObject({
      code: 'recentSignInRequired',
    });
    expect((await getProfile(account)).email).toBe(account.email);
  });

  it('succeeds when the request is repeated', async () => {
    const caller = getCaller(await createAccount());
    await deleteAccount.run({}, caller);
    expect(await deleteAccount.run({}, caller)).toEqual({});
  });

  it('lets a token that is still valid create nothing', async () => {
    const presenter = await createPresenter();
    await presenter.call(deleteAccountOperation, {});
    await expect(startImport(presenter)).rejects.toMatchObject({ code: 'notFound' });
    await expect(getAccountToken(presenter)).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('closeAccount', () => {
  it('ends the live session and every link before the data is removed', async () => {
    const { presenter, session, shareSlug, slug } = await createSharedTalk();
    await recordDeletion(presenter, { isClosed: true });

    await closeAccount(presenter.uid);

    expect((await getSession(session)).status).toBe('ended');
    expect(await resolveLink({ kind: 'permanent', slug })).toEqual({ kind: 'unknownLink' });
    expect(await resolveLink({ kind: 'slide', code: session.code, slideIndex: 0 })).toMatchObject({
      kind: 'slideUnavailable',
    });
    expect((await fetch(`${testStack.webUrl}/r/${shareSlug}`)).status).toBe(404);
  });
});

describe('resumeAccountDeletions', () => {
  it('finishes an interrupted deletion that spans several batches', async () => {
    const account = await createAccount();
    const firestore = getAdminFirestore();
    const writer = firestore.bulkWriter();
    for (let index = 0; index < 2 * BATCH_SIZE + 1; index++) {
      void writer.create(firestore.collection('leads').doc(), { ownerId: account.uid });
    }
    await writer.close();
    await recordDeletion(account);

    await resumeAccountDeletions();
    await runFinalSweep(account);

    expect(await findStoredData([account.uid, account.email])).toEqual([]);
  });

  it('keeps the record while the media server refuses, and deletes the documents', async () => {
    const presenter = await createPresenter();
    const pollSetId = await createPollSet(presenter);
    await recordDeletion(presenter, { ageMs: LATE_WRITE_WINDOW_MS, isClosed: true });
    vi.stubEnv('MEDIA_SECRET', 'a-secret-that-the-media-server-does-not-have');

    await resumeAccountDeletions();

    expect(await hasDocument(`pollSets/${pollSetId}`)).toBe(false);
    expect(await hasDocument(`accountDeletions/${presenter.uid}`)).toBe(true);
  });

  it('deletes a late write under a session that is already gone', async () => {
    const presenter = await createPresenter();
    const { sessionId } = await startSession(presenter, await createPollSet(presenter));
    await recordDeletion(presenter);
    await resumeAccountDeletions();
    const latePath = getSessionDocumentPath(sessionId, 'reactionCounts', 0);
    await getAdminFirestore().doc(latePath).set({ like: 1 });

    await runFinalSweep(presenter);

    expect(await hasDocument(latePath)).toBe(false);
  });
});
