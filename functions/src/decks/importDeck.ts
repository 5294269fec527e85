import { deckSchema } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { getDeckPath, getPollSetPath } from '@cuelight/domain/firestorePaths';
import { getDeckSourcePath } from '@cuelight/domain/mediaPaths';
import {
  createDeckOperation,
  finishDeckUploadOperation,
  replaceDeckFileOperation,
  retryDeckConversionOperation,
} from '@cuelight/domain/operations/decks';
import type { PlanLimits } from '@cuelight/domain/plans';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { countDocuments, findDocument, getOwnedDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getPlanLimits } from '../core/getPlanLimits';
import { implementOperation } from '../core/implementOperation';
import { getMediaFileSize } from '../media/mediaClient';
import { deleteJob, enqueueJob, findJobOfDeck } from './conversionJobs';
import { getImportFields, updateImportState } from './deckState';
import {
  getRetiredRevisionCollection,
  releaseUnpinnedRevisions,
  retireRevision,
} from './revisionPins';

export const MAX_CONVERSIONS_PER_HOUR = 100;

function createUploadingRevision(fileSize: number) {
  const { id } = getRetiredRevisionCollection().doc();
  return { id, status: 'uploading', fileSize, error: null } as const;
}

function getUploadTarget(ownerId: string, deckId: string, revisionId: string) {
  return { revisionId, remotePath: getDeckSourcePath(ownerId, deckId, revisionId) };
}

function assertFileSizeAllowed(fileSize: number, { maxUploadBytes }: PlanLimits): void {
  if (fileSize > maxUploadBytes) {
    throw new OperationError('fileTooLarge', `fileSize ${fileSize} exceeds ${maxUploadBytes}`);
  }
}

async function assertDeckCountAllowed(
  ownerId: string,
  { maxDeckCount }: PlanLimits,
  transaction: Transaction,
): Promise<void> {
  if (maxDeckCount === Infinity) return;
  const query = getAdminFirestore().collection('decks').where('ownerId', '==', ownerId);
  const deckCount = await countDocuments(query, transaction);
  if (deckCount >= maxDeckCount) {
    throw new OperationError('deckLimitReached', `deckCount ${deckCount} is at the plan's limit`);
  }
}

/** Whoever took a deleted deck's id could read the slides that a session still pins. */
async function assertDeckIdUnused(deckId: string, transaction: Transaction): Promise<void> {
  const pollSet = await transaction.get(getAdminFirestore().doc(getPollSetPath(deckId)));
  const retiredRevisions = getRetiredRevisionCollection().where('deckId', '==', deckId);
  if (pollSet.exists || (await countDocuments(retiredRevisions, transaction)) > 0) {
    throw new OperationError('invalidInput', `deckId ${deckId} is already in use`);
  }
}

function limitConversionRate(ownerId: string, requestId?: string): Promise<void> {
  return consumeRateLimit({
    key: `convertDeck:${ownerId}`,
    maxRequestCount: MAX_CONVERSIONS_PER_HOUR,
    windowMs: 60 * 60_000,
    requestId,
  });
}

export const createDeck = implementOperation(
  createDeckOperation,
  ({ deckId, title, fileSize }, { uid: ownerId }) => {
    const firestore = getAdminFirestore();
    return firestore.runTransaction(async (transaction) => {
      const deck = await findDocument(deckSchema, getDeckPath(deckId), transaction);
      const existingRevisionId = deck?.pendingRevision?.id ?? deck?.revisionId;
      if (deck?.ownerId === ownerId && existingRevisionId) {
        return getUploadTarget(ownerId, deckId, existingRevisionId);
      }
      await assertDeckIdUnused(deckId, transaction);
      const limits = await getPlanLimits(ownerId, transaction);
      assertFileSizeAllowed(fileSize, limits);
      await assertDeckCountAllowed(ownerId, limits, transaction);

      const revision = createUploadingRevision(fileSize);
      const sharedFields = {
        ownerId,
        title,
        createdAt: FieldValue.serverTimestamp(),
        lastUsedAt: null,
      };
      transaction.create(firestore.doc(getDeckPath(deckId)), {
        ...sharedFields,
        ...getImportFields(revision, false),
        sourceType: null,
        pageCount: 0,
        notices: [],
        revisionId: null,
        coverImagePath: null,
      });
      transaction.create(firestore.doc(getPollSetPath(deckId)), {
        ...sharedFields,
        deckId,
        pollCount: 0,
        permanentLinkSlug: null,
      });
      return getUploadTarget(ownerId, deckId, revision.id);
    });
  },
);

/** Supersedes any import in progress. The current slides stay until the new file has converted. */
export const replaceDeckFile = implementOperation(
  replaceDeckFileOperation,
  async ({ deckId, fileSize }, { uid: ownerId }) => {
    const revision = createUploadingRevision(fileSize);
    await getAdminFirestore().runTransaction(async (transaction) => {
      const deck = await getOwnedDocument(deckSchema, getDeckPath(deckId), ownerId, transaction);
      assertFileSizeAllowed(fileSize, await getPlanLimits(ownerId, transaction));
      deleteJob(transaction, await findJobOfDeck(deckId));
      retireRevision(transaction, deck, deck.pendingRevision?.id);
      updateImportState(transaction, deck, revision);
    });
    await releaseUnpinnedRevisions(ownerId, deckId);
    return getUploadTarget(ownerId, deckId, revision.id);
  },
);

export const finishDeckUpload = implementOperation(
  finishDeckUploadOperation,
  async ({ deckId, revisionId }, { uid: ownerId }) => {
    const storedSize = await getMediaFileSize(getDeckSourcePath(ownerId, deckId, revisionId));
    if (storedSize !== null) await limitConversionRate(ownerId, revisionId);

    await getAdminFirestore().runTransaction(async (transaction) => {
      const deck = await getOwnedDocument(deckSchema, getDeckPath(deckId), ownerId, transaction);
      if (deck.revisionId === revisionId) return;
      const revision = deck.pendingRevision;
      if (revision?.id !== revisionId) {
        throw new OperationError('notFound', `revisionId ${revisionId} is not being imported`);
      }
      if (revision.status !== 'uploading') return;
      if (storedSize !== revision.fileSize) {
        const message = `Stored size is ${storedSize}, expected fileSize ${revision.fileSize}`;
        throw new OperationError('uploadIncomplete', message);
      }
      enqueueJob(transaction, deck, revision);
    });
    return {};
  },
);

/** Does nothing unless the import has failed, so a repeated call starts one conversion. */
export const retryDeckConversion = implementOperation(
  retryDeckConversionOperation,
  async ({ deckId }, { uid: ownerId }) => {
    await limitConversionRate(ownerId);
    await getAdminFirestore().runTransaction(async (transaction) => {
      const deck = await getOwnedDocument(deckSchema, getDeckPath(deckId), ownerId, transaction);
      if (deck.pendingRevision?.status === 'failed') {
        enqueueJob(transaction, deck, deck.pendingRevision);
      }
    });
    return {};
  },
);
