import { useEffect, useState } from 'preact/hooks';

/** The device's time in epoch milliseconds. Renders again every `intervalMs`, unless it is null. */
export function useCurrentTime(intervalMs: number | null): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    if (intervalMs === null) return undefined;
    const timerId = setInterval(() => setTickCount((count) => count + 1), intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs]);
  return Date.now();
}
