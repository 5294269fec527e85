import * as z from 'zod';
import { slideIndexSchema, timestampSchema } from './fields';
import { MAX_RECORDING_DURATION_MS } from './plans';

/** A pause, an interruption or a file rotation each start a new segment. */
export const MAX_SEGMENT_COUNT = 300;
/** Per recording, besides the first slide of each segment. */
export const MAX_SLIDE_CHANGE_COUNT = 3_000;
/** 90 minutes take 43 MB at the 64 kbit/s that the app requests; encoders may exceed that rate. */
export const MAX_AUDIO_BYTES = 200 * 1024 * 1024;
export const MAX_RECORDINGS_PER_SESSION = 50;
export const SHARE_SLUG_LENGTH = 22;

export const getRecordingPath = (recordingId: string) => `recordings/${recordingId}`;

export const shareSlugSchema = z.string().regex(new RegExp(`^[\\w-]{${SHARE_SLUG_LENGTH}}$`));

const audioTimeSchema = z.int().min(0).max(MAX_RECORDING_DURATION_MS);

/** Slide `index` is on screen from `atMs` until the next change. */
export const slideChangeSchema = z.object({ index: slideIndexSchema, atMs: audioTimeSchema });
export type SlideChange = z.infer<typeof slideChangeSchema>;

/** One audio file. The times in `slideTimeline` count from the start of that file. */
export const audioSegmentSchema = z.object({
  byteCount: z.int().min(1),
  /** The phone's estimate, for display. Rendering measures the file. */
  durationMs: audioTimeSchema,
  slideTimeline: z.array(slideChangeSchema).min(1),
});
export type AudioSegment = z.infer<typeof audioSegmentSchema>;

export const audioSegmentListSchema = z
  .array(audioSegmentSchema)
  .min(1)
  .max(MAX_SEGMENT_COUNT)
  .refine(
    (segments) => sumByteCounts(segments) <= MAX_AUDIO_BYTES,
    `Total byteCount exceeds ${MAX_AUDIO_BYTES}`,
  )
  .refine(
    (segments) => countSlideChanges(segments) <= MAX_SLIDE_CHANGE_COUNT,
    `More than ${MAX_SLIDE_CHANGE_COUNT} slide changes`,
  );

export const chapterSchema = z.object({
  slideIndex: z.int(),
  atMs: z.int(),
  /** The slide's heading; empty if it has no text. */
  title: z.string(),
  /** The recording's own copy of the slide, which outlives the deck. 480 px only. */
  imagePath: z.string(),
});
export type Chapter = z.infer<typeof chapterSchema>;

const renderErrorSchema = z.enum(['audioUnreadable', 'renderFailed']);

/** The server first hears of a recording when it is submitted, so `recording` is local only. */
export const serverRecordingStatusSchema = z.enum(['uploading', 'rendering', 'ready', 'failed']);
export type RecordingStatus = 'recording' | z.infer<typeof serverRecordingStatusSchema>;

/** `recordings/{recordingId}`. Only the server writes it. */
export const recordingSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  sessionId: z.string(),
  deckId: z.string().nullable(),
  revisionId: z.string().nullable(),
  title: z.string(),
  status: serverRecordingStatusSchema,
  error: renderErrorSchema.nullable(),
  segments: z.array(audioSegmentSchema),
  durationMs: z.int(),

  /** Each request to render has a new id, so a job that was superseded cannot write its result. */
  renderId: z.string().nullable(),
  isRenderClaimed: z.boolean(),
  videoPath: z.string().nullable(),
  /** The base path of the first frame: see `getPosterFilePath` and `getImageFilePath` (480 px). */
  posterImagePath: z.string().nullable(),
  chapters: z.array(chapterSchema),
  /** Segments that the video omits because ffmpeg could not read them. Their files are kept. */
  unreadableSegmentCount: z.int(),

  shareSlug: z.string().nullable(),
  recordedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Recording = z.infer<typeof recordingSchema>;

/** What anyone with the share link may see. */
export const sharedRecordingSchema = z.object({
  shareSlug: z.string(),
  title: z.string(),
  recordedAtMs: z.number(),
  durationMs: z.int(),
  /** Signed, and valid for a limited time. */
  videoUrl: z.string(),
  posterUrl: z.string(),
  chapters: z.array(chapterSchema.omit({ imagePath: true }).extend({ thumbnailUrl: z.string() })),
});
export type SharedRecording = z.infer<typeof sharedRecordingSchema>;

/** A JPEG, because several link preview crawlers do not read WebP. */
export function getPosterFilePath(posterImagePath: string): string {
  return `${posterImagePath}.jpg`;
}

export function sumByteCounts(segments: readonly { byteCount: number }[]): number {
  return segments.reduce((total, segment) => total + segment.byteCount, 0);
}

export function sumDurationsMs(segments: readonly { durationMs: number }[]): number {
  return segments.reduce((total, segment) => total + segment.durationMs, 0);
}

export function countSlideChanges(segments: readonly { slideTimeline: SlideChange[] }[]): number {
  return segments.reduce((total, segment) => total + segment.slideTimeline.length - 1, 0);
}
