import {
  getDeckPath,
  getPollSetPath,
  getPollsPath,
  getSessionPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import { THUMBNAIL_WIDTH, getSlideImageUrl } from '@cuelight/domain/mediaPaths';
import { submitRecordingOperation } from '@cuelight/domain/operations/recordings';
import { endSessionOperation } from '@cuelight/domain/operations/sessions';
import { getRecordingPath } from '@cuelight/domain/recordings';
import { Timestamp } from 'firebase-admin/firestore';
import { collection, getDocs } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { registerPhone } from '../../../src/services/live/sessionWrites';
import { createId } from '../../../test/support/clients';
import {
  getCaller,
  getSlides,
  hasDocument,
  listDeckFiles,
  uploadSource,
} from '../../../test/support/deckImports';
import { createReadyDeck, getDeck } from '../../../test/support/decks';
import { createPoll } from '../../../test/support/polls';
import { createAccount, createPresenter } from '../../../test/support/presenters';
import { endSession, getSession, startSession } from '../../../test/support/sessions';
import { testStack } from '../../../test/support/testStack';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { cancelDeckImport, deleteDeck } from './deleteDeck';
import { createPermanentLink } from './pollSets';
import { RECORDING_SUBMISSION_TIMEOUT_MS, releaseUnpinnedRevisions } from './revisionPins';

describe('deleteDeck', () => {
  it('deletes the slides, files, polls and permanent link', async () => {
    const presenter = await createPresenter();
    const deck = await createReadyDeck(presenter);
    const { deckId } = deck;
    const poll = await createPoll(presenter, deckId);
    const { slug } = await createPermanentLink.run({ pollSetId: deckId }, getCaller(presenter));

    await deleteDeck.run({ deckId }, getCaller(presenter));

    expect(await hasDocument(getDeckPath(deckId))).toBe(false);
    expect(await hasDocument(getPollSetPath(deckId))).toBe(false);
    expect(await hasDocument(`${getPollsPath(deckId)}/${poll.id}`)).toBe(false);
    expect(await hasDocument(`permanentLinks/${slug}`)).toBe(false);
    expect(await getSlides(deck)).toEqual([]);
    expect(await listDeckFiles(presenter, deckId)).toEqual([]);
  });

  it('keeps a past session and its cover', async () => {
    const presenter = await createPresenter();
    const { deckId } = await createReadyDeck(presenter);
    const session = await startSession(presenter, deckId);
    await endSession(presenter, session);

    await deleteDeck.run({ deckId }, getCaller(presenter));

    const coverImagePath = (await getSession(session)).coverImagePath ?? '';
    const cover = await fetch(
      getSlideImageUrl(testStack.mediaUrl, coverImagePath, THUMBNAIL_WIDTH),
    );
    expect(cover.status).toBe(200);
  });

  it('succeeds when it is repeated', async () => {
    const account = await createAccount();
    const { deckId } = await createReadyDeck(account);
    await deleteDeck.run({ deckId }, getCaller(account));

    await expect(deleteDeck.run({ deckId }, getCaller(account))).resolves.toEqual({});
  });
});

describe("a deleted deck's slides", () => {
  it('serve a live session until it ends', async () => {
    const presenter = await createPresenter();
    const { deckId, revisionId } = await createReadyDeck(presenter, { pageCount: 2 });
    const session = await startSession(presenter, deckId);

    await deleteDeck.run({ deckId }, getCaller(presenter));

    const slides = await getDocs(
      collection(presenter.firestore, getSlidesPath(deckId, revisionId)),
    );
    expect(slides.size).toBe(2);
    expect(await listDeckFiles(presenter, deckId)).toHaveLength(2 * 3);
    await endSession(presenter, session);
    expect(await listDeckFiles(presenter, deckId)).toEqual([]);
  });

  it('wait a limited time for a recording that is still on the phone', async () => {
    const presenter = await createPresenter({ plan: 'pro' });
    const deck = await createReadyDeck(presenter);
    const { sessionId } = await startSession(presenter, deck.deckId);
    await presenter.call(endSessionOperation, { sessionId, hasPendingRecording: true });

    await deleteDeck.run({ deckId: deck.deckId }, getCaller(presenter));

    expect(await getSlides(deck)).toEqual(deck.slides);
    const endedAt = Timestamp.fromMillis(Date.now() - RECORDING_SUBMISSION_TIMEOUT_MS);
    await getAdminFirestore().doc(getSessionPath(sessionId)).update({ endedAt });
    await releaseUnpinnedRevisions(presenter.uid, deck.deckId);
    expect(await getSlides(deck)).toEqual([]);
  });

  it("wait for a second phone's recording after the first phone's is ready", async () => {
    const presenter = await createPresenter({ plan: 'pro' });
    const deck = await createReadyDeck(presenter);
    const { sessionId } = await startSession(presenter, deck.deckId);
    await registerPhone(presenter.firestore, sessionId, 'first');
    await registerPhone(presenter.firestore, sessionId, 'second');
    const ending = { sessionId, hasPendingRecording: true, deviceId: 'first' };
    await presenter.call(endSessionOperation, ending);
    const recordingId = createId();
    await presenter.call(submitRecordingOperation, {
      recordingId,
      recordedAtMs: Date.now(),
      sessionId,
      segments: [{ byteCount: 10, durationMs: 1000, slideTimeline: [{ index: 0, atMs: 0 }] }],
    });
    await getAdminFirestore().doc(getRecordingPath(recordingId)).update({ status: 'ready' });

    await deleteDeck.run({ deckId: deck.deckId }, getCaller(presenter));

    expect(await getSlides(deck)).toEqual(deck.slides);
  });

  it('stay until their recording is ready', async () => {
    const presenter = await createPresenter({ plan: 'pro' });
    const deck = await createReadyDeck(presenter);
    const session = await startSession(presenter, deck.deckId);
    await endSession(presenter, session);
    const recordingId = createId();
    await presenter.call(submitRecordingOperation, {
      recordingId,
      recordedAtMs: Date.now(),
      sessionId: session.sessionId,
      segments: [{ byteCount: 10, durationMs: 1000, slideTimeline: [{ index: 0, atMs: 0 }] }],
    });

    await deleteDeck.run({ deckId: deck.deckId }, getCaller(presenter));

    expect(await getSlides(deck)).toEqual(deck.slides);
    await getAdminFirestore().doc(getRecordingPath(recordingId)).update({ status: 'ready' });
    await releaseUnpinnedRevisions(presenter.uid, deck.deckId);
    expect(await getSlides(deck)).toEqual([]);
  });
});

describe('cancelDeckImport', () => {
  it('deletes a deck that has no slides yet', async () => {
    const account = await createAccount();
    const { deckId } = await uploadSource(account, Buffer.from('content'));

    await cancelDeckImport.run({ deckId }, getCaller(account));

    expect(await hasDocument(getDeckPath(deckId))).toBe(false);
    expect(await listDeckFiles(account, deckId)).toEqual([]);
  });

  it('drops only the replacement of a deck that has slides', async () => {
    const account = await createAccount();
    const { deckId } = await createReadyDeck(account);
    const [originalDeck, originalFiles] = [
      await getDeck(deckId),
      await listDeckFiles(account, deckId),
    ];
    await uploadSource(account, Buffer.from('content'), deckId);

    await cancelDeckImport.run({ deckId }, getCaller(account));

    expect(await getDeck(deckId)).toEqual(originalDeck);
    expect(await listDeckFiles(account, deckId)).toEqual(originalFiles);
  });
});

it.each([deleteDeck, cancelDeckImport])(
  "$name leaves another user's deck alone",
  async (handler) => {
    const owner = await createAccount();
    const { deckId } = await uploadSource(owner, Buffer.from('content'));

    await handler.run({ deckId }, getCaller(await createAccount()));

    expect(await hasDocument(getDeckPath(deckId))).toBe(true);
    expect(await listDeckFiles(owner, deckId)).toHaveLength(1);
  },
);
