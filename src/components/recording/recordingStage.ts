import type { RecordingStatus } from '@cuelight/domain/recordings';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadState } from '../../hooks/useLocalRecordings';
import type { RecordingOverview } from '../../services/recording/recordingOverviews';
import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon';

/** A status, refined by what this phone knows. */
export type RecordingStage =
  RecordingStatus | 'paused' | 'waitingForNetwork' | 'uploadFailed' | 'uploadingElsewhere';

export const STAGE_APPEARANCES: Record<RecordingStage, { icon: IconName; tone: Tone }> = {
  recording: { icon: 'microphone', tone: 'danger' },
  paused: { icon: 'pause', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'accent' },
  uploadingElsewhere: { icon: 'cellphone', tone: 'accent' },
  waitingForNetwork: { icon: 'wifi-off', tone: 'warning' },
  uploadFailed: { icon: 'cloud-alert-outline', tone: 'danger' },
  rendering: { icon: 'movie-open-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  ready: { icon: 'play', tone: 'accent' },
};

export function useRecordingStage({ id, status, local }: RecordingOverview): RecordingStage {
  const upload = useUploadState(id);
  const isOnline = useIsOnline();
  if (local?.phase === 'paused') return 'paused';
  if (status !== 'uploading') return status;
  if (!local) return 'uploadingElsewhere';
  if (upload?.status === 'failed') return 'uploadFailed';
  const isWaiting = !isOnline || upload?.status === 'unreachable' || upload?.isWaitingForNetwork;
  return isWaiting ? 'waitingForNetwork' : 'uploading';
}
