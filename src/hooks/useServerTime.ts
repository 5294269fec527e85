import { useEffect, useState } from 'react';

import { useAppSelector } from '../store/hooks';

const TICK_INTERVAL_MS = 250;
/** Timers overflow after 24 days, and a survey can close later than that. */
const MAX_TIMER_DELAY_MS = 60 * 60_000;

function useClockOffset(): number | null {
  return useAppSelector((state) => state.remote.clockOffsetMs);
}

/**
 * Whole seconds from `serverTimeMs` until now, rounded down and negative before it, by the server's
 * clock. `null` until that clock has been measured.
 */
export function useSecondsSince(serverTimeMs: number): number | null {
  const clockOffsetMs = useClockOffset();
  const [seconds, setSeconds] = useState<number | null>(null);

  useEffect(() => {
    if (clockOffsetMs === null) {
      return;
    }
    const updateSeconds = () =>
      setSeconds(Math.floor((Date.now() + clockOffsetMs - serverTimeMs) / 1000));
    updateSeconds();
    const timer = setInterval(updateSeconds, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverTimeMs, clockOffsetMs]);

  return seconds;
}

/** Turns true when the server's clock reaches `deadlineMs`. The device's own may be wrong. */
export function useHasDeadlinePassed(deadlineMs: number | null): boolean {
  const clockOffsetMs = useClockOffset();
  const [checkCount, setCheckCount] = useState(0);
  const localDeadlineMs =
    deadlineMs === null || clockOffsetMs === null ? Infinity : deadlineMs - clockOffsetMs;
  const hasPassed = Date.now() >= localDeadlineMs;

  useEffect(() => {
    if (hasPassed || localDeadlineMs === Infinity) {
      return;
    }
    const delayMs = Math.min(localDeadlineMs - Date.now(), MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => setCheckCount(checkCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [localDeadlineMs, hasPassed, checkCount]);

  return hasPassed;
}
