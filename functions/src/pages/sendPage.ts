import type { Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { getWebUrl } from '../core/configuration';
import { renderPageHtml, type PageContent } from './renderPageHtml';

// A shell names hashed assets that the next deployment removes, so it is kept only briefly.
const SHELL_CACHE_DURATION_MS = 5_000;
const SHELL_FETCH_TIMEOUT_MS = 10_000;
const FALLBACK_UNAVAILABLE_HTML =
  '<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">' +
  '<title>Cuelight</title><p>Cuelight is busy right now. This page tries again by itself.</p>';

const shellCache = new Map<string, { html: Promise<string>; expiresAtMs: number }>();

async function fetchShell(shellName: string): Promise<string> {
  const url = `${getWebUrl()}/${shellName}`;
  const response = await fetch(url, { signal: AbortSignal.timeout(SHELL_FETCH_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.text();
}

function getShell(shellName: string): Promise<string> {
  const cached = shellCache.get(shellName);
  if (cached && Date.now() < cached.expiresAtMs) return cached.html;
  const html = fetchShell(shellName).catch((error: unknown) => {
    shellCache.delete(shellName);
    throw error;
  });
  shellCache.set(shellName, { html, expiresAtMs: Date.now() + SHELL_CACHE_DURATION_MS });
  return html;
}

/** Responds with a page that the browser reloads after `retryDelaySeconds`. */
export async function sendUnavailablePage(
  response: Response,
  status: 429 | 503,
  retryDelaySeconds: number,
): Promise<void> {
  const html = await getShell('unavailable').catch((error: unknown) => {
    logger.error('Fetching the shell of the unavailable page failed', error);
    return FALLBACK_UNAVAILABLE_HTML;
  });
  const delay = String(retryDelaySeconds);
  response
    .status(status)
    .set({ 'Cache-Control': 'no-store', 'Retry-After': delay, Refresh: delay })
    .type('html')
    .send(html);
}

/** The preview image of a link that may not show a slide. */
export function getDefaultPreviewImageUrl(): string {
  return `${getWebUrl()}/link-preview.png`;
}

/** Responds with `web/<shellName>.html`, filled with `content`. */
export async function sendPage(
  response: Response,
  shellName: string,
  content: PageContent,
  status = 200,
): Promise<void> {
  const html = renderPageHtml(await getShell(shellName), content);
  response
    .status(status)
    .set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' })
    .type('html')
    .send(html);
}
