import type { Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { sendUnavailablePage } from './sendPage';

const PAGE_LIMITS = {
  /** For each IP address, which a whole venue may share, on each instance. */
  maxRequestsPerMinute: 6_000,
  /** While Firestore is down, the Admin SDK can retry for longer than Hosting waits. */
  loadTimeoutMs: 20_000,
};

// Each response draws its own delay, so that a room does not retry at once.
const MIN_RETRY_DELAY_SECONDS = 5;
const MAX_RETRY_DELAY_SECONDS = 15;

export interface PageRoute<Data> {
  loadData(path: string): Promise<Data>;
  sendData(response: Response, data: Data, path: string): Promise<void>;
}

function getClientAddress(request: Request): string {
  // Behind Hosting the peer is its CDN, which names the client in this header.
  return request.header('fastly-client-ip') ?? request.ip ?? 'unknown';
}

function rejectOnTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => reject(new Error(`No result in ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}

/** Serves `route`. Over the rate limit or on a failure, it responds with a page that retries. */
export function createPageHandler<Data>(route: PageRoute<Data>, limits = PAGE_LIMITS) {
  const rateLimiter = new RateLimiterMemory({ points: limits.maxRequestsPerMinute, duration: 60 });

  return async (request: Request, response: Response): Promise<void> => {
    const retryDelaySeconds = randomInt(MIN_RETRY_DELAY_SECONDS, MAX_RETRY_DELAY_SECONDS + 1);
    const { consumedPoints } = await rateLimiter.penalty(getClientAddress(request));
    if (consumedPoints > limits.maxRequestsPerMinute) {
      await sendUnavailablePage(response, 429, retryDelaySeconds);
      return;
    }
    try {
      const data = await rejectOnTimeout(route.loadData(request.path), limits.loadTimeoutMs);
      await route.sendData(response, data, request.path);
    } catch (error) {
      logger.error('Serving a page failed', error);
      await sendUnavailablePage(response, 503, retryDelaySeconds);
    }
  };
}
