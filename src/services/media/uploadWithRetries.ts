import { OperationError, type ErrorCode } from '@cuelight/domain/errors';
import type { FileSystem } from '../device/FileSystem';
import type { NetworkMonitor } from '../device/NetworkMonitor';
import { UploadError, type UploadProgressListener } from './MediaStore';
import { sendRemainingBytes } from './tusTransfer';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const DEFAULT_STALL_TIMEOUT_MS = 30_000;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unavailable', 'internal', 'rateLimited'];

export interface UploadRequest {
  mediaUrl: string;
  fileSystem: Pick<FileSystem, 'getFileSize' | 'uploadRange'>;
  networkMonitor: NetworkMonitor;
  localPath: string;
  remotePath: string;
  /** Resolves to an upload token, or to null if the server already has the file. */
  authorize: (size: number) => Promise<string | null>;
  onProgress: UploadProgressListener;
  signal: AbortSignal;
  /** A stalled connection raises no error, so an attempt ends after this long without progress. */
  stallTimeoutMs?: number;
}

async function getLocalFileSize({ fileSystem, localPath }: UploadRequest): Promise<number> {
  const size = await fileSystem.getFileSize(localPath).catch((cause: unknown) => {
    throw new UploadError('unreadableFile', `Cannot read localPath ${localPath}`, { cause });
  });
  if (size === 0) {
    throw new UploadError('unreadableFile', `The file at localPath ${localPath} is empty`);
  }
  return size;
}

function rethrowIfPermanent(error: unknown): void {
  if (error instanceof UploadError) {
    throw error;
  }
  if (error instanceof OperationError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
    throw new UploadError('refused', error.message, { cause: error });
  }
}

async function attemptUpload(
  request: UploadRequest,
  size: number,
  onSentBytes: (sentBytes: number) => void,
): Promise<void> {
  const { signal, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS } = request;
  const token = await request.authorize(size);
  if (token === null) {
    return;
  }
  if (signal.aborted) {
    throw new Error(`The upload to remotePath ${request.remotePath} was aborted`);
  }

  const controller = new AbortController();
  const abortAttempt = () => controller.abort();
  let stallTimer = setTimeout(abortAttempt, stallTimeoutMs);
  signal.addEventListener('abort', abortAttempt);
  try {
    await sendRemainingBytes({
      ...request,
      size,
      token,
      signal: controller.signal,
      onSentBytes: (sentBytes) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortAttempt, stallTimeoutMs);
        onSentBytes(sentBytes);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortAttempt);
  }
}

/** Resolves after `delayMs`, or sooner if the network returns or the upload is aborted. */
function waitForRetry({ networkMonitor, signal }: UploadRequest, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, delayMs);
    const unsubscribe = networkMonitor.subscribe((isOnline) => isOnline && stopWaiting());
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

/** Repeats the upload until the server has the file, refuses it, or `signal` aborts. */
export async function uploadWithRetries(request: UploadRequest): Promise<void> {
  const { signal, onProgress } = request;
  let sentBytes = 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  while (!signal.aborted) {
    const totalBytes = await getLocalFileSize(request);
    try {
      await attemptUpload(request, totalBytes, (byteCount) => {
        retryDelayMs = byteCount > sentBytes ? MIN_RETRY_DELAY_MS : retryDelayMs;
        sentBytes = byteCount;
        onProgress({ sentBytes, totalBytes, isWaitingForNetwork: false });
      });
      onProgress({ sentBytes: totalBytes, totalBytes, isWaitingForNetwork: false });
      return;
    } catch (error) {
      rethrowIfPermanent(error);
    }
    if (!signal.aborted) {
      onProgress({ sentBytes, totalBytes, isWaitingForNetwork: true });
      await waitForRetry(request, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
  throw new UploadError('cancelled', `The upload to remotePath ${request.remotePath} was aborted`);
}
