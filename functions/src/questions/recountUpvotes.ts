import { getSessionDocumentPath, getUpvotesPath } from '@cuelight/domain/firestorePaths';
import type { RecountResult } from '../core/coalesceRecount';
import { countAtSameTime, storeRecount } from '../core/counts';
import { getAdminFirestore } from '../core/firebaseAdmin';

export async function recountUpvotes(
  sessionId: string,
  questionId: string,
): Promise<RecountResult> {
  const { counts, readTime } = await countAtSameTime([
    getAdminFirestore().collection(getUpvotesPath(sessionId, questionId)),
  ]);
  const [upvotes] = counts;
  // Every open question list reads each write, so an unchanged count is not written.
  await storeRecount(
    getSessionDocumentPath(sessionId, 'questions', questionId),
    readTime,
    (stored) => (stored.exists && stored.get('upvotes') !== upvotes ? { upvotes } : null),
  );
  return { readTimeMs: readTime.toMillis(), isBurst: false };
}
