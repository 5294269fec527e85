import { useCallback, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useRecordingServices } from '../contexts/RecordingProvider';
import type { LocalRecording } from '../services/recording/localRecordings';
import type { UploadState } from '../services/recording/RecordingUploader';
import { useAppSelector } from '../store/hooks';
import { selectLocalRecordings } from '../store/recordingsSlice';
import { useCurrentUser } from './useCurrentUser';

/** The signed-in account's recordings whose audio is on this phone. */
export function useLocalRecordings(): LocalRecording[] {
  const { uid } = useCurrentUser();
  return useAppSelector((state) => selectLocalRecordings(state, uid), shallowEqual);
}

export function useUnuploadedRecordingCount(): number {
  return useLocalRecordings().filter(({ phase }) => phase !== 'uploaded').length;
}

export function useUploadState(recordingId: string): UploadState | undefined {
  const { states } = useRecordingServices().uploader;
  return useSyncExternalStore(states.subscribe, () => states.getValue()[recordingId]);
}

/** Returns a function that deletes all of the account's audio from this phone. */
export function useDeleteLocalRecordings(): () => Promise<void> {
  const { controller, uploader, store } = useRecordingServices();
  return useCallback(async () => {
    await controller.pauseCapture();
    for (const recording of store.listRecordings()) await uploader.deleteLocalAudio(recording);
  }, [controller, uploader, store]);
}
