import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Recording } from '@cuelight/domain/recordings';
import * as logger from 'firebase-functions/logger';
import { deleteRecordingFiles } from './deleteRecording';
import { findRecording, type RecordingFields } from './recordingDocuments';
import { releaseRecordingPins } from './releaseRecordingPins';
import { claimRender, completeRender, RENDER_TIMEOUT_SECONDS } from './renderRequests';

// Leaves time to store the failure before the platform's timeout.
const JOB_TIMEOUT_MS = (RENDER_TIMEOUT_SECONDS - 40) * 1000;

async function produceVideoInTemporaryDirectory(recording: Recording, signal: AbortSignal) {
  // It loads sharp, which the other functions of this entry need not pay for.
  const { produceVideo } = await import('./produceVideo');
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-render-'));
  try {
    return await produceVideo(recording, { workDirectory, signal });
  } finally {
    await rm(workDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Idempotent: of all calls for one request, one renders. It ends in `ready` or `failed`. */
export async function runRenderJob(
  recordingId: string,
  signal = AbortSignal.timeout(JOB_TIMEOUT_MS),
): Promise<void> {
  const recording = await claimRender(recordingId);
  if (recording === null) return;

  const result = await produceVideoInTemporaryDirectory(recording, signal).catch(
    (error: unknown): Partial<RecordingFields> => {
      logger.error(`Rendering recordingId ${recordingId} failed`, error);
      return { status: 'failed', error: 'renderFailed' };
    },
  );
  await completeRender(recording, result);

  const wasDeletedMeanwhile = (await findRecording(recordingId)) === null;
  if (wasDeletedMeanwhile) await deleteRecordingFiles(recording);
  await releaseRecordingPins(recording);
}
