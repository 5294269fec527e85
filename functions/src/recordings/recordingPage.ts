import { getRecordingUrl } from '@cuelight/domain/links';
import { shareSlugSchema, type SharedRecording } from '@cuelight/domain/recordings';
import type { Response } from 'express';
import { onRequest } from 'firebase-functions/https';
import { getWebUrl } from '../core/configuration';
import { createPageHandler } from '../pages/createPageHandler';
import { getDefaultPreviewImageUrl, sendPage } from '../pages/sendPage';
import { findSharedRecording } from './sharedRecordings';

const PREVIEW_DESCRIPTION = 'Watch this talk with its slides on Cuelight.';

async function loadRecording(path: string): Promise<SharedRecording | null> {
  const shareSlug = shareSlugSchema.safeParse(path.split('/')[2]).data;
  return shareSlug ? findSharedRecording(shareSlug) : null;
}

async function sendRecording(response: Response, recording: SharedRecording | null): Promise<void> {
  const webUrl = getWebUrl();
  if (!recording) {
    const preview = {
      title: 'Cuelight',
      description: 'This recording is not available.',
      url: webUrl,
      imageUrl: getDefaultPreviewImageUrl(),
    };
    await sendPage(response, 'recording', { preview, data: null }, 404);
    return;
  }
  await sendPage(response, 'recording', {
    preview: {
      title: recording.title,
      description: PREVIEW_DESCRIPTION,
      url: getRecordingUrl(webUrl, recording.shareSlug),
      imageUrl: recording.posterUrl,
    },
    data: recording,
  });
}

/** Serves `/r/{shareSlug}` with its link preview and data, so the page needs no Firebase SDK. */
export const recordingPage = onRequest(
  { invoker: 'public' },
  createPageHandler({ loadData: loadRecording, sendData: sendRecording }),
);
