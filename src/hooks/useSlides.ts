import { slideSchema } from '@cuelight/domain/decks';
import { getSlidesPath } from '@cuelight/domain/firestorePaths';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createSlidesQuery } from '../services/library/libraryQueries';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';

/** Sorted by index. While the revision is being converted, some indexes are still missing. */
export function useSlides(deckId: string | null, revisionId: string | null) {
  const { firestore } = useDependencies().firebase;
  const query = deckId && revisionId ? createSlidesQuery(firestore, deckId, revisionId) : null;
  return useLiveQuery(query, slideSchema);
}

export function useSlide(deckId: string, revisionId: string | null, slideIndex: number) {
  const path = revisionId && `${getSlidesPath(deckId, revisionId)}/${slideIndex}`;
  return useLiveDocument(path, slideSchema);
}
