import { deckSchema } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { getDeckPath } from '@cuelight/domain/firestorePaths';
import { getDeckSourcePath } from '@cuelight/domain/mediaPaths';
import { getOwnedDocument } from '../core/documents';
import type { UploadAuthorizer } from '../media/UploadAuthorizer';

/** Permits only the file that the deck awaits. The plan was checked when its size was declared. */
export const authorizeSourceUpload: UploadAuthorizer = async (upload) => {
  const { ownerId, documentId: deckId, path, size } = upload;
  const { pendingRevision } = await getOwnedDocument(deckSchema, getDeckPath(deckId), ownerId);
  if (
    pendingRevision?.status !== 'uploading' ||
    path !== getDeckSourcePath(ownerId, deckId, pendingRevision.id)
  ) {
    throw new OperationError('permissionDenied', `deckId ${deckId} awaits no upload to ${path}`);
  }
  if (size !== pendingRevision.fileSize) {
    const message = `size is ${size}, expected fileSize ${pendingRevision.fileSize}`;
    throw new OperationError('invalidInput', message);
  }
};
