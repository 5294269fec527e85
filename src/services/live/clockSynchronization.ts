/** A clock estimate from a slower round trip, such as a cold start, can be seconds off. */
const MAX_ACCURATE_ROUND_TRIP_MS = 1_000;

interface ClockSynchronizationOptions {
  requestServerTime(): Promise<{ serverTimeMs: number }>;
  intervalMs: number;
  /** `clockOffsetMs` added to `Date.now()` gives the server's time. */
  onClockOffset(clockOffsetMs: number): void;
}

/** Measures the server's clock now and at every interval. Returns the function that stops it. */
export function startClockSynchronization({
  requestServerTime,
  intervalMs,
  onClockOffset,
}: ClockSynchronizationOptions): () => void {
  let isStopped = false;
  let shortestRoundTripMs = Infinity;

  async function measureOffset() {
    const sentAtMs = Date.now();
    // The next interval repeats a failed request, and the session's listener reports an outage.
    const reply = await requestServerTime().catch(() => null);
    if (reply === null || isStopped) {
      return;
    }
    const roundTripMs = Date.now() - sentAtMs;
    if (roundTripMs <= Math.max(shortestRoundTripMs, MAX_ACCURATE_ROUND_TRIP_MS)) {
      shortestRoundTripMs = Math.min(shortestRoundTripMs, roundTripMs);
      onClockOffset(Math.round(reply.serverTimeMs - (sentAtMs + roundTripMs / 2)));
    }
  }

  void measureOffset();
  const timer = setInterval(() => void measureOffset(), intervalMs);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
