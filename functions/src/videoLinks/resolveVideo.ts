import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import type { SlideVideo } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '@cuelight/domain/limits';
import {
  getVideoPageUrl,
  parseVideoLink,
  type HostedVideoLink,
  type VideoLink,
} from '@cuelight/domain/videoLinks';
import * as logger from 'firebase-functions/logger';
import type { Response } from 'node-fetch';
import * as z from 'zod';
import { fetchPublicUrl } from './fetchPublicUrl';
import { parseOpenGraph } from './parseOpenGraph';
import { getOEmbedUrl, isTrustedOrigin } from './videoConfiguration';

const REFUSAL_STATUSES = [400, 401, 403, 404];
// Object stores often serve a video without a specific type.
const VIDEO_CONTENT_TYPE_PATTERN = /^(video\/|(application|binary)\/octet-stream)/i;

const oEmbedSchema = z.object({
  title: z.string().optional(),
  thumbnail_url: z.string().optional(),
  /** Vimeo answers 200 with 403 here for a video that only some domains may embed. */
  domain_status_code: z.number().default(200),
});

function createNotAvailableError(reason: string): OperationError {
  return new OperationError('videoNotAvailable', reason);
}

/** Browsers and phones refuse plain HTTP media on a secure page. */
function isLoadableUrl(url: string): boolean {
  return (
    url.length <= MAX_URL_LENGTH &&
    URL.canParse(url) &&
    (new URL(url).protocol === 'https:' || isTrustedOrigin(url))
  );
}

function createSlideVideo(url: string, title?: string, thumbnailUrl?: string): SlideVideo {
  return {
    url,
    title: [...(title?.trim() || url)].slice(0, MAX_TITLE_LENGTH).join(''),
    thumbnailUrl: thumbnailUrl && isLoadableUrl(thumbnailUrl) ? thumbnailUrl : null,
  };
}

/** Every failure looks the same to the caller, so replies reveal nothing about other networks. */
async function fetchUserUrl<Result>(
  url: string,
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  if (!isLoadableUrl(url)) throw createNotAvailableError('url is not an HTTPS URL');
  try {
    return await fetchPublicUrl(url, (response) => {
      if (!response.ok) throw new Error(`status is ${response.status}`);
      return readResponse(response);
    });
  } catch (error) {
    logger.info(`Fetching a video link failed: ${error}`);
    throw createNotAvailableError('url cannot be fetched');
  }
}

async function resolveHostedVideo(link: HostedVideoLink): Promise<SlideVideo> {
  const query = new URLSearchParams({
    url: getVideoPageUrl({ ...link, startSeconds: 0 }),
    format: 'json',
  });
  const oEmbed = await fetchPublicUrl(`${getOEmbedUrl(link.provider)}?${query}`, async (reply) => {
    if (REFUSAL_STATUSES.includes(reply.status)) return null;
    if (!reply.ok) throw new Error(`status is ${reply.status}`);
    return oEmbedSchema.parse(await reply.json());
  }).catch((cause: unknown) => {
    throw new OperationError('unavailable', `${link.provider} oEmbed failed: ${cause}`, { cause });
  });
  if (oEmbed?.domain_status_code !== 200) {
    throw createNotAvailableError(`${link.provider} refuses to embed videoId ${link.videoId}`);
  }
  return createSlideVideo(getVideoPageUrl(link), oEmbed.title, oEmbed.thumbnail_url);
}

async function resolveVideoFile(url: string): Promise<SlideVideo> {
  const contentType = await fetchUserUrl(url, async ({ headers }) => headers.get('content-type'));
  if (!VIDEO_CONTENT_TYPE_PATTERN.test(contentType ?? '')) {
    throw createNotAvailableError('url is not a video file');
  }
  return createSlideVideo(url, unescape(posix.parse(new URL(url).pathname).name));
}

function resolveVideoLink(link: VideoLink): Promise<SlideVideo> {
  return link.provider === 'file' ? resolveVideoFile(link.url) : resolveHostedVideo(link);
}

/** Any other page is accepted if its Open Graph tags name a video that can be played. */
async function resolveVideoPage(url: string): Promise<SlideVideo> {
  const page = parseOpenGraph(await fetchUserUrl(url, (response) => response.text()));
  const link = page.videoUrls.map(parseVideoLink).find((candidate) => candidate !== null);
  if (!link) throw createNotAvailableError('The page at url has no playable og:video');
  const video = await resolveVideoLink(link);
  const thumbnailUrl = page.imageUrl ?? video.thumbnailUrl ?? undefined;
  return createSlideVideo(video.url, page.title ?? video.title, thumbnailUrl);
}

/** Fails with `videoNotAvailable`, or with `unavailable` while YouTube or Vimeo does not answer. */
export function resolveVideo(text: string): Promise<SlideVideo> {
  const link = parseVideoLink(text);
  return link ? resolveVideoLink(link) : resolveVideoPage(text.trim());
}
