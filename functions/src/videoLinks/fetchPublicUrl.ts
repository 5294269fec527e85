import fetch, { type Response } from 'node-fetch';
import { useAgent as createFilteringAgent } from 'request-filtering-agent';
import { isTrustedOrigin } from './videoConfiguration';

export const FETCH_LIMITS = {
  maxRedirectCount: 5,
  maxBodyBytes: 2 * 1024 * 1024,
  timeoutMs: 8_000,
};

/**
 * Fetches a URL that a user supplied. The address of every connection, after DNS resolution and at
 * each redirect, must be public, unless its origin is configured as trusted. `readResponse` runs
 * within the time limit, and whatever it leaves unread is not downloaded.
 */
export async function fetchPublicUrl<Result>(
  url: string,
  readResponse: (response: Response) => Promise<Result>,
  { maxRedirectCount, maxBodyBytes, timeoutMs } = FETCH_LIMITS,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      agent: ({ href }) => (isTrustedOrigin(href) ? false : createFilteringAgent(href)),
      follow: maxRedirectCount,
      size: maxBodyBytes,
      signal: controller.signal,
      headers: { 'User-Agent': 'Cuelight link preview' },
    });
    return await readResponse(response);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
