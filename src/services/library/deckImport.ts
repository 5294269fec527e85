import { OperationError } from '@cuelight/domain/errors';
import { MAX_TITLE_LENGTH } from '@cuelight/domain/limits';
import {
  createDeckOperation,
  finishDeckUploadOperation,
  replaceDeckFileOperation,
} from '@cuelight/domain/operations/decks';
import type { PlanLimits } from '@cuelight/domain/plans';
import type { Functions } from 'firebase/functions';

import { truncateText } from '../../utils/truncateText';
import { callOperation } from '../callOperation';
import { isNetworkError } from '../errorCodes';
import { UploadError, type MediaStore, type UploadProgressListener } from '../media/MediaStore';

const FINISH_RETRY_DELAY_MS = 3_000;
const FALLBACK_TITLE = 'Cuelight';

export interface DeckFile {
  fileName: string;
  sizeBytes: number;
}

export interface DeckImportRequest {
  /** For a new deck, an id from `createDocumentId` that stays the same across attempts. */
  deckId: string;
  isReplacement: boolean;
  file: DeckFile;
  limits: PlanLimits;
}

export interface DeckUploadTarget {
  deckId: string;
  revisionId: string;
  remotePath: string;
}

function getDeckTitle(fileName: string): string {
  const baseName = fileName.replace(/\.(pdf|pptx|key)$/i, '').replace(/[_\s]+/g, ' ');
  return truncateText(baseName.trim(), MAX_TITLE_LENGTH) || FALLBACK_TITLE;
}

/**
 * Creates the deck, or its next revision, without sending any of the file. Rejects with
 * `fileTooLarge` or `deckLimitReached` past the plan's limits, and `invalidInput` for an empty file.
 */
export async function requestDeckUpload(
  functions: Functions,
  { deckId, isReplacement, file, limits }: DeckImportRequest,
): Promise<DeckUploadTarget> {
  const fileSize = file.sizeBytes;
  if (fileSize === 0) {
    throw new OperationError('invalidInput', 'file.sizeBytes is 0');
  }
  if (fileSize > limits.maxUploadBytes) {
    const message = `file.sizeBytes ${fileSize} exceeds maxUploadBytes ${limits.maxUploadBytes}`;
    throw new OperationError('fileTooLarge', message);
  }
  const target = isReplacement
    ? await callOperation(functions, replaceDeckFileOperation, { deckId, fileSize })
    : await callOperation(functions, createDeckOperation, {
        deckId,
        fileSize,
        title: getDeckTitle(file.fileName),
      });
  return { deckId, ...target };
}

export interface DeckUploadRequest {
  functions: Functions;
  mediaStore: MediaStore;
  target: DeckUploadTarget;
  localPath: string;
  onProgress?: UploadProgressListener;
  /** Stops the retries of the last step. `mediaStore.cancel` stops the transfer itself. */
  signal: AbortSignal;
}

/**
 * Sends the file and starts its conversion, waiting out network failures. It can be called again
 * after a failure or a restart. Rejects with an `UploadError` or an `OperationError`.
 */
export async function uploadDeckFile(request: DeckUploadRequest): Promise<void> {
  const { mediaStore, target, localPath, onProgress } = request;
  try {
    await mediaStore.startUpload(localPath, target.remotePath, onProgress);
  } catch (error) {
    // The server also refuses a file that an earlier run completed; finishDeckUpload tells which.
    if (!(error instanceof UploadError && error.code === 'refused')) {
      throw error;
    }
  }
  await finishUpload(request);
}

async function finishUpload({ functions, target, signal }: DeckUploadRequest): Promise<void> {
  const { deckId, revisionId } = target;
  while (!signal.aborted) {
    try {
      await callOperation(functions, finishDeckUploadOperation, { deckId, revisionId });
      return;
    } catch (error) {
      if (!isNetworkError(error)) {
        throw error;
      }
    }
    await new Promise<void>((resolve) => setTimeout(resolve, FINISH_RETRY_DELAY_MS));
  }
  throw new UploadError('cancelled', `The upload of revisionId ${revisionId} was aborted`);
}
