import { getTusUploadId } from '@cuelight/domain/mediaPaths';
import type { FileSystem } from '../device/FileSystem';
import { UploadError } from './MediaStore';

export const UPLOAD_CHUNK_BYTES = 2 * 1024 * 1024;

export interface TusTransfer {
  mediaUrl: string;
  fileSystem: Pick<FileSystem, 'uploadRange'>;
  localPath: string;
  remotePath: string;
  size: number;
  token: string;
  signal: AbortSignal;
  onSentBytes: (sentBytes: number) => void;
}

function getUploadUrl({ mediaUrl, remotePath }: TusTransfer): string {
  return `${mediaUrl}/uploads/${getTusUploadId(remotePath)}`;
}

function getHeaders({ token }: TusTransfer): Record<string, string> {
  return { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };
}

function getChunkHeaders(transfer: TusTransfer, offset: number): Record<string, string> {
  return {
    ...getHeaders(transfer),
    'Content-Type': 'application/offset+octet-stream',
    'Upload-Offset': String(offset),
  };
}

/** Throws an `UploadError` if a retry cannot succeed, and a plain `Error` if it can. */
function assertStatus(status: number, expectedStatus: number): void {
  if (status === expectedStatus) {
    return;
  }
  const message = `The media server answered with status ${status}, expected ${expectedStatus}`;
  if (status === 507) {
    throw new UploadError('storageFull', message);
  }
  throw status === 403 || status === 413 ? new UploadError('refused', message) : new Error(message);
}

function parseOffset(header: string | null | undefined): number {
  const offset = Number.parseInt(header ?? '', 10);
  if (Number.isNaN(offset)) {
    throw new Error(`Upload-Offset is ${header}, expected an integer`);
  }
  return offset;
}

/** Returns null if the server has no upload of this size to continue. */
async function fetchOffset(transfer: TusTransfer): Promise<number | null> {
  const { status, headers } = await fetch(getUploadUrl(transfer), {
    method: 'HEAD',
    headers: getHeaders(transfer),
    signal: transfer.signal,
  });
  if (status === 404 || status === 410) {
    return null;
  }
  assertStatus(status, 200);
  const hasSameSize = headers.get('Upload-Length') === String(transfer.size);
  return hasSameSize ? parseOffset(headers.get('Upload-Offset')) : null;
}

async function createUpload(transfer: TusTransfer): Promise<void> {
  const { status } = await fetch(`${transfer.mediaUrl}/uploads`, {
    method: 'POST',
    headers: { ...getHeaders(transfer), 'Upload-Length': String(transfer.size) },
    signal: transfer.signal,
  });
  assertStatus(status, 201);
}

async function sendChunk(transfer: TusTransfer, offset: number): Promise<number> {
  const { status, headers } = await transfer.fileSystem.uploadRange({
    path: transfer.localPath,
    offset,
    length: Math.min(UPLOAD_CHUNK_BYTES, transfer.size - offset),
    url: getUploadUrl(transfer),
    method: 'PATCH',
    headers: getChunkHeaders(transfer, offset),
    signal: transfer.signal,
    onProgress: (sentBytes) => transfer.onSentBytes(offset + sentBytes),
  });
  assertStatus(status, 204);
  return parseOffset(headers['upload-offset']);
}

/** Finishes an upload whose last byte arrived just before the server stopped. */
async function sendEmptyChunk(transfer: TusTransfer): Promise<void> {
  const { status } = await fetch(getUploadUrl(transfer), {
    method: 'PATCH',
    headers: getChunkHeaders(transfer, transfer.size),
    body: new Uint8Array(0),
    signal: transfer.signal,
  });
  assertStatus(status, 204);
}

/** Makes one attempt to send the bytes that the server lacks, one chunk at a time. */
export async function sendRemainingBytes(transfer: TusTransfer): Promise<void> {
  const storedOffset = await fetchOffset(transfer);
  if (storedOffset === null) {
    await createUpload(transfer);
  } else if (storedOffset === transfer.size) {
    await sendEmptyChunk(transfer);
  }
  let offset = storedOffset ?? 0;
  while (offset < transfer.size) {
    transfer.onSentBytes(offset);
    offset = await sendChunk(transfer, offset);
  }
}
