import * as z from 'zod';
import { createRequiredTextSchema, timestampSchema } from './fields';
import { MAX_OPEN_ANSWER_LENGTH } from './limits';
import { pollDefinitionSchema } from './polls';

export const pollResultsSchema = z.object({
  responseCount: z.int(),
  /** `counts[i]` is the number of responses whose choices include `i`. */
  counts: z.array(z.int()),
  /** The newest open answers that are not hidden, newest first. */
  recentAnswers: z.array(z.object({ id: z.string(), text: z.string() })),
  /** The most frequent open answers of a word cloud, most frequent first. */
  terms: z.array(z.object({ text: z.string(), count: z.int() })),
});
export type PollResults = z.infer<typeof pollResultsSchema>;

const runStateSchema = z.object({
  id: z.string(),
  pollId: z.string(),
  state: z.enum(['open', 'closed']),
  openedAt: timestampSchema,
  /** Rules refuse responses from this server time on, even while `state` is still `open`. */
  closesAt: timestampSchema.nullable(),
  areResultsShown: z.boolean(),
});

/** `sessions/{sessionId}/pollRuns/{runId}`, read by the presenter only. */
export const pollRunSchema = z.object({
  ...pollDefinitionSchema.shape,
  ...runStateSchema.shape,
  ...pollResultsSchema.shape,
  /** Position among the session's runs. */
  order: z.int(),
  slideIndex: z.int().nullable(),
  closedAt: timestampSchema.nullable(),
  isRevealed: z.boolean(),
});
export type PollRun = z.infer<typeof pollRunSchema>;

/** A run as the session document shows it to the audience. */
export const publicRunSchema = z.object({
  ...pollDefinitionSchema.omit({ quiz: true, showResultsToAudience: true }).shape,
  ...runStateSchema.shape,
  isQuiz: z.boolean(),
  /** null until the presenter reveals the answer. */
  correctChoices: z.array(z.int()).nullable(),
});
export type PublicRun = z.infer<typeof publicRunSchema>;

/**
 * `sessions/{sessionId}/publicResults/{runId}` for the audience, and
 * `sessions/{sessionId}/projectorResults/{runId}`, which is exact and always has `responseCount`.
 * `results` is null while results are hidden.
 */
export const publicResultsSchema = z.object({ results: pollResultsSchema.nullable() });
export const projectorResultsSchema = publicResultsSchema.extend({ responseCount: z.int() });

export const openAnswerTextSchema = createRequiredTextSchema(MAX_OPEN_ANSWER_LENGTH);

/** `sessions/{sessionId}/pollRuns/{runId}/responses/{participantId}` */
export const responseSchema = z.object({
  id: z.string(),
  choices: z.array(z.int()).nullable(),
  text: z.string().nullable(),
  idempotencyKey: z.string(),
  /** The client writes false; the server sets it once it has copied `text` to `openAnswers`. */
  isPublished: z.boolean(),
  createdAt: timestampSchema,
});
export type PollResponse = z.infer<typeof responseSchema>;

/** `sessions/{sessionId}/pollRuns/{runId}/openAnswers/{answerId}` */
export const openAnswerSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Always null in an anonymous poll. */
  displayName: z.string().nullable(),
  isHidden: z.boolean(),
  createdAt: timestampSchema,
});
export type OpenAnswer = z.infer<typeof openAnswerSchema>;

/** `sessions/{sessionId}/scores/{participantId}`; absent until a quiz they answered is revealed. */
export const scoreSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  score: z.int(),
  rank: z.int(),
  /** 0 for a wrong answer; no entry for a run that the participant did not answer. */
  pointsByRunId: z.record(z.string(), z.int()),
});
export type Score = z.infer<typeof scoreSchema>;

export const leaderboardEntrySchema = scoreSchema.omit({ pointsByRunId: true });
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
