import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import {
  createClaimedJob,
  getSlides,
  hasDocument,
  listDeckFiles,
  startImport,
} from '../../../test/support/deckImports';
import { createReadyDeck, getDeck } from '../../../test/support/decks';
import { createAccount } from '../../../test/support/presenters';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { RETIREMENT_RETENTION_MS, getRetiredRevisionCollection } from './revisionPins';
import {
  ABANDONED_UPLOAD_TIMEOUT_MS,
  discardAbandonedUploads,
  failExpiredJobs,
  releaseRetiredRevisions,
} from './sweeps';

// Sweeps see every test's data, so these tests age their own documents and pass the real time.

it('fails only the job whose lease has expired', async () => {
  const account = await createAccount();
  const deadJob = await createClaimedJob(await startImport(account), Date.now() - 1);
  const runningJob = await createClaimedJob(await startImport(account));

  await failExpiredJobs(Date.now());

  expect(await getDeck(deadJob.deckId)).toMatchObject({
    status: 'failed',
    error: 'conversionFailed',
  });
  expect(await getDeck(runningJob.deckId)).toMatchObject({ status: 'processing' });
});

it('discards only the upload that was abandoned', async () => {
  const account = await createAccount();
  const abandonedUpload = await startImport(account);
  const recentUpload = await startImport(account);
  const updatedAt = Timestamp.fromMillis(Date.now() - ABANDONED_UPLOAD_TIMEOUT_MS - 1);
  await getAdminFirestore()
    .doc(getDeckPath(abandonedUpload.deckId))
    .update({ 'pendingRevision.updatedAt': updatedAt });

  await discardAbandonedUploads(Date.now());

  expect(await hasDocument(getDeckPath(abandonedUpload.deckId))).toBe(false);
  expect(await hasDocument(getDeckPath(recentUpload.deckId))).toBe(true);
});

it('finishes a deletion that stopped before the files were removed', async () => {
  const account = await createAccount();
  const deck = await createReadyDeck(account);
  const retiredRevision = getRetiredRevisionCollection().doc(deck.revisionId);
  await getAdminFirestore().doc(getDeckPath(deck.deckId)).delete();
  await retiredRevision.create({
    ownerId: account.uid,
    deckId: deck.deckId,
    retiredAt: Timestamp.fromMillis(Date.now() - RETIREMENT_RETENTION_MS),
  });

  await releaseRetiredRevisions(Date.now());

  expect(await getSlides(deck)).toEqual([]);
  expect(await listDeckFiles(account, deck.deckId)).toEqual([]);
  expect(await hasDocument(retiredRevision.path)).toBe(false);
});
