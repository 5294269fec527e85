import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from './errors';

/** Returns a function that counts one request for `key` and throws a 429 error past the limit. */
export function createRateLimiter(requestsPerMinute: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new HttpError(429, `More than ${requestsPerMinute} requests in one minute`)
        : error;
    }
  };
}
