import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { deckSchema, type Deck, type Slide } from '@cuelight/domain/decks';
import { getDeckPath, getPollSetPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import { getImageFilePath, getImagePath, getRevisionDirectory } from '@cuelight/domain/mediaPaths';
import { createDeckOperation, finishDeckUploadOperation } from '@cuelight/domain/operations/decks';
import { Timestamp } from 'firebase-admin/firestore';
import { SAMPLE_DECK_TITLE, SAMPLE_SLIDES } from '../../dev/seed/sampleDeck';
import { waitUntil } from '../../dev/waitUntil';
import type { ConvertedSlide } from '../../functions/src/conversion/conversionTypes';
import { getDocument } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { putMediaFile, uploadMediaFile } from '../../functions/src/media/mediaClient';
import { createId } from './clients';
import type { Account, Presenter } from './presenters';
import { testStack } from './testStack';

export interface ReadyDeck {
  deckId: string;
  revisionId: string;
  title: string;
  slides: Slide[];
}

export function getDeck(deckId: string): Promise<Deck> {
  return getDocument(deckSchema, getDeckPath(deckId));
}

async function readSampleSlides(): Promise<ConvertedSlide[]> {
  const listPath = path.join(testStack.sampleSlidesDirectory, 'slides.json');
  return JSON.parse(await readFile(listPath, 'utf8'));
}

async function uploadSlideImages({ imagePaths }: ConvertedSlide, directory: string) {
  const imagePath = getImagePath(directory, randomBytes(16).toString('hex'));
  await Promise.all([
    uploadMediaFile(getImageFilePath(imagePath, 1920), imagePaths.large),
    uploadMediaFile(getImageFilePath(imagePath, 960), imagePaths.medium),
    uploadMediaFile(getImageFilePath(imagePath, 480), imagePaths.small),
  ]);
  return imagePath;
}

/**
 * Stores a converted deck and its poll set directly, which is much faster than `importDeck`.
 * Its slides are the sample deck's, repeated up to `pageCount`.
 */
export async function createReadyDeck(
  { uid: ownerId }: Account,
  { pageCount = 3, title = SAMPLE_DECK_TITLE } = {},
): Promise<ReadyDeck> {
  const deckId = createId();
  const revisionId = createId();
  const directory = getRevisionDirectory(ownerId, deckId, revisionId);
  const sampleSlides = await readSampleSlides();
  const firestore = getAdminFirestore();
  const batch = firestore.batch();

  const slides: Slide[] = [];
  for (let index = 0; index < pageCount; index++) {
    const sampleSlide = sampleSlides[index % sampleSlides.length];
    assert(sampleSlide, 'The stack converted no sample slides');
    const fields = {
      ownerId,
      index,
      imagePath: await uploadSlideImages(sampleSlide, directory),
      width: sampleSlide.width,
      height: sampleSlide.height,
      text: sampleSlide.text,
      speakerNotes: SAMPLE_SLIDES[sampleSlide.index]?.speakerNotes ?? '',
      video: null,
      isLowResolution: false,
    };
    batch.create(firestore.doc(`${getSlidesPath(deckId, revisionId)}/${index}`), fields);
    slides.push({ id: String(index), ...fields });
  }

  const commonFields = { ownerId, title, createdAt: Timestamp.now(), lastUsedAt: null };
  batch.create(firestore.doc(getDeckPath(deckId)), {
    ...commonFields,
    sourceType: 'pdf',
    fileSize: 2_400_000,
    status: 'ready',
    pageCount,
    error: null,
    notices: [],
    revisionId,
    pendingRevision: null,
    coverImagePath: slides[0]?.imagePath ?? null,
  });
  batch.create(firestore.doc(getPollSetPath(deckId)), {
    ...commonFields,
    deckId,
    pollCount: 0,
    permanentLinkSlug: null,
  });
  await batch.commit();
  return { deckId, revisionId, title, slides };
}

/** Imports `content` through the real operations and conversion. Resolves when ready or failed. */
export async function importDeck(
  presenter: Presenter,
  content: Uint8Array,
  title = SAMPLE_DECK_TITLE,
): Promise<Deck> {
  const deckId = createId();
  const { revisionId, remotePath } = await presenter.call(createDeckOperation, {
    deckId,
    title,
    fileSize: content.length,
  });
  await putMediaFile(remotePath, Buffer.from(content));
  await presenter.call(finishDeckUploadOperation, { deckId, revisionId });
  return waitUntil(
    async () => {
      const deck = await getDeck(deckId);
      return (deck.status === 'ready' || deck.status === 'failed') && deck;
    },
    { description: `the conversion of deck ${deckId}`, timeoutMs: 120_000 },
  );
}
