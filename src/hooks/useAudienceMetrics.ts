import { getAudienceMetricsPath } from '@cuelight/domain/firestorePaths';
import { audienceMetricsSchema, type AudienceMetrics } from '@cuelight/domain/sessions';
import { useEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { startAudienceRefresh } from '../services/live/audienceRefresh';
import { useAppDispatch } from '../store/hooks';
import { setClockOffset } from '../store/remoteSlice';
import { useIsOnline } from './useIsOnline';
import { useLiveDocument } from './useLiveDocument';

/** `null` until the server has replied. */
export function useAudienceMetrics(sessionId: string): AudienceMetrics | null {
  return useLiveDocument(getAudienceMetricsPath(sessionId), audienceMetricsSchema).data ?? null;
}

/** Keeps the session's metrics and this device's clock offset current. Pass `null` to pause. */
export function useAudienceRefresh(sessionId: string | null): void {
  const { functions } = useDependencies().firebase;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (sessionId === null || !isOnline) {
      return;
    }
    return startAudienceRefresh({
      functions,
      sessionId,
      onClockOffset: (clockOffsetMs) => dispatch(setClockOffset(clockOffsetMs)),
    });
  }, [functions, sessionId, isOnline, dispatch]);
}
