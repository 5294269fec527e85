import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { COUNTED_REACTION_KINDS } from '@cuelight/domain/reactions';
import type { RecountResult } from '../core/coalesceRecount';
import { countAtSameTime, storeRecount } from '../core/counts';
import { getSessionCollection } from '../sessions/sessionLookup';

export async function recountReactions(
  sessionId: string,
  slideIndex: number,
): Promise<RecountResult> {
  const reactions = getSessionCollection(sessionId, 'reactions').where(
    'slideIndex',
    '==',
    slideIndex,
  );
  const { counts: allCounts, readTime } = await countAtSameTime([
    reactions,
    ...COUNTED_REACTION_KINDS.map((kind) => reactions.where('kind', '==', kind)),
  ]);
  const [totalCount, ...kindCounts] = allCounts;
  const counts = Object.fromEntries(
    COUNTED_REACTION_KINDS.map((kind, index) => [kind, kindCounts[index]]),
  );
  // A totalCount of 0 means that the session was deleted before this event arrived.
  await storeRecount(
    getSessionDocumentPath(sessionId, 'reactionCounts', slideIndex),
    readTime,
    () => (totalCount === 0 ? null : { counts }),
  );
  return { readTimeMs: readTime.toMillis(), isBurst: false };
}
