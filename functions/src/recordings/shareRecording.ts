import { OperationError } from '@cuelight/domain/errors';
import {
  shareRecordingOperation,
  stopSharingRecordingOperation,
} from '@cuelight/domain/operations/recordings';
import { SHARE_SLUG_LENGTH } from '@cuelight/domain/recordings';
import { customAlphabet } from 'nanoid';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { getOwnedRecording, updateRecording } from './recordingDocuments';

// No `-` or `_`: messaging apps drop them from the end of a link.
const createShareSlug = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', SHARE_SLUG_LENGTH);

export const shareRecording = implementOperation(
  shareRecordingOperation,
  ({ recordingId }, { uid }) =>
    getAdminFirestore().runTransaction(async (transaction) => {
      const recording = await getOwnedRecording(recordingId, uid, transaction);
      if (recording.status !== 'ready') {
        const message = `recordingId ${recordingId} is ${recording.status}, not ready`;
        throw new OperationError('invalidInput', message);
      }
      const shareSlug = recording.shareSlug ?? createShareSlug();
      updateRecording(transaction, recordingId, { shareSlug });
      return { shareSlug };
    }),
);

export const stopSharingRecording = implementOperation(
  stopSharingRecordingOperation,
  ({ recordingId }, { uid }) =>
    getAdminFirestore().runTransaction(async (transaction) => {
      const { shareSlug } = await getOwnedRecording(recordingId, uid, transaction);
      if (shareSlug !== null) updateRecording(transaction, recordingId, { shareSlug: null });
      return {};
    }),
);
