import assert from 'node:assert';
import {
  slideSchema,
  type ConversionError,
  type PendingRevision,
  type Slide,
} from '@cuelight/domain/decks';
import {
  getDeckPath,
  getPollSetPath,
  getPollsPath,
  getSlidesPath,
} from '@cuelight/domain/firestorePaths';
import { comparePolls, pollSchema, pollSetSchema, type Poll } from '@cuelight/domain/polls';
import { Timestamp } from 'firebase-admin/firestore';
import { getDocument, queryDocuments } from '../../functions/src/core/documents';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import { createId } from './clients';
import type { ReadyDeck } from './decks';
import type { Account } from './presenters';

// Reads what the screens stored, and writes states that otherwise only the server can.

export function getPollSet(pollSetId: string) {
  return getDocument(pollSetSchema, getPollSetPath(pollSetId));
}

export async function getPolls(pollSetId: string): Promise<Poll[]> {
  const query = getAdminFirestore().collection(getPollsPath(pollSetId));
  return (await queryDocuments(pollSchema, query)).sort(comparePolls);
}

export function getSlide({ deckId, revisionId }: ReadyDeck, slideIndex: number) {
  return getDocument(slideSchema, `${getSlidesPath(deckId, revisionId)}/${slideIndex}`);
}

export async function countDecks({ uid }: Account): Promise<number> {
  const query = getAdminFirestore().collection('decks').where('ownerId', '==', uid);
  return (await query.count().get()).data().count;
}

export async function updateDeck(deckId: string, fields: Record<string, unknown>): Promise<void> {
  await getAdminFirestore().doc(getDeckPath(deckId)).update(fields);
}

export async function updateSlide(deck: ReadyDeck, slideIndex: number, fields: Partial<Slide>) {
  const slidesPath = getSlidesPath(deck.deckId, deck.revisionId);
  await getAdminFirestore().doc(`${slidesPath}/${slideIndex}`).update(fields);
}

export function createPendingRevision(fields: Partial<Omit<PendingRevision, 'updatedAt'>>) {
  return {
    id: createId(),
    status: 'processing',
    fileSize: 2_400_000,
    pageCount: 0,
    convertedPageCount: 0,
    error: null,
    updatedAt: Timestamp.now(),
    ...fields,
  };
}

const FIELDS_WITHOUT_SLIDES = {
  sourceType: null,
  pageCount: 0,
  revisionId: null,
  coverImagePath: null,
};

/** Turns a ready deck into one whose first conversion has made its slides out of `pageCount`. */
export function markDeckProcessing({ deckId, revisionId, slides }: ReadyDeck, pageCount: number) {
  const convertedPageCount = slides.length;
  return updateDeck(deckId, {
    ...FIELDS_WITHOUT_SLIDES,
    status: 'processing',
    pendingRevision: createPendingRevision({ id: revisionId, pageCount, convertedPageCount }),
  });
}

export function markDeckFailed({ deckId, revisionId }: ReadyDeck, error: ConversionError) {
  return updateDeck(deckId, {
    ...FIELDS_WITHOUT_SLIDES,
    status: 'failed',
    error,
    pendingRevision: createPendingRevision({ id: revisionId, status: 'failed', error }),
  });
}

/** Ready decks titled "Lecture 1" to "Lecture N", the last one newest. They have no slides. */
export async function createListedDecks({ uid }: Account, deckCount: number): Promise<void> {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  for (let number = 1; number <= deckCount; number++) {
    batch.create(firestore.doc(getDeckPath(createId())), {
      ownerId: uid,
      title: `Lecture ${number}`,
      sourceType: 'pdf',
      fileSize: 2_400_000,
      status: 'ready',
      pageCount: 20,
      error: null,
      notices: [],
      revisionId: createId(),
      pendingRevision: null,
      coverImagePath: null,
      createdAt: Timestamp.fromMillis(Date.now() - (deckCount - number) * 60_000),
      lastUsedAt: null,
    });
  }
  await batch.commit();
}

/** Repeats the deck's stored slides up to `pageCount`, without uploading more images. */
export async function extendDeck(deck: ReadyDeck, pageCount: number): Promise<void> {
  const firestore = getAdminFirestore();
  const slidesPath = getSlidesPath(deck.deckId, deck.revisionId);
  const batch = firestore.batch();
  for (let index = deck.slides.length; index < pageCount; index++) {
    const slide = deck.slides[index % deck.slides.length];
    assert(slide, `Deck ${deck.deckId} has no slides`);
    const { id: _id, ...fields } = slide;
    batch.create(firestore.doc(`${slidesPath}/${index}`), { ...fields, index });
  }
  await batch.update(firestore.doc(getDeckPath(deck.deckId)), { pageCount }).commit();
}
