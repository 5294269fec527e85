import { timestampSchema } from '@cuelight/domain/fields';
import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { FEEDBACK_RATINGS, MAX_LEADERBOARD_ENTRY_COUNT } from '@cuelight/domain/limits';
import { getPercentage } from '@cuelight/domain/pollStatistics';
import { leaderboardEntrySchema } from '@cuelight/domain/pollRuns';
import { questionSchema } from '@cuelight/domain/questions';
import { reactionCountsDocumentSchema } from '@cuelight/domain/reactions';
import { audienceMetricsSchema, type Session } from '@cuelight/domain/sessions';
import type { SessionSummary } from '@cuelight/domain/summaries';
import * as z from 'zod';
import { countDocuments, getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { listRuns } from '../polls/runDocuments';
import { getSessionCollection } from '../sessions/sessionLookup';
import { listFeedback } from './feedback';
import { summarizeSlides, type SlideActivity } from './summarizeSlides';

const MAX_AUDIENCE_SAMPLE_COUNT = 120;
const MAX_COMMENT_COUNT = 500;

const visitSchema = z.object({ slideIndex: z.int(), shownAt: timestampSchema });
const sampleSchema = z.object({ sampledAt: timestampSchema, audienceCount: z.int() });

/** Keeps the highest sample of each group, so that the chart reaches the peak. */
function downsampleAudience(samples: SlideActivity['audienceSamples']) {
  const groupSize = Math.max(1, Math.ceil(samples.length / MAX_AUDIENCE_SAMPLE_COUNT));
  return Array.from({ length: Math.ceil(samples.length / groupSize) }, (_, groupIndex) =>
    samples
      .slice(groupIndex * groupSize, (groupIndex + 1) * groupSize)
      .reduce((highest, sample) =>
        sample.audienceCount > highest.audienceCount ? sample : highest,
      ),
  );
}

export async function buildSummary(session: Session): Promise<SessionSummary> {
  const sessionId = session.id;
  const [
    metrics,
    runs,
    visits,
    audienceSamples,
    reactionCounts,
    questions,
    leaderboard,
    feedback,
    leadCount,
  ] = await Promise.all([
    getDocument(audienceMetricsSchema, getAudienceMetricsPath(sessionId)),
    listRuns(sessionId),
    queryDocuments(visitSchema, getSessionCollection(sessionId, 'slideVisits').orderBy('shownAt')),
    queryDocuments(
      sampleSchema,
      getSessionCollection(sessionId, 'audienceSamples').orderBy('sampledAt'),
    ),
    queryDocuments(reactionCountsDocumentSchema, getSessionCollection(sessionId, 'reactionCounts')),
    queryDocuments(
      questionSchema.pick({ slideIndex: true }),
      getSessionCollection(sessionId, 'questions').select('slideIndex'),
    ),
    queryDocuments(
      leaderboardEntrySchema,
      getSessionCollection(sessionId, 'scores').orderBy('rank').limit(MAX_LEADERBOARD_ENTRY_COUNT),
    ),
    listFeedback(sessionId),
    countDocuments(getAdminFirestore().collection('leads').where('sessionId', '==', sessionId)),
  ]);
  const endedAt = session.endedAt ?? Date.now();
  const audienceSize = session.mode === 'survey' ? metrics.joinedCount : metrics.peakAudience;
  const { pageCount } = session;

  return {
    sessionId,
    title: session.title,
    mode: session.mode,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    durationMs: endedAt - session.startedAt,
    peakAudience: metrics.peakAudience,
    joinedCount: metrics.joinedCount,
    engagedCount: metrics.engagedCount,
    questionCount: questions.length,
    leadCount,
    runs: runs.map((run) => ({
      ...run,
      responseRatePercent: getPercentage(run.responseCount, audienceSize),
    })),
    slides: summarizeSlides({
      pageCount,
      endedAt,
      visits,
      audienceSamples,
      reactionCounts,
      questions,
      runs,
    }),
    audienceSamples: downsampleAudience(audienceSamples),
    leaderboard,
    feedback: {
      ratingCounts: FEEDBACK_RATINGS.map(
        (rating) => feedback.filter((entry) => entry.rating === rating).length,
      ),
      comments: feedback
        .flatMap(({ rating, comment }) => (comment === null ? [] : [{ rating, text: comment }]))
        .slice(0, MAX_COMMENT_COUNT),
    },
  };
}
