import type { Session } from '@cuelight/domain/sessions';
import { useCurrentTime } from './useCurrentTime';

export interface ServerClock {
  session: Pick<Session, 'lastActiveAt'>;
  /** Added to `Date.now()`, it gives the server's time. null until it has been measured. */
  clockOffsetMs: number | null;
}

/**
 * The server's time in epoch milliseconds. Renders again every `intervalMs`, unless it is null.
 * The device's clock may be wrong, so until the offset is known this is the session's last write.
 */
export function useServerTime(clock: ServerClock, intervalMs: number | null): number {
  const deviceTimeMs = useCurrentTime(intervalMs);
  const { session, clockOffsetMs } = clock;
  return clockOffsetMs === null ? session.lastActiveAt : deviceTimeMs + clockOffsetMs;
}
