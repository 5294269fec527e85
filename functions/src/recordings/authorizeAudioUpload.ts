import { OperationError } from '@cuelight/domain/errors';
import { getAudioSegmentPath } from '@cuelight/domain/mediaPaths';
import type { UploadAuthorizer } from '../media/UploadAuthorizer';
import { getOwnedRecording } from './recordingDocuments';

/** Accepts only a segment that was submitted, at the size that it was submitted with. */
export const authorizeAudioUpload: UploadAuthorizer = async ({
  ownerId,
  documentId,
  path,
  size,
}) => {
  const { status, segments } = await getOwnedRecording(documentId, ownerId);
  if (status !== 'uploading' && status !== 'failed') {
    throw new OperationError('permissionDenied', `recordingId ${documentId} is ${status}`);
  }
  const segment = segments.find(
    (_, index) => getAudioSegmentPath(ownerId, documentId, index) === path,
  );
  if (segment?.byteCount !== size) {
    throw new OperationError('invalidInput', `path ${path} is no segment of ${size} bytes`);
  }
};
