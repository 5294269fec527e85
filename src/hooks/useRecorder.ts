import { sumDurationsMs } from '@cuelight/domain/recordings';
import type { Session } from '@cuelight/domain/sessions';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useRecordingServices } from '../contexts/RecordingProvider';
import { registerPhone } from '../services/live/sessionWrites';
import {
  isKnownToServer,
  isOpen,
  type LocalRecording,
} from '../services/recording/localRecordings';
import type { RecorderNotice } from '../services/recording/RecordingController';
import { useAppSelector } from '../store/hooks';
import { useLocalRecordings } from './useLocalRecordings';

/** The session's recording that is being captured or is paused. */
export function useOpenRecording(sessionId: string): LocalRecording | undefined {
  return useLocalRecordings().find(
    (recording) => recording.sessionId === sessionId && isOpen(recording),
  );
}

/** Changes several times a second while `recording` is being captured. */
export function useRecordingMeter(recording: LocalRecording): { elapsedMs: number; level: number } {
  const { meter } = useRecordingServices().controller;
  const reading = useSyncExternalStore(meter.subscribe, meter.getValue);
  return recording.phase === 'capturing' && reading
    ? reading
    : { elapsedMs: sumDurationsMs(recording.segments), level: 0 };
}

export function useRecorderNotice(): RecorderNotice | null {
  const { notice } = useRecordingServices().controller;
  return useSyncExternalStore(notice.subscribe, notice.getValue);
}

/** Makes the calling screen the source of the session's slide changes, online or not. */
export function useRemoteSlideLogging(sessionId: string, slideIndex: number): void {
  const { controller, setRemoteSessionId } = useRecordingServices();
  useEffect(() => {
    setRemoteSessionId(sessionId);
    return () => setRemoteSessionId(null);
  }, [sessionId, setRemoteSessionId]);
  useEffect(() => controller.logSlide(sessionId, slideIndex), [controller, sessionId, slideIndex]);
}

/** Registers when the remote opens, because the phone may be offline by the time it records. */
export function usePhoneRegistration({ id, canRecord }: Pick<Session, 'id' | 'canRecord'>): void {
  const { firestore } = useDependencies().firebase;
  const deviceId = useAppSelector((state) => state.remote.deviceId);

  useEffect(() => {
    if (!canRecord) return;
    registerPhone(firestore, id, deviceId).catch((error: unknown) =>
      console.warn(`Cannot register deviceId ${deviceId} with sessionId ${id}`, error),
    );
  }, [firestore, id, canRecord, deviceId]);
}

/**
 * Returns the step that precedes End session. It only pauses: the recording is finished once the
 * session has ended, so it can be resumed if ending fails.
 */
export function useStopRecording(
  sessionId: string,
): () => Promise<{ hasPendingRecording: boolean }> {
  const { controller, store } = useRecordingServices();
  return useCallback(async () => {
    const unsubmittedRecordings = store
      .listRecordings()
      .filter((recording) => recording.sessionId === sessionId && !isKnownToServer(recording));
    if (unsubmittedRecordings.some(({ phase }) => phase === 'capturing')) {
      await controller.pauseCapture();
    }
    return { hasPendingRecording: unsubmittedRecordings.length > 0 };
  }, [controller, store, sessionId]);
}
