// The audience page's first-paint bundle imports this file, so it must not import zod.

export const SLIDE_IMAGE_WIDTHS = [1920, 960, 480] as const;
export type SlideImageWidth = (typeof SLIDE_IMAGE_WIDTHS)[number];
export const THUMBNAIL_WIDTH = 480 satisfies SlideImageWidth;

/** 22 URL-safe characters carry 132 random bits. */
export const IMAGE_TOKEN_LENGTH = 22;

/** An upload is stored under one file name derived from its path; file names hold 255 bytes. */
const MAX_MEDIA_PATH_LENGTH = 240;

const MEDIA_COLLECTIONS = ['decks', 'sessions', 'recordings'] as const;
export type MediaCollection = (typeof MEDIA_COLLECTIONS)[number];

const SEGMENT_PATTERN = /^[\w-]+(\.[a-z0-9]+)?$/;
const PUBLIC_FILE_PATTERN = new RegExp(`/images/[\\w-]{${IMAGE_TOKEN_LENGTH},}\\.(webp|jpg)$`);

/** A file path is `{ownerId}/{collection}/{documentId}/…`. */
export interface ParsedMediaPath {
  ownerId: string;
  collection: MediaCollection;
  documentId: string;
}

/** True for a file path and for every directory above one. Rejects empty, `.` and `..` segments. */
export function isValidMediaPrefix(prefix: string): boolean {
  return (
    prefix.length <= MAX_MEDIA_PATH_LENGTH &&
    prefix.split('/').every((segment) => SEGMENT_PATTERN.test(segment))
  );
}

export function parseMediaPath(path: string): ParsedMediaPath | null {
  const [ownerId, collectionName, documentId, fileName] = path.split('/');
  const collection = MEDIA_COLLECTIONS.find((name) => name === collectionName);
  if (!ownerId || !collection || !documentId || !fileName || !isValidMediaPrefix(path)) {
    return null;
  }
  return { ownerId, collection, documentId };
}

/** Public files are served without a token; the random token in their name protects them. */
export function isPublicMediaPath(path: string): boolean {
  return PUBLIC_FILE_PATTERN.test(path);
}

export function getOwnerDirectory(ownerId: string): string {
  return ownerId;
}

export function getDeckDirectory(ownerId: string, deckId: string): string {
  return `${ownerId}/decks/${deckId}`;
}

export function getRevisionDirectory(ownerId: string, deckId: string, revisionId: string): string {
  return `${getDeckDirectory(ownerId, deckId)}/${revisionId}`;
}

export function getDeckSourcePath(ownerId: string, deckId: string, revisionId: string): string {
  return `${getRevisionDirectory(ownerId, deckId, revisionId)}/source`;
}

export function getSessionDirectory(ownerId: string, sessionId: string): string {
  return `${ownerId}/sessions/${sessionId}`;
}

export function getRecordingDirectory(ownerId: string, recordingId: string): string {
  return `${ownerId}/recordings/${recordingId}`;
}

function getAudioDirectory(ownerId: string, recordingId: string): string {
  return `${getRecordingDirectory(ownerId, recordingId)}/audio`;
}

export function getAudioSegmentPath(
  ownerId: string,
  recordingId: string,
  segmentIndex: number,
): string {
  return `${getAudioDirectory(ownerId, recordingId)}/${segmentIndex}`;
}

export function getRecordingVideoPath(ownerId: string, recordingId: string): string {
  return `${getRecordingDirectory(ownerId, recordingId)}/video.mp4`;
}

export function getImageDirectory(directory: string): string {
  return `${directory}/images`;
}

/** The base path of a public image in a revision, session or recording `directory`. */
export function getImagePath(directory: string, imageToken: string): string {
  return `${getImageDirectory(directory)}/${imageToken}`;
}

/** The base path that a copy of `imagePath` has in `directory`. Repeating a copy is harmless. */
export function getCopiedImagePath(directory: string, imagePath: string): string {
  return getImagePath(directory, imagePath.slice(imagePath.lastIndexOf('/') + 1));
}

export function getImageFilePath(imagePath: string, width: SlideImageWidth): string {
  return `${imagePath}-${width}.webp`;
}

/** `mediaUrl` has no trailing slash. A file that is not public needs a `downloadToken`. */
export function getMediaFileUrl(mediaUrl: string, path: string, downloadToken?: string): string {
  const url = `${mediaUrl}/files/${path}`;
  return downloadToken === undefined ? url : `${url}?token=${downloadToken}`;
}

export function getSlideImageUrl(
  mediaUrl: string,
  imagePath: string,
  width: SlideImageWidth,
): string {
  return getMediaFileUrl(mediaUrl, getImageFilePath(imagePath, width));
}

/** The tus id of the upload to `path`. It is derived, so a client needs no stored upload URL. */
export function getTusUploadId(path: string): string {
  return path.split('/').join('~');
}
