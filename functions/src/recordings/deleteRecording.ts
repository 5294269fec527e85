import { getRecordingDirectory } from '@cuelight/domain/mediaPaths';
import {
  deleteRecordingOperation,
  hasRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import type { Recording } from '@cuelight/domain/recordings';
import { implementOperation } from '../core/implementOperation';
import { deleteMediaPrefix } from '../media/mediaClient';
import { findRecording, getRecordingCollection } from './recordingDocuments';
import { releaseRecordingPins } from './releaseRecordingPins';

export function deleteRecordingFiles({ id, ownerId }: Recording): Promise<void> {
  return deleteMediaPrefix(getRecordingDirectory(ownerId, id));
}

export const deleteRecording = implementOperation(
  deleteRecordingOperation,
  async ({ recordingId }, { uid }) => {
    const recording = await findRecording(recordingId);
    if (recording?.ownerId !== uid) return {};
    // The document goes after the files, so a deletion that fails midway can be repeated.
    await deleteRecordingFiles(recording);
    await getRecordingCollection().doc(recordingId).delete();
    await releaseRecordingPins(recording);
    return {};
  },
);

export const hasRecording = implementOperation(
  hasRecordingOperation,
  async ({ recordingId }, { uid }) => ({
    exists: (await findRecording(recordingId))?.ownerId === uid,
  }),
);
