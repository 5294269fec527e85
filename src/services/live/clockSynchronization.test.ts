import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startClockSynchronization } from './clockSynchronization';

const INTERVAL_MS = 10_000;
const SERVER_OFFSET_MS = -3_600_000;

const waitForTimer = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Returns the offsets reported for `requests`, which run one per interval; `null` fails. */
async function measureOffsets(...requests: ({ requestMs: number; replyMs: number } | null)[]) {
  const offsets: number[] = [];
  const durationMs = requests.length * INTERVAL_MS - 1;
  const stop = startClockSynchronization({
    intervalMs: INTERVAL_MS,
    onClockOffset: (offsetMs) => offsets.push(offsetMs),
    requestServerTime: async () => {
      const request = requests.shift();
      if (!request) {
        throw new Error('The server is unreachable');
      }
      await waitForTimer(request.requestMs);
      const serverTimeMs = Date.now() + SERVER_OFFSET_MS;
      await waitForTimer(request.replyMs);
      return { serverTimeMs };
    },
  });
  await vi.advanceTimersByTimeAsync(durationMs);
  stop();
  return offsets;
}

describe('startClockSynchronization', () => {
  const fastRequest = { requestMs: 100, replyMs: 100 };
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('allows for the time that the reply took', async () => {
    expect(await measureOffsets(fastRequest)).toEqual([SERVER_OFFSET_MS]);
  });

  it('keeps an accurate estimate when a later round trip is slow', async () => {
    const slowRequest = { requestMs: 6_000, replyMs: 100 };
    expect(await measureOffsets(fastRequest, slowRequest)).toEqual([SERVER_OFFSET_MS]);
  });

  it('tries again after a failure', async () => {
    expect(await measureOffsets(null, fastRequest)).toEqual([SERVER_OFFSET_MS]);
  });
});
