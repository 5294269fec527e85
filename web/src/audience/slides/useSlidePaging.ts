import { publicSlideSchema, type PublicSlide } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { getSessionCollectionPath } from '@cuelight/domain/firestorePaths';
import type { Session } from '@cuelight/domain/sessions';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type Firestore,
  type OrderByDirection,
} from 'firebase/firestore';
import { useState } from 'preact/hooks';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';

async function findAdjacentShownSlide(
  firestore: Firestore,
  sessionId: string,
  slideIndex: number,
  direction: OrderByDirection,
): Promise<PublicSlide | null> {
  const shownSlides = collection(firestore, getSessionCollectionPath(sessionId, 'shownSlides'));
  const { docs } = await getDocsFromServer(
    query(shownSlides, orderBy('index', direction), startAfter(slideIndex), limit(1)),
  ).catch((cause: unknown) => {
    throw new OperationError('unavailable', 'Reading shownSlides failed', { cause });
  });
  return docs[0] ? publicSlideSchema.parse(docs[0].data()) : null;
}

/** Pages through the slides that the presenter has shown, one read a step. */
export function useSlidePaging(firestore: Firestore, session: Session) {
  const [earlierSlide, setEarlierSlide] = useState<PublicSlide | null>(null);
  const slide = earlierSlide ?? session.slide;

  const paging = useAsyncAction(async (direction: OrderByDirection) => {
    if (!slide) return;
    const adjacentSlide = await findAdjacentShownSlide(
      firestore,
      session.id,
      slide.index,
      direction,
    );
    const isBeforeLive = adjacentSlide !== null && adjacentSlide.index < session.currentSlide;
    setEarlierSlide(isBeforeLive ? adjacentSlide : null);
  });

  return {
    slide,
    isLive: earlierSlide === null,
    errorMessage: paging.errorMessage,
    showPreviousSlide: () => void paging.run('desc'),
    showNextSlide: () => void paging.run('asc'),
    showLiveSlide: () => {
      setEarlierSlide(null);
      paging.reset();
    },
  };
}

export type SlidePaging = ReturnType<typeof useSlidePaging>;
