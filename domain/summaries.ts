import * as z from 'zod';
import { leaderboardEntrySchema, pollResultsSchema } from './pollRuns';
import { pollDefinitionSchema } from './polls';
import { reactionCountsSchema } from './reactions';
import { sessionModeSchema } from './sessions';

const runSummarySchema = z.object({
  id: z.string(),
  ...pollDefinitionSchema.shape,
  ...pollResultsSchema.shape,
  slideIndex: z.int().nullable(),
  responseRatePercent: z.int(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

const slideSummarySchema = z.object({
  index: z.int(),
  durationMs: z.number(),
  reactionCounts: reactionCountsSchema,
  questionCount: z.int(),
  responseCount: z.int(),
  /** Mean audience while the slide was shown; null if no sample was taken then. */
  audienceCount: z.int().nullable(),
});
export type SlideSummary = z.infer<typeof slideSummarySchema>;

/** Times are epoch milliseconds. */
export const sessionSummarySchema = z.object({
  sessionId: z.string(),
  title: z.string(),
  mode: sessionModeSchema,
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  durationMs: z.number(),
  peakAudience: z.int(),
  joinedCount: z.int(),
  engagedCount: z.int(),
  questionCount: z.int(),
  leadCount: z.int(),
  runs: z.array(runSummarySchema),
  /** One entry for every slide of the deck, in order. */
  slides: z.array(slideSummarySchema),
  audienceSamples: z.array(z.object({ sampledAt: z.number(), audienceCount: z.int() })),
  leaderboard: z.array(leaderboardEntrySchema),
  feedback: z.object({
    /** `ratingCounts[i]` people gave rating `i + 1`. */
    ratingCounts: z.array(z.int()),
    comments: z.array(z.object({ rating: z.int(), text: z.string() })),
  }),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** An answer to a poll that is not anonymous. */
export const namedResponseSchema = z.object({
  participantId: z.string(),
  displayName: z.string().nullable(),
  choices: z.array(z.int()).nullable(),
  text: z.string().nullable(),
});
export type NamedResponse = z.infer<typeof namedResponseSchema>;
