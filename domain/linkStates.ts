import * as z from 'zod';
import { publicSlideSchema } from './decks';
import { sessionSchema } from './sessions';

/** `/link-state/j/CODE` returns as JSON the state that the page `/j/CODE` has embedded. */
export const LINK_STATE_PATH_PREFIX = '/link-state';

const sessionNameSchema = sessionSchema.pick({ code: true, title: true });

const liveLinkSchema = sessionNameSchema.extend({
  kind: z.literal('live'),
  identityRequirement: sessionSchema.shape.identityRequirement,
  isFull: z.boolean(),
  pageCount: z.int(),
  /** null with no deck, while the screen is blank, and for someone who may be refused. */
  slide: publicSlideSchema.nullable(),
});
export type LiveLink = z.infer<typeof liveLinkSchema>;

const endedLinkSchema = sessionNameSchema.extend({
  kind: z.literal('ended'),
  recording: z
    .object({ shareSlug: z.string(), durationMs: z.number(), posterUrl: z.string() })
    .nullable(),
});
export type EndedLink = z.infer<typeof endedLinkSchema>;

const slideLinkSchema = sessionNameSchema.extend({
  kind: z.literal('slide'),
  isLive: z.boolean(),
  pageCount: z.int(),
  slide: publicSlideSchema,
});
export type SlideLink = z.infer<typeof slideLinkSchema>;

/** What anyone who has a session, slide or permanent link may see. It never has the session id. */
export const linkStateSchema = z.discriminatedUnion('kind', [
  liveLinkSchema,
  endedLinkSchema,
  slideLinkSchema,
  z.object({ kind: z.literal('slideUnavailable'), code: z.string() }),
  z.object({ kind: z.literal('waiting'), title: z.string() }),
  z.object({ kind: z.literal('unknownCode') }),
  z.object({ kind: z.literal('unknownLink') }),
]);
export type LinkState = z.infer<typeof linkStateSchema>;
