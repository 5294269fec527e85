import { existsSync } from 'node:fs';
import path from 'node:path';
import { slideSchema, type Deck, type Slide } from '@cuelight/domain/decks';
import { getDeckPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import { getDeckDirectory } from '@cuelight/domain/mediaPaths';
import { Timestamp } from 'firebase-admin/firestore';
import { waitUntil } from '../../dev/waitUntil';
import { queryDocuments } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { getJobCollection, type ConversionJob } from '../../functions/src/decks/conversionJobs';
import { getImportFields } from '../../functions/src/decks/deckState';
import { createDeck, replaceDeckFile } from '../../functions/src/decks/importDeck';
import { putMediaFile } from '../../functions/src/media/mediaClient';
import { createId } from './clients';
import { getDeck } from './decks';
import { listFiles } from './mediaServer';
import type { Account } from './presenters';
import { testStack } from './testStack';

// Steps of an import, for Vitest tests that call the deck handlers in their own process.

export interface DeckUpload {
  deckId: string;
  revisionId: string;
  remotePath: string;
}

export function getCaller({ uid, email }: Account) {
  return { uid, email, ipAddress: '127.0.0.1', signedInAtMs: Date.now() };
}

/** Creates a deck that awaits its file. */
export async function startImport(account: Account, fileSize = 10): Promise<DeckUpload> {
  const deckId = createId();
  const target = await createDeck.run({ deckId, title: 'Talk', fileSize }, getCaller(account));
  return { deckId, ...target };
}

/** Stores `content` for a new deck, or as a replacement if `deckId` is given. */
export async function uploadSource(
  account: Account,
  content: Buffer,
  deckId?: string,
): Promise<DeckUpload> {
  const fileSize = content.length;
  const upload = deckId
    ? { deckId, ...(await replaceDeckFile.run({ deckId, fileSize }, getCaller(account))) }
    : await startImport(account, fileSize);
  await putMediaFile(upload.remotePath, content);
  return upload;
}

/** A job that the emulator's trigger leaves alone, so that the test decides how it runs. */
export async function createClaimedJob(
  { deckId }: DeckUpload,
  leaseExpiresAt = Date.now() + 600_000,
): Promise<ConversionJob> {
  const { ownerId, revisionId, pendingRevision } = await getDeck(deckId);
  if (pendingRevision === null) throw new Error(`deckId ${deckId} has no pendingRevision`);
  const job = { ownerId, deckId, revisionId: pendingRevision.id, isClaimed: true };
  const jobReference = getJobCollection().doc();
  const firestore = getAdminFirestore();
  await firestore
    .batch()
    .create(jobReference, { ...job, leaseExpiresAt: Timestamp.fromMillis(leaseExpiresAt) })
    .update(
      firestore.doc(getDeckPath(deckId)),
      getImportFields({ ...pendingRevision, status: 'processing' }, revisionId !== null),
    )
    .commit();
  return { ...job, id: jobReference.id, leaseExpiresAt };
}

export function waitForConversion(deckId: string): Promise<Deck> {
  return waitUntil(
    async () => {
      const deck = await getDeck(deckId);
      return deck.pendingRevision?.status !== 'processing' && deck;
    },
    { description: `the conversion of deckId ${deckId}`, timeoutMs: 110_000 },
  );
}

export function getSlides(revision: { deckId: string; revisionId: string }): Promise<Slide[]> {
  const slides = getAdminFirestore().collection(
    getSlidesPath(revision.deckId, revision.revisionId),
  );
  return queryDocuments(slideSchema, slides.orderBy('index'));
}

/** The deck's files on the media server's disk, relative to the deck's directory. */
export async function listDeckFiles({ uid }: Account, deckId: string): Promise<string[]> {
  const directory = path.join(testStack.mediaDirectory, 'files', getDeckDirectory(uid, deckId));
  return existsSync(directory) ? listFiles(directory) : [];
}

export async function hasDocument(documentPath: string): Promise<boolean> {
  return (await getAdminFirestore().doc(documentPath).get()).exists;
}
