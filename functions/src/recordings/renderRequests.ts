import { randomUUID } from 'node:crypto';
import { OperationError } from '@cuelight/domain/errors';
import { getAudioSegmentPath } from '@cuelight/domain/mediaPaths';
import { requestRenderOperation } from '@cuelight/domain/operations/recordings';
import { recordingSchema, type Recording } from '@cuelight/domain/recordings';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { implementOperation } from '../core/implementOperation';
import { getMediaFileSize } from '../media/mediaClient';
import {
  findRecording,
  getOwnedRecording,
  getRecordingCollection,
  updateRecording,
  type RecordingFields,
} from './recordingDocuments';

export const RENDER_TIMEOUT_SECONDS = 540;
/** The platform has ended any process that claimed a render this long ago. */
export const STALLED_RENDER_TIMEOUT_MS = (RENDER_TIMEOUT_SECONDS + 60) * 1000;
export const MAX_RENDERS_PER_HOUR = 60;

function canRequestRender({ status }: Recording): boolean {
  return status === 'uploading' || status === 'failed';
}

async function assertSegmentsUploaded({ id, ownerId, segments }: Recording): Promise<void> {
  for (const [index, { byteCount }] of segments.entries()) {
    const storedSize = await getMediaFileSize(getAudioSegmentPath(ownerId, id, index));
    if (storedSize !== byteCount) {
      const message = `Segment ${index} of ${id} has ${storedSize ?? 0} of ${byteCount} bytes`;
      throw new OperationError('uploadIncomplete', message);
    }
  }
}

export const requestRender = implementOperation(
  requestRenderOperation,
  async ({ recordingId }, { uid }) => {
    const recording = await getOwnedRecording(recordingId, uid);
    if (!canRequestRender(recording)) return {};
    await assertSegmentsUploaded(recording);
    await consumeRateLimit({
      key: `requestRender:${uid}`,
      maxRequestCount: MAX_RENDERS_PER_HOUR,
      windowMs: 60 * 60_000,
    });
    await getAdminFirestore().runTransaction(async (transaction) => {
      if (!canRequestRender(await getOwnedRecording(recordingId, uid, transaction))) return;
      updateRecording(transaction, recordingId, {
        status: 'rendering',
        error: null,
        renderId: randomUUID(),
        isRenderClaimed: false,
      });
    });
    return {};
  },
);

export function isRenderUnclaimed(recording: Recording): boolean {
  return recording.status === 'rendering' && !recording.isRenderClaimed;
}

/** Of all callers for one render request, only one gets the recording; the others get null. */
export function claimRender(recordingId: string): Promise<Recording | null> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const recording = await findRecording(recordingId, transaction);
    if (!recording || !isRenderUnclaimed(recording)) return null;
    updateRecording(transaction, recordingId, { isRenderClaimed: true });
    return recording;
  });
}

/** Stores a result, unless the recording was deleted or the render was superseded meanwhile. */
export function completeRender(
  { id, renderId }: Recording,
  result: Partial<RecordingFields>,
): Promise<void> {
  return getAdminFirestore().runTransaction(async (transaction) => {
    const current = await findRecording(id, transaction);
    if (current?.status === 'rendering' && current.renderId === renderId) {
      updateRecording(transaction, id, result);
    }
  });
}

/** Turns renders whose process died, or never started, into failures that offer Retry. */
export async function failStalledRenders(recordings: Recording[], nowMs: number): Promise<void> {
  for (const recording of recordings) {
    if (nowMs - recording.updatedAt >= STALLED_RENDER_TIMEOUT_MS) {
      await completeRender(recording, { status: 'failed', error: 'renderFailed' });
    }
  }
}

export function queryRenderingRecordings(): Promise<Recording[]> {
  return queryDocuments(
    recordingSchema,
    getRecordingCollection().where('status', '==', 'rendering'),
  );
}
