import { afterEach, expect, it, vi } from 'vitest';
import { createId } from '../../../test/support/clients';
import { consumeRateLimit } from './consumeRateLimit';

const WINDOW_MS = 60_000;

const createRateLimit = () => ({ key: createId(), maxRequestCount: 1, windowMs: WINDOW_MS });

afterEach(() => vi.useRealTimers());

it('admits only maxRequestCount of concurrent requests', async () => {
  const rateLimit = createRateLimit();

  const results = await Promise.allSettled([1, 2].map(() => consumeRateLimit(rateLimit)));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'rateLimited' } },
  ]);
});

it('counts a repeated requestId once', async () => {
  const request = { ...createRateLimit(), requestId: createId() };
  await consumeRateLimit(request);

  await expect(consumeRateLimit(request)).resolves.toBeUndefined();
});

it('admits a request again after windowMs', async () => {
  const rateLimit = createRateLimit();
  await consumeRateLimit(rateLimit);

  vi.setSystemTime(Date.now() + WINDOW_MS);

  await expect(consumeRateLimit(rateLimit)).resolves.toBeUndefined();
});
