import { getRecordingUrl } from '@cuelight/domain/links';
import { shareSlugSchema } from '@cuelight/domain/recordings';
import { onRequest } from 'firebase-functions/https';
import { getWebUrl } from '../core/configuration';
import { getDefaultPreviewImageUrl, sendPage } from '../pages/sendPage';
import { findSharedRecording } from './sharedRecordings';

const PREVIEW_DESCRIPTION = 'Watch this talk with its slides on Cuelight.';

/** Serves `/r/{shareSlug}` with its link preview and data, so the page needs no Firebase SDK. */
export const recordingPage = onRequest({ invoker: 'public' }, async (request, response) => {
  const webUrl = getWebUrl();
  const shareSlug = shareSlugSchema.safeParse(request.path.split('/')[2]).data;
  const recording = shareSlug ? await findSharedRecording(shareSlug) : null;
  if (!shareSlug || !recording) {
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
      url: getRecordingUrl(webUrl, shareSlug),
      imageUrl: recording.posterUrl,
    },
    data: recording,
  });
});
