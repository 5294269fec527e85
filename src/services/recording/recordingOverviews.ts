import { sumDurationsMs, type Recording, type RecordingStatus } from '@cuelight/domain/recordings';
import { isAwaitingUpload, isOpen, type LocalRecording } from './localRecordings';

/** One recording as the phone and the server know it together. At least one side is present. */
export interface RecordingOverview {
  id: string;
  sessionId: string;
  title: string;
  recordedAt: number;
  durationMs: number;
  status: RecordingStatus;
  local: LocalRecording | undefined;
  server: Recording | undefined;
}

function getStatus(local?: LocalRecording, server?: Recording): RecordingStatus {
  if (!local || server?.status === 'ready') return server?.status ?? 'uploading';
  if (isOpen(local)) return 'recording';
  if (isAwaitingUpload(local)) return 'uploading';
  // The phone has requested the render, and the listener may not have reported it yet.
  return server?.status === 'failed' ? 'failed' : 'rendering';
}

/** Newest first. */
export function mergeRecordings(
  localRecordings: LocalRecording[],
  serverRecordings: Recording[],
): RecordingOverview[] {
  const localById = new Map(localRecordings.map((recording) => [recording.id, recording]));
  const serverById = new Map(serverRecordings.map((recording) => [recording.id, recording]));
  const recordings = [
    ...serverRecordings,
    ...localRecordings.filter(({ id }) => !serverById.has(id)),
  ];
  return recordings
    .map(({ id, sessionId, title, recordedAt, segments }) => {
      const local = localById.get(id);
      const server = serverById.get(id);
      const durationMs = server?.durationMs ?? sumDurationsMs(segments);
      const status = getStatus(local, server);
      return { id, sessionId, title, recordedAt, durationMs, status, local, server };
    })
    .sort((first, second) => second.recordedAt - first.recordedAt);
}
