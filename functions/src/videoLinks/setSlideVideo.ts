import { deckSchema, type SlideVideo } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { getDeckPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import { setSlideVideoOperation } from '@cuelight/domain/operations/decks';
import type { Transaction } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';

export const MAX_VIDEO_LOOKUPS_PER_MINUTE = 20;

async function getCurrentSlidePath(
  { deckId, slideIndex }: { deckId: string; slideIndex: number },
  ownerId: string,
  transaction?: Transaction,
): Promise<string> {
  const deck = await getOwnedDocument(deckSchema, getDeckPath(deckId), ownerId, transaction);
  if (deck.revisionId === null) {
    throw new OperationError('deckNotReady', `deckId ${deckId} has status ${deck.status}`);
  }
  if (slideIndex >= deck.pageCount) {
    const message = `slideIndex ${slideIndex} is outside 0..${deck.pageCount - 1}`;
    throw new OperationError('notFound', message);
  }
  return `${getSlidesPath(deckId, deck.revisionId)}/${slideIndex}`;
}

async function lookUpVideo(url: string, ownerId: string): Promise<SlideVideo> {
  await consumeRateLimit({
    key: `setSlideVideo:${ownerId}`,
    maxRequestCount: MAX_VIDEO_LOOKUPS_PER_MINUTE,
    windowMs: 60_000,
  });
  const { resolveVideo } = await import('./resolveVideo');
  return resolveVideo(url);
}

export const setSlideVideo = implementOperation(setSlideVideoOperation, async (input, { uid }) => {
  // Checked before the lookup so that nothing is fetched in vain, and again after it, since the
  // deck's file may have been replaced meanwhile.
  await getCurrentSlidePath(input, uid);
  const video = input.url === null ? null : await lookUpVideo(input.url, uid);
  const firestore = getAdminFirestore();
  await firestore.runTransaction(async (transaction) => {
    const slidePath = await getCurrentSlidePath(input, uid, transaction);
    transaction.update(firestore.doc(slidePath), { video });
  });
  return { video };
});
