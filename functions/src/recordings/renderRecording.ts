import { recordingSchema } from '@cuelight/domain/recordings';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { parseSnapshot } from '../core/documents';
import { isRenderUnclaimed, RENDER_TIMEOUT_SECONDS } from './renderRequests';
import { runRenderJob } from './runRenderJob';

export const renderRecording = onDocumentUpdated(
  {
    document: 'recordings/{recordingId}',
    retry: true,
    memory: '2GiB',
    cpu: 2,
    concurrency: 1,
    timeoutSeconds: RENDER_TIMEOUT_SECONDS,
  },
  async ({ data, params }) => {
    if (data && isRenderUnclaimed(parseSnapshot(recordingSchema, data.after))) {
      await runRenderJob(params.recordingId);
    }
  },
);
