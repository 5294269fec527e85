import { AUDIENCE_REFRESH_INTERVAL_MS } from '@cuelight/domain/limits';
import { refreshAudienceCountOperation } from '@cuelight/domain/operations/sessions';
import type { Functions } from 'firebase/functions';

import { callOperation } from '../callOperation';
import { startClockSynchronization } from './clockSynchronization';

interface AudienceRefreshOptions {
  functions: Functions;
  sessionId: string;
  onClockOffset(clockOffsetMs: number): void;
}

/**
 * Has the server recount the audience now and at every interval, since leaving writes nothing.
 * Each reply also gives the server's time. Returns the function that stops it.
 */
export function startAudienceRefresh({
  functions,
  sessionId,
  onClockOffset,
}: AudienceRefreshOptions): () => void {
  const options = { timeoutMs: AUDIENCE_REFRESH_INTERVAL_MS };
  return startClockSynchronization({
    requestServerTime: () =>
      callOperation(functions, refreshAudienceCountOperation, { sessionId }, options),
    intervalMs: AUDIENCE_REFRESH_INTERVAL_MS,
    onClockOffset,
  });
}
