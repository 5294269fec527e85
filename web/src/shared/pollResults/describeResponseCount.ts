import type { AudienceMetrics, Session } from '@cuelight/domain/sessions';
import { tCommon } from '../localization';

/** "180 of 214 answered", or only the number of answers without `metrics`. */
export function describeResponseCount(
  responseCount: number,
  mode: Session['mode'],
  metrics: AudienceMetrics | null | undefined,
): string {
  const audienceCount = mode === 'survey' ? metrics?.joinedCount : metrics?.audienceCount;
  if (!audienceCount) return tCommon('poll.answerCount', { count: responseCount });
  // People who answered and left are no longer counted as connected.
  const total = Math.max(audienceCount, responseCount);
  return tCommon('poll.answeredOf', { responseCount, total });
}
