import * as z from 'zod';
import { publicSlideSchema } from './decks';
import { timestampSchema } from './fields';
import { leaderboardEntrySchema, publicRunSchema } from './pollRuns';

/** The fields of a session that its owner may change, besides the slide position. */
export const sessionSettingsSchema = z.object({
  isScreenBlank: z.boolean(),
  requiresQuestionApproval: z.boolean(),
  isSlideSharingEnabled: z.boolean(),
  areReactionsEnabled: z.boolean(),
  /** What a participant must enter as `displayName`. */
  identityRequirement: z.enum(['none', 'name', 'studentId']),
});
export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const DEFAULT_SESSION_SETTINGS: SessionSettings = {
  isScreenBlank: false,
  requiresQuestionApproval: false,
  isSlideSharingEnabled: true,
  areReactionsEnabled: true,
  identityRequirement: 'none',
};

export const sessionModeSchema = z.enum(['live', 'survey']);

/**
 * `sessions/{sessionId}`. The whole room listens to it, so only presenter actions change it
 * while it is live.
 */
export const sessionSchema = sessionSettingsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  code: z.string(),
  mode: sessionModeSchema,
  status: z.enum(['live', 'ended']),
  deckId: z.string().nullable(),
  revisionId: z.string().nullable(),
  pollSetId: z.string(),
  pageCount: z.int(),
  /** The session's own copy of the first slide, which outlives the deck. 480 px only. */
  coverImagePath: z.string().nullable(),

  currentSlide: z.int(),
  slide: publicSlideSchema.nullable(),
  nextImagePath: z.string().nullable(),
  /** Rules accept a slide change only if it adds 1, so a delayed write cannot undo a newer one. */
  slideVersion: z.int(),
  slideChangedByDeviceId: z.string().nullable(),

  /** Live: the latest run, open or closed, until it is dismissed. Survey: every run. */
  runs: z.array(publicRunSchema),
  /** The open run's poll in live mode. */
  activePollId: z.string().nullable(),
  leaderboard: z.array(leaderboardEntrySchema),
  pinnedQuestion: z.object({ id: z.string(), text: z.string() }).nullable(),

  audienceLimit: z.int(),
  canRecord: z.boolean(),
  /** A phone may still submit a recording of this session, so its revision stays pinned. */
  isAwaitingRecording: z.boolean(),

  startedAt: timestampSchema,
  lastActiveAt: timestampSchema,
  /** A survey's closing date. */
  closesAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** 0 while live: read `metrics/audience` until the session ends. */
  audienceCount: z.int(),
  peakAudience: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

/** `sessions/{sessionId}/metrics/audience` */
export const audienceMetricsSchema = z.object({
  audienceCount: z.int(),
  peakAudience: z.int(),
  /** Everyone who was ever admitted. */
  joinedCount: z.int(),
  /** People who are retrying because the session is full. */
  waitingCount: z.int(),
  /** People who answered, asked or reacted. */
  engagedCount: z.int(),
  answeredCount: z.int(),
  askedCount: z.int(),
});
export type AudienceMetrics = z.infer<typeof audienceMetricsSchema>;

/** `sessions/{sessionId}/participants/{participantId}` */
export const participantSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  /** `displayName` was entered as a student id. The session's requirement can change afterwards. */
  isStudentId: z.boolean().default(false),
  isBlocked: z.boolean(),
  joinedAt: timestampSchema,
  lastSeenAt: timestampSchema,
});
export type Participant = z.infer<typeof participantSchema>;

export type Identity = Pick<Participant, 'displayName' | 'isStudentId'>;

/** A student id also serves as a required name, since asking again would replace it. */
export function meetsIdentityRequirement(
  { displayName, isStudentId }: Identity,
  requirement: SessionSettings['identityRequirement'],
): boolean {
  if (requirement === 'studentId') return isStudentId;
  return requirement === 'none' || displayName !== null;
}

/** `projectors/{uid}` */
export const projectorSchema = z.object({ sessionId: z.string().nullable() });

/** True also for a survey past its closing date that the schedule has not ended yet. */
export function hasSessionEnded(
  session: Pick<Session, 'status' | 'closesAt'>,
  serverTimeMs: number,
): boolean {
  return (
    session.status === 'ended' || (session.closesAt !== null && session.closesAt <= serverTimeMs)
  );
}
