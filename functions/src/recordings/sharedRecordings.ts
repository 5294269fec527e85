import { OperationError } from '@cuelight/domain/errors';
import { getMediaFileUrl, getSlideImageUrl, THUMBNAIL_WIDTH } from '@cuelight/domain/mediaPaths';
import { getSharedRecordingOperation } from '@cuelight/domain/operations/recordings';
import {
  getPosterFilePath,
  recordingSchema,
  type SharedRecording,
} from '@cuelight/domain/recordings';
import { queryDocuments } from '../core/documents';
import { implementOperation } from '../core/implementOperation';
import { getMediaUrl } from '../media/mediaConfiguration';
import { createDownloadToken } from '../media/mediaTokens';
import { getRecordingCollection } from './recordingDocuments';

/** How long a copied video URL outlives the share link. The page renews its own. */
const SHARED_VIDEO_URL_LIFETIME_SECONDS = 60 * 60;

function getPosterUrl(posterImagePath: string): string {
  return getMediaFileUrl(getMediaUrl(), getPosterFilePath(posterImagePath));
}

export async function findSharedRecording(shareSlug: string): Promise<SharedRecording | null> {
  const query = getRecordingCollection().where('shareSlug', '==', shareSlug).limit(1);
  const [recording] = await queryDocuments(recordingSchema, query);
  if (!recording?.videoPath || !recording.posterImagePath) return null;

  const mediaUrl = getMediaUrl();
  const token = createDownloadToken(recording.videoPath, SHARED_VIDEO_URL_LIFETIME_SECONDS);
  return {
    shareSlug,
    title: recording.title,
    recordedAtMs: recording.recordedAt,
    durationMs: recording.durationMs,
    videoUrl: getMediaFileUrl(mediaUrl, recording.videoPath, token),
    posterUrl: getPosterUrl(recording.posterImagePath),
    chapters: recording.chapters.map(({ imagePath, ...chapter }) => ({
      ...chapter,
      thumbnailUrl: getSlideImageUrl(mediaUrl, imagePath, THUMBNAIL_WIDTH),
    })),
  };
}

/** For the ended page. Of several shared recordings it returns the longest. */
export async function findSharedRecordingOfSession(
  sessionId: string,
): Promise<{ shareSlug: string; durationMs: number; posterUrl: string } | null> {
  const query = getRecordingCollection().where('sessionId', '==', sessionId);
  const [recording] = (await queryDocuments(recordingSchema, query))
    .filter(({ shareSlug }) => shareSlug !== null)
    .sort((first, second) => second.durationMs - first.durationMs);
  if (!recording?.shareSlug || !recording.posterImagePath) return null;

  const { shareSlug, durationMs, posterImagePath } = recording;
  return { shareSlug, durationMs, posterUrl: getPosterUrl(posterImagePath) };
}

export const getSharedRecording = implementOperation(
  getSharedRecordingOperation,
  async ({ shareSlug }) => {
    const recording = await findSharedRecording(shareSlug);
    if (!recording) throw new OperationError('notFound', 'No recording has this shareSlug');
    return recording;
  },
);
