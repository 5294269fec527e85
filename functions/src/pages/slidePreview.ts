import { getSlideImageUrl } from '@cuelight/domain/mediaPaths';
import type { Response } from 'express';
import { onRequest } from 'firebase-functions/https';
import { getWebUrl } from '../core/configuration';
import { getMediaUrl } from '../media/mediaConfiguration';
import { createPageHandler } from './createPageHandler';
import { parseLinkPath } from './parseLinkPath';
import { resolveLink } from './resolveLink';

const PREVIEW_PATH_PATTERN = /^\/slide-preview\/(.+)\.jpg$/;
const PREVIEW_LONG_EDGE_PIXELS = 1200;
/** Short, so that the image stops being served soon after slide sharing is turned off. */
const PREVIEW_CACHE_CONTROL = 'public, max-age=300';
const PREVIEW_LIMITS = { maxRequestsPerMinute: 120, loadTimeoutMs: 20_000 };

export function getSlidePreviewUrl(code: string, slideIndex: number): string {
  return `${getWebUrl()}/slide-preview/${code}/${slideIndex + 1}.jpg`;
}

async function createPreviewImage(imagePath: string): Promise<Buffer> {
  const url = getSlideImageUrl(getMediaUrl(), imagePath, 1920);
  const response = await fetch(url, { signal: AbortSignal.timeout(PREVIEW_LIMITS.loadTimeoutMs) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { default: sharp } = await import('sharp');
  return sharp(await response.arrayBuffer())
    .resize(PREVIEW_LONG_EDGE_PIXELS, PREVIEW_LONG_EDGE_PIXELS, { fit: 'inside' })
    .jpeg()
    .toBuffer();
}

/** null unless the slide's own link shows the slide. */
async function loadPreviewImage(path: string): Promise<Buffer | null> {
  const codeAndSlideNumber = PREVIEW_PATH_PATTERN.exec(path)?.[1];
  if (codeAndSlideNumber === undefined) return null;
  const state = await resolveLink(parseLinkPath(`/s/${codeAndSlideNumber}`));
  return state.kind === 'slide' ? createPreviewImage(state.slide.imagePath) : null;
}

async function sendPreviewImage(response: Response, image: Buffer | null): Promise<void> {
  if (image === null) response.set('Cache-Control', 'no-store').sendStatus(404);
  else response.set('Cache-Control', PREVIEW_CACHE_CONTROL).type('jpeg').send(image);
}

/** Serves the `og:image` of a slide link as JPEG, because LinkedIn does not show WebP. */
export const slidePreview = onRequest(
  // The request limit is per instance, so `maxInstances` bounds the load on the media server.
  { invoker: 'public', memory: '512MiB', concurrency: 8, maxInstances: 2 },
  createPageHandler({ loadData: loadPreviewImage, sendData: sendPreviewImage }, PREVIEW_LIMITS),
);
