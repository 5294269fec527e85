import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { AUDIENCE_REFRESH_INTERVAL_MS } from '@cuelight/domain/limits';
import { refreshAudienceCountOperation } from '@cuelight/domain/operations/sessions';
import {
  audienceMetricsSchema,
  type AudienceMetrics,
  type Session,
} from '@cuelight/domain/sessions';
import type { RecountResult } from '../core/coalesceRecount';
import { countAtSameTime, storeRecount } from '../core/counts';
import { countDocuments, parseSnapshot } from '../core/documents';
import { implementOperation } from '../core/implementOperation';
import { queryRecentlySeen } from './presence';
import { getOwnedSession, getSessionCollection } from './sessionLookup';

export const EMPTY_AUDIENCE_METRICS: AudienceMetrics = {
  audienceCount: 0,
  peakAudience: 0,
  joinedCount: 0,
  waitingCount: 0,
  engagedCount: 0,
  answeredCount: 0,
  askedCount: 0,
};

export function countPresentParticipants(sessionId: string): Promise<number> {
  return countDocuments(queryRecentlySeen(sessionId, 'participants'));
}

/** Updates `metrics/audience` and stores a sample for the summary's chart. */
export async function recountAudience(session: Session): Promise<RecountResult> {
  const activity = getSessionCollection(session.id, 'activity');
  const { counts, readTime } = await countAtSameTime([
    queryRecentlySeen(session.id, 'participants'),
    getSessionCollection(session.id, 'participants'),
    queryRecentlySeen(session.id, 'waitingParticipants'),
    activity,
    activity.where('hasAnswered', '==', true),
    activity.where('hasAsked', '==', true),
  ]);
  const [presentCount = 0, joinedCount, waitingCount, engagedCount, answeredCount, askedCount] =
    counts;
  // A join past the limit is counted until joinSession has undone it.
  const audienceCount = Math.min(presentCount, session.audienceLimit);

  await storeRecount(getAudienceMetricsPath(session.id), readTime, (stored) => {
    if (!stored.exists) return null;
    const { peakAudience } = parseSnapshot(audienceMetricsSchema, stored);
    return {
      audienceCount,
      peakAudience: Math.max(peakAudience, audienceCount),
      joinedCount,
      waitingCount,
      engagedCount,
      answeredCount,
      askedCount,
    };
  });

  if (session.status === 'live') {
    const sampleId = Math.floor(readTime.toMillis() / AUDIENCE_REFRESH_INTERVAL_MS);
    await getSessionCollection(session.id, 'audienceSamples')
      .doc(String(sampleId))
      .set({ sampledAt: readTime, audienceCount });
  }
  return { readTimeMs: readTime.toMillis(), isBurst: false };
}

export const refreshAudienceCount = implementOperation(
  refreshAudienceCountOperation,
  async ({ sessionId }, caller) => {
    const session = await getOwnedSession(sessionId, caller.uid);
    if (session.status === 'live') await recountAudience(session);
    return { serverTimeMs: Date.now() };
  },
);
