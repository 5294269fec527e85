import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import {
  EMPTY_REACTION_COUNTS,
  reactionCountsDocumentSchema,
  type ReactionCounts,
} from '@cuelight/domain/reactions';

import { useLiveDocument } from './useLiveDocument';

export function useReactionCounts(sessionId: string, slideIndex: number): ReactionCounts {
  const path = getSessionDocumentPath(sessionId, 'reactionCounts', slideIndex);
  return useLiveDocument(path, reactionCountsDocumentSchema).data?.counts ?? EMPTY_REACTION_COUNTS;
}
