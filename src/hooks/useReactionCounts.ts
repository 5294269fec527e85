import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import {
  EMPTY_REACTION_COUNTS,
  reactionCountsDocumentSchema,
  type ReactionCounts,
} from '@cuelight/domain/reactions';

import { useLiveDocument } from './useLiveDocument';

/** A `slideIndex` of `null` subscribes to nothing. */
export function useReactionCounts(sessionId: string, slideIndex: number | null): ReactionCounts {
  const path =
    slideIndex === null ? null : getSessionDocumentPath(sessionId, 'reactionCounts', slideIndex);
  return useLiveDocument(path, reactionCountsDocumentSchema).data?.counts ?? EMPTY_REACTION_COUNTS;
}
