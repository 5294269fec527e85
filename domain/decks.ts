import * as z from 'zod';
import { timestampSchema } from './fields';

export const sourceTypeSchema = z.enum(['pdf', 'pptx', 'key']);
export type SourceType = z.infer<typeof sourceTypeSchema>;

export const conversionErrorSchema = z.enum([
  'corrupt',
  'passwordProtected',
  'tooManyPages',
  'resourceLimitExceeded',
  'conversionFailed',
  'converterUnavailable',
]);
export type ConversionError = z.infer<typeof conversionErrorSchema>;

/** What a successful conversion could not keep. */
export const conversionNoticeSchema = z.enum([
  'animationsFlattened',
  'embeddedVideosFlattened',
  'lowResolutionSlides',
  'videoLinksDropped',
]);
export type ConversionNotice = z.infer<typeof conversionNoticeSchema>;

/** The file that is being imported, first or as a replacement. */
export const pendingRevisionSchema = z.object({
  id: z.string(),
  status: z.enum(['uploading', 'processing', 'failed']),
  fileSize: z.int(),
  pageCount: z.int(),
  convertedPageCount: z.int(),
  error: conversionErrorSchema.nullable(),
  updatedAt: timestampSchema,
});
export type PendingRevision = z.infer<typeof pendingRevisionSchema>;

/**
 * `decks/{deckId}`. Until `revisionId` is set, `status` and `error` mirror `pendingRevision`.
 * After that the deck stays `ready`, whatever happens to a replacement.
 */
export const deckSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  sourceType: sourceTypeSchema.nullable(),
  fileSize: z.int(),
  status: z.enum(['uploading', 'processing', 'ready', 'failed']),
  pageCount: z.int(),
  error: conversionErrorSchema.nullable(),
  notices: z.array(conversionNoticeSchema),
  revisionId: z.string().nullable(),
  pendingRevision: pendingRevisionSchema.nullable(),
  coverImagePath: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Deck = z.infer<typeof deckSchema>;

export const slideVideoSchema = z.object({
  url: z.string(),
  title: z.string(),
  thumbnailUrl: z.string().nullable(),
});
export type SlideVideo = z.infer<typeof slideVideoSchema>;

/** The part of a slide that the audience may see. Parsing a `Slide` with it drops the notes. */
export const publicSlideSchema = z.object({
  index: z.int(),
  imagePath: z.string(),
  width: z.int(),
  height: z.int(),
  text: z.string(),
  video: slideVideoSchema.nullable(),
});
export type PublicSlide = z.infer<typeof publicSlideSchema>;

/** `decks/{deckId}/revisions/{revisionId}/slides/{index}` */
export const slideSchema = publicSlideSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  speakerNotes: z.string(),
  isLowResolution: z.boolean(),
});
export type Slide = z.infer<typeof slideSchema>;
