import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ConversionError } from '@cuelight/domain/decks';
import { getErrorCode } from '@cuelight/domain/errors';
import { getUserPath } from '@cuelight/domain/firestorePaths';
import {
  getDeckSourcePath,
  getImageDirectory,
  getOwnerDirectory,
  getRevisionDirectory,
} from '@cuelight/domain/mediaPaths';
import * as logger from 'firebase-functions/logger';
import type { ConversionResult } from '../conversion/conversionTypes';
import { convertDeckFile } from '../conversion/convertDeckFile';
import { FIRESTORE_STATUS, hasFirestoreStatus } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { deleteMediaPrefix, downloadMediaFile } from '../media/mediaClient';
import { LEASE_DURATION_MS, claimJob, failJob, type ConversionJob } from './conversionJobs';
import {
  activateRevision,
  createJobBatch,
  publishPageCount,
  publishSlide,
} from './publishRevision';
import { deleteSlideDocuments, releaseUnpinnedRevisions } from './revisionPins';

export const CONVERT_DECK_TIMEOUT_SECONDS = 540;
// Leaves time to store the failure before the platform's timeout.
const JOB_TIMEOUT_MS = (CONVERT_DECK_TIMEOUT_SECONDS - 40) * 1000;
const LEASE_RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 6;

const isJobDeletedError = (error: unknown) => hasFirestoreStatus(error, FIRESTORE_STATUS.notFound);

/** Renews the lease until `controller` aborts, and aborts it on timeout or when the job is gone. */
function holdLease(job: ConversionJob, controller: AbortController): void {
  const renewLease = () =>
    createJobBatch(job)
      .commit()
      .catch((error: unknown) => {
        if (isJobDeletedError(error)) controller.abort(error);
        else logger.warn(`Renewing the lease of jobId ${job.id} failed`, error);
      });
  const renewalTimer = setInterval(renewLease, LEASE_RENEWAL_INTERVAL_MS);
  const timeoutTimer = setTimeout(
    () => controller.abort(new Error(`jobId ${job.id} exceeded ${JOB_TIMEOUT_MS} ms`)),
    JOB_TIMEOUT_MS,
  );
  controller.signal.addEventListener('abort', () => {
    clearInterval(renewalTimer);
    clearTimeout(timeoutTimer);
  });
}

async function deletePreviousAttempt({ ownerId, deckId, revisionId }: ConversionJob) {
  await deleteSlideDocuments(deckId, revisionId);
  await deleteMediaPrefix(getImageDirectory(getRevisionDirectory(ownerId, deckId, revisionId)));
}

async function convertAndPublishSlides(job: ConversionJob): Promise<ConversionResult> {
  const workDirectory = await mkdtemp(join(tmpdir(), 'cuelight-deck-'));
  const controller = new AbortController();
  holdLease(job, controller);
  try {
    const inputPath = join(workDirectory, 'source');
    await deletePreviousAttempt(job);
    await downloadMediaFile(getDeckSourcePath(job.ownerId, job.deckId, job.revisionId), inputPath);
    return await convertDeckFile({
      inputPath,
      outputDirectory: join(workDirectory, 'images'),
      onPageCount: (pageCount) => publishPageCount(job, pageCount),
      onSlide: (slide) => publishSlide(job, slide),
      signal: controller.signal,
    });
  } finally {
    controller.abort();
    await rm(workDirectory, { recursive: true, force: true });
  }
}

/** An outage or a full disk is no fault of the file, so the presenter is told to try later. */
function getConversionError(error: unknown): ConversionError {
  const isServerFault = ['unavailable', 'storageFull'].includes(getErrorCode(error));
  return isServerFault ? 'converterUnavailable' : 'conversionFailed';
}

/** Account deletion leaves no retired revision, so nothing else would find this job's images. */
async function deleteFilesOfDeletedAccount({ ownerId }: ConversionJob): Promise<void> {
  const user = await getAdminFirestore().doc(getUserPath(ownerId)).get();
  if (!user.exists) await deleteMediaPrefix(getOwnerDirectory(ownerId));
}

/** Ends the import as `ready` or `failed`. */
export async function runClaimedJob(job: ConversionJob): Promise<void> {
  try {
    const result = await convertAndPublishSlides(job);
    if (result.status === 'ready') {
      await activateRevision(job, result);
    } else {
      logger.info(`deckId ${job.deckId} failed with ${result.error}: ${result.detail}`);
      await failJob(job.id, result.error);
    }
  } catch (error) {
    if (!isJobDeletedError(error)) logger.error(`Converting deckId ${job.deckId} failed`, error);
    await failJob(job.id, getConversionError(error));
  }
  // Removes the replaced revision, or what this job stored after its import was cancelled.
  await releaseUnpinnedRevisions(job.ownerId, job.deckId);
  await deleteFilesOfDeletedAccount(job);
}

/** Idempotent: of all calls for one `jobId`, one converts. */
export async function runConversionJob(jobId: string): Promise<void> {
  const job = await claimJob(jobId);
  if (job !== null) await runClaimedJob(job);
}
