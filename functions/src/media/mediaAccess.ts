import { OperationError } from '@cuelight/domain/errors';
import {
  parseMediaPath,
  type MediaCollection,
  type ParsedMediaPath,
} from '@cuelight/domain/mediaPaths';
import {
  authorizeDownloadOperation,
  authorizeUploadOperation,
  deleteUploadedFileOperation,
} from '@cuelight/domain/operations/media';
import { implementOperation } from '../core/implementOperation';
import { authorizeSourceUpload } from '../decks/authorizeSourceUpload';
import { authorizeAudioUpload } from '../recordings/authorizeAudioUpload';
import { deleteMediaPrefix, getMediaFileSize } from './mediaClient';
import { createDownloadToken, createUploadToken } from './mediaTokens';
import type { UploadAuthorizer } from './UploadAuthorizer';

const UPLOAD_AUTHORIZERS: Partial<Record<MediaCollection, UploadAuthorizer>> = {
  decks: authorizeSourceUpload,
  recordings: authorizeAudioUpload,
};

function parseOwnedPath(path: string, uid: string): ParsedMediaPath {
  const parsedPath = parseMediaPath(path);
  if (parsedPath?.ownerId !== uid) {
    throw new OperationError('permissionDenied', `path ${path} does not belong to uid ${uid}`);
  }
  return parsedPath;
}

async function assertUploadAllowed(
  { ownerId, collection, documentId }: ParsedMediaPath,
  path: string,
  size: number,
): Promise<void> {
  const authorize = UPLOAD_AUTHORIZERS[collection];
  if (!authorize) {
    throw new OperationError('permissionDenied', `collection ${collection} takes no uploads`);
  }
  await authorize({ ownerId, documentId, path, size });
}

export const authorizeUpload = implementOperation(
  authorizeUploadOperation,
  async ({ path, size }, { uid }) => {
    const parsedPath = parseOwnedPath(path, uid);
    // Checked first, so that a client that missed the last acknowledgement is not refused.
    const storedSize = await getMediaFileSize(path);
    if (storedSize === size) return { token: null };
    if (storedSize !== null) {
      throw new OperationError('invalidInput', `path ${path} already holds ${storedSize} bytes`);
    }
    await assertUploadAllowed(parsedPath, path, size);
    return { token: createUploadToken(path, size) };
  },
);

export const authorizeDownload = implementOperation(
  authorizeDownloadOperation,
  async ({ path }, { uid }) => {
    parseOwnedPath(path, uid);
    return { token: createDownloadToken(path) };
  },
);

export const deleteUploadedFile = implementOperation(
  deleteUploadedFileOperation,
  async ({ path }, { uid }) => {
    const parsedPath = parseOwnedPath(path, uid);
    const storedSize = await getMediaFileSize(path);
    if (storedSize !== null) {
      await assertUploadAllowed(parsedPath, path, storedSize);
      await deleteMediaPrefix(path);
    }
    return {};
  },
);
