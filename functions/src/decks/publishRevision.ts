import { readFile, rm } from 'node:fs/promises';
import { deckSchema, slideSchema, type ConversionNotice, type Slide } from '@cuelight/domain/decks';
import { getDeckPath, getPollsPath, getSlidesPath } from '@cuelight/domain/firestorePaths';
import {
  IMAGE_TOKEN_LENGTH,
  getImageFilePath,
  getImagePath,
  getRevisionDirectory,
  type SlideImageWidth,
} from '@cuelight/domain/mediaPaths';
import { pollSchema } from '@cuelight/domain/polls';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { nanoid } from 'nanoid';
import type { ConvertedSlide, DeckSummary } from '../conversion/conversionTypes';
import { getDocument, queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { putMediaFile } from '../media/mediaClient';
import { getCarriedSlideEdits, getMovedPollPositions, hasDroppedVideos } from './carryOver';
import {
  deleteJob,
  findJob,
  getJobCollection,
  getRenewedLease,
  type ConversionJob,
} from './conversionJobs';
import { retireRevision } from './revisionPins';

const getDeckReference = (job: ConversionJob) => getAdminFirestore().doc(getDeckPath(job.deckId));

const getSlidePath = (job: ConversionJob, index: number) =>
  `${getSlidesPath(job.deckId, job.revisionId)}/${index}`;

/** A batch that renews the job's lease, and so fails as a whole once the job is deleted. */
export function createJobBatch(job: ConversionJob): WriteBatch {
  return getAdminFirestore().batch().update(getJobCollection().doc(job.id), getRenewedLease());
}

export async function publishPageCount(job: ConversionJob, pageCount: number): Promise<void> {
  await createJobBatch(job)
    .update(getDeckReference(job), { 'pendingRevision.pageCount': pageCount })
    .commit();
}

async function storeImages(job: ConversionJob, { imagePaths }: ConvertedSlide): Promise<string> {
  const directory = getRevisionDirectory(job.ownerId, job.deckId, job.revisionId);
  const imagePath = getImagePath(directory, nanoid(IMAGE_TOKEN_LENGTH));
  const storeImage = async (localPath: string, width: SlideImageWidth) => {
    await putMediaFile(getImageFilePath(imagePath, width), await readFile(localPath));
    // The temporary directory counts as memory on Cloud Run.
    await rm(localPath);
  };
  await Promise.all([
    storeImage(imagePaths.large, 1920),
    storeImage(imagePaths.medium, 960),
    storeImage(imagePaths.small, 480),
  ]);
  return imagePath;
}

export async function publishSlide(job: ConversionJob, slide: ConvertedSlide): Promise<void> {
  const { index, width, height, text, speakerNotes, isLowResolution } = slide;
  const fields: Omit<Slide, 'id'> = {
    ownerId: job.ownerId,
    index,
    imagePath: await storeImages(job, slide),
    width,
    height,
    text,
    speakerNotes,
    isLowResolution,
    video: null,
  };
  await createJobBatch(job)
    .set(getAdminFirestore().doc(getSlidePath(job, index)), fields)
    .update(getDeckReference(job), {
      'pendingRevision.convertedPageCount': FieldValue.increment(1),
    })
    .commit();
}

/** Makes the converted revision the deck's current one, unless the job was deleted meanwhile. */
export function activateRevision(job: ConversionJob, summary: DeckSummary): Promise<void> {
  const firestore = getAdminFirestore();
  const { sourceType, pageCount } = summary;
  return firestore.runTransaction(async (transaction) => {
    if ((await findJob(job.id, transaction)) === null) return;
    const deck = await getDocument(deckSchema, getDeckPath(job.deckId), transaction);
    const firstSlide = await getDocument(slideSchema, getSlidePath(job, 0), transaction);
    const pollCollection = firestore.collection(getPollsPath(deck.id));
    const polls = await queryDocuments(pollSchema, pollCollection, transaction);
    const previousSlides =
      deck.revisionId === null
        ? []
        : await queryDocuments(
            slideSchema,
            firestore.collection(getSlidesPath(deck.id, deck.revisionId)),
            transaction,
          );

    for (const [index, edits] of getCarriedSlideEdits(previousSlides, summary)) {
      transaction.update(firestore.doc(getSlidePath(job, index)), edits);
    }
    for (const { id, ...position } of getMovedPollPositions(polls, pageCount)) {
      transaction.update(pollCollection.doc(id), position);
    }
    const notices: ConversionNotice[] = [...summary.notices];
    if (hasDroppedVideos(previousSlides, pageCount)) notices.push('videoLinksDropped');
    transaction.update(getDeckReference(job), {
      status: 'ready',
      error: null,
      sourceType,
      pageCount,
      notices,
      fileSize: deck.pendingRevision?.fileSize ?? deck.fileSize,
      revisionId: job.revisionId,
      pendingRevision: null,
      coverImagePath: firstSlide.imagePath,
    });
    retireRevision(transaction, deck, deck.revisionId);
    deleteJob(transaction, job);
  });
}
