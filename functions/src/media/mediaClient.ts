import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OperationError, getErrorCode, type ErrorCode } from '@cuelight/domain/errors';
import {
  THUMBNAIL_WIDTH,
  getCopiedImagePath,
  getImageFilePath,
  isValidMediaPrefix,
  type SlideImageWidth,
} from '@cuelight/domain/mediaPaths';
import pRetry from 'p-retry';
import { getMediaUrl } from './mediaConfiguration';
import { createServiceToken } from './mediaTokens';

const IDLE_TIMEOUT_MS = 20_000;

interface ServiceRequest {
  method: 'GET' | 'HEAD' | 'PUT' | 'POST' | 'DELETE';
  route: string;
  body?: { stream: Readable; size: number };
}

function getFileRoute(path: string): string {
  // URL parsing would resolve `..` before the media server could refuse it.
  if (!isValidMediaPrefix(path)) {
    throw new OperationError('invalidInput', `path ${path} is not a media path`);
  }
  return `files/${path}`;
}

function getStatusErrorCode(status: number): ErrorCode {
  if (status === 404) return 'notFound';
  if (status === 507) return 'storageFull';
  return status === 429 || status >= 500 ? 'unavailable' : 'internal';
}

function createBufferBody(content: Buffer): ServiceRequest['body'] {
  return { stream: Readable.from([content]), size: content.length };
}

// Uses node:http, because fetch keeps a streamed request body in memory.
async function sendRequest({ method, route, body }: ServiceRequest): Promise<IncomingMessage> {
  const url = `${getMediaUrl()}/service/${route}`;
  const headers = {
    Authorization: `Bearer ${createServiceToken()}`,
    'Content-Type': method === 'POST' ? 'application/json' : 'application/octet-stream',
    'Content-Length': body?.size ?? 0,
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const transport = url.startsWith('https:') ? https : http;
    const request = transport.request(url, { method, headers, timeout: IDLE_TIMEOUT_MS }, resolve);
    request.on('timeout', () => request.destroy(new Error(`No data for ${IDLE_TIMEOUT_MS} ms`)));
    request.on('error', reject);
    pipeline(body?.stream ?? Readable.from([]), request).catch(reject);
  }).catch((cause: unknown) => {
    throw new OperationError('unavailable', `${method} ${url} failed: ${cause}`, { cause });
  });

  const status = response.statusCode ?? 500;
  if (status >= 300) {
    const message = `${method} ${url} returned ${status}: ${await text(response)}`;
    body?.stream.destroy();
    throw new OperationError(getStatusErrorCode(status), message);
  }
  return response;
}

/** Every service route is idempotent, so a short outage is bridged by repeating the request. */
function retryWhileUnavailable<Result>(attempt: () => Promise<Result>): Promise<Result> {
  return pRetry(attempt, {
    retries: 3,
    minTimeout: 250,
    shouldRetry: ({ error }) => getErrorCode(error) === 'unavailable',
  });
}

async function sendCommand(createRequest: () => ServiceRequest): Promise<IncomingMessage> {
  const response = await retryWhileUnavailable(() => sendRequest(createRequest()));
  return response.resume();
}

export async function putMediaFile(path: string, content: Buffer): Promise<void> {
  const route = getFileRoute(path);
  await sendCommand(() => ({ method: 'PUT', route, body: createBufferBody(content) }));
}

export async function uploadMediaFile(path: string, localPath: string): Promise<void> {
  const route = getFileRoute(path);
  const { size } = await stat(localPath);
  await sendCommand(() => ({
    method: 'PUT',
    route,
    body: { stream: createReadStream(localPath), size },
  }));
}

export async function downloadMediaFile(path: string, localPath: string): Promise<void> {
  await retryWhileUnavailable(async () => {
    const response = await sendRequest({ method: 'GET', route: getFileRoute(path) });
    await pipeline(response, createWriteStream(localPath)).catch((cause: unknown) => {
      throw new OperationError('unavailable', `Downloading ${path} failed: ${cause}`, { cause });
    });
  });
}

/** Returns null if there is no file at `path`, or only an unfinished upload. */
export async function getMediaFileSize(path: string): Promise<number | null> {
  try {
    const response = await sendCommand(() => ({ method: 'HEAD', route: getFileRoute(path) }));
    return Number(response.headers['content-length']);
  } catch (error) {
    if (getErrorCode(error) === 'notFound') {
      return null;
    }
    throw error;
  }
}

async function copyMediaFile(sourcePath: string, destinationPath: string): Promise<void> {
  const content = Buffer.from(JSON.stringify({ sourcePath, destinationPath }));
  await sendCommand(() => ({ method: 'POST', route: 'copies', body: createBufferBody(content) }));
}

/** Copies a slide image to a session or recording, so it outlives its deck. Returns its path. */
export async function copyImage(
  imagePath: string,
  destinationDirectory: string,
  widths: readonly SlideImageWidth[] = [THUMBNAIL_WIDTH],
): Promise<string> {
  const copiedImagePath = getCopiedImagePath(destinationDirectory, imagePath);
  await Promise.all(
    widths.map((width) =>
      copyMediaFile(getImageFilePath(imagePath, width), getImageFilePath(copiedImagePath, width)),
    ),
  );
  return copiedImagePath;
}

/** Deletes a file or a directory, with its unfinished uploads. Accepts a missing `prefix`. */
export async function deleteMediaPrefix(prefix: string): Promise<void> {
  await sendCommand(() => ({ method: 'DELETE', route: getFileRoute(prefix) }));
}
