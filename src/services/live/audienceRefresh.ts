import { AUDIENCE_REFRESH_INTERVAL_MS } from '@cuelight/domain/limits';
import { refreshAudienceCountOperation } from '@cuelight/domain/operations/sessions';
import type { Functions } from 'firebase/functions';

import { callOperation } from '../callOperation';

/** A clock estimate from a slower round trip, such as a cold start, can be seconds off. */
const MAX_ACCURATE_ROUND_TRIP_MS = 1_000;

interface AudienceRefreshOptions {
  functions: Functions;
  sessionId: string;
  /** `clockOffsetMs` added to `Date.now()` gives the server's time. */
  onClockOffset(clockOffsetMs: number): void;
}

/**
 * Has the server recount the audience now and at every interval, since leaving writes nothing.
 * Returns the function that stops it.
 */
export function startAudienceRefresh({
  functions,
  sessionId,
  onClockOffset,
}: AudienceRefreshOptions): () => void {
  let isStopped = false;
  let shortestRoundTripMs = Infinity;

  async function refreshAudienceCount() {
    const sentAtMs = Date.now();
    const reply = await callOperation(
      functions,
      refreshAudienceCountOperation,
      { sessionId },
      { timeoutMs: AUDIENCE_REFRESH_INTERVAL_MS },
      // The next interval repeats a failed call, and the session listener reports an outage.
    ).catch(() => null);
    if (reply === null || isStopped) {
      return;
    }
    const roundTripMs = Date.now() - sentAtMs;
    if (roundTripMs <= Math.max(shortestRoundTripMs, MAX_ACCURATE_ROUND_TRIP_MS)) {
      shortestRoundTripMs = Math.min(shortestRoundTripMs, roundTripMs);
      onClockOffset(Math.round(reply.serverTimeMs - (sentAtMs + roundTripMs / 2)));
    }
  }

  void refreshAudienceCount();
  const timer = setInterval(() => void refreshAudienceCount(), AUDIENCE_REFRESH_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
