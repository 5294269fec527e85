import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { getRecordingPath, recordingSchema } from '@cuelight/domain/recordings';
import { sessionSchema } from '@cuelight/domain/sessions';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesProvider';
import { useRecordingServices } from '../../contexts/RecordingProvider';
import { useToast } from '../../contexts/ToastProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useLocalRecordings, useUploadState } from '../../hooks/useLocalRecordings';
import { useRecorderNotice } from '../../hooks/useRecorder';
import { useWakeLock } from '../../hooks/useWakeLock';
import {
  isAwaitingUpload,
  isKnownToServer,
  isOpen,
  type LocalRecording,
} from '../../services/recording/localRecordings';
import {
  LIMIT_WARNING_MS,
  type RecorderNotice,
} from '../../services/recording/RecordingController';

const UPLOAD_RETRY_DELAY_MS = 10_000;

const sessionProgressSchema = sessionSchema.pick({ status: true, currentSlide: true });
const recordingProgressSchema = recordingSchema.pick({ status: true });

/** Finishes the recording when its session ends, and follows the room while the remote is closed. */
function useSessionFollowing(recording: LocalRecording) {
  const { controller, remoteSessionId } = useRecordingServices();
  const { sessionId } = recording;
  const path = isOpen(recording) ? getSessionPath(sessionId) : null;
  const { data: session, isFromCache } = useLiveDocument(path, sessionProgressSchema);

  useEffect(() => {
    // The last slide of an ended session is not logged: this phone may have moved on offline.
    if (session?.status === 'ended') void controller.finishRecording(sessionId);
    else if (session && !isFromCache && remoteSessionId !== sessionId) {
      controller.logSlide(sessionId, session.currentSlide);
    }
  }, [controller, sessionId, session, isFromCache, remoteSessionId]);
}

function useAutomaticUpload(recording: LocalRecording) {
  const { uploader } = useRecordingServices();
  const isOnline = useIsOnline();
  const isDue = isAwaitingUpload(recording) && isOnline;
  const uploadState = useUploadState(recording.id);
  const uploadRecording = useEffectEvent(() => void uploader.uploadRecording(recording));

  // The system suspends the app, and with it the upload, when the screen locks.
  useWakeLock(uploadState?.status === 'sending' && !uploadState.isWaitingForNetwork);

  useEffect(() => {
    if (isDue) uploadRecording();
  }, [isDue]);

  useEffect(() => {
    if (!isDue || uploadState?.status !== 'unreachable') return;
    const timer = setTimeout(() => uploadRecording(), UPLOAD_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, uploadState]);
}

/** Deletes the local audio once the video is ready, or once the recording itself is deleted. */
function useLocalAudioCleanup(recording: LocalRecording) {
  const { uploader } = useRecordingServices();
  const path = isKnownToServer(recording) ? getRecordingPath(recording.id) : null;
  const { data } = useLiveDocument(path, recordingProgressSchema);

  useEffect(() => {
    // The audio stays, and the next start of the app tries again.
    const logFailure = (error: unknown) =>
      console.warn(`Cannot clean up recordingId ${recording.id}`, error);
    if (data?.status === 'ready') uploader.deleteLocalAudio(recording).catch(logFailure);
    else if (data === null) uploader.deleteLocalAudioIfOrphaned(recording).catch(logFailure);
  }, [uploader, recording, data]);
}

/** Tells the presenter on any screen. The remote has a dialog for all but the early warning. */
function useNoticeToasts() {
  const { t } = useTranslation('recording');
  const { haptics } = useDependencies();
  const { remoteSessionId } = useRecordingServices();
  const showToast = useToast();
  const notice = useRecorderNotice();

  const announceNotice = useEffectEvent(({ kind, sessionId }: RecorderNotice) => {
    haptics.play('warning');
    if (kind === 'limitNear') {
      showToast({ message: t('limitNear', { count: LIMIT_WARNING_MS / 60_000 }) });
    } else if (sessionId !== remoteSessionId) {
      showToast({ message: t(`notices.${kind}.toast`), isError: true });
    }
  });
  useEffect(() => {
    if (notice) announceNotice(notice);
  }, [notice]);
}

function LocalRecordingWorker({ recording }: { recording: LocalRecording }) {
  useSessionFollowing(recording);
  useAutomaticUpload(recording);
  useLocalAudioCleanup(recording);
  return null;
}

/** Takes each recording on this phone from its session's end to a ready video. Draws nothing. */
export function RecordingWorker() {
  useNoticeToasts();
  return useLocalRecordings().map((recording) => (
    <LocalRecordingWorker key={recording.id} recording={recording} />
  ));
}
