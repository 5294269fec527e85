import { getResponseTotal } from '@cuelight/domain/pollStatistics';
import type { AudienceMetrics, Session } from '@cuelight/domain/sessions';
import { tCommon } from '../localization';

/** "180 of 214 answered", or only the number of answers without `metrics`. */
export function describeResponseCount(
  responseCount: number,
  mode: Session['mode'],
  metrics: AudienceMetrics | null | undefined,
): string {
  const audienceCount = mode === 'survey' ? metrics?.joinedCount : metrics?.audienceCount;
  const total = getResponseTotal(responseCount, audienceCount);
  return total === null
    ? tCommon('poll.answerCount', { count: responseCount })
    : tCommon('poll.answeredOf', { responseCount, total });
}
