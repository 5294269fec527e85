import { crc32 } from 'node:zlib';
import { type Entry, fromBufferPromise, openPromise, type ZipFile } from 'yauzl';
import { CONVERSION_LIMITS } from '../conversionLimits';
import { assertWithinLimit, DeckConversionError } from '../DeckConversionError';

export interface ArchiveEntry {
  name: string;
  byteCount: number;
  readChunks: () => AsyncIterable<Buffer>;
}

/** The files of a ZIP archive by name. Nothing is extracted to disk under these names. */
export type Archive = Map<string, ArchiveEntry>;

async function* readVerifiedChunks(zipFile: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  let checksum = 0;
  // yauzl fails the stream as soon as it passes the declared size, which the limits rely on.
  for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new DeckConversionError('corrupt', `${entry.fileName} has a wrong CRC-32`);
  }
}

export function assertExpandedSize(archive: Archive): void {
  const byteCount = [...archive.values()].reduce((total, entry) => total + entry.byteCount, 0);
  assertWithinLimit('expanded archive bytes', byteCount, CONVERSION_LIMITS.maxArchiveExpandedBytes);
}

async function listEntries(zipFile: ZipFile): Promise<Archive> {
  assertWithinLimit('entryCount', zipFile.entryCount, CONVERSION_LIMITS.maxArchiveEntryCount);
  const archive: Archive = new Map();
  for await (const entry of zipFile.eachEntry()) {
    if (entry.isEncrypted()) {
      throw new DeckConversionError('passwordProtected', `${entry.fileName} is encrypted`);
    }
    if (!entry.fileName.endsWith('/')) {
      archive.set(entry.fileName, {
        name: entry.fileName,
        byteCount: entry.uncompressedSize,
        readChunks: () => readVerifiedChunks(zipFile, entry),
      });
    }
  }
  assertExpandedSize(archive);
  return archive;
}

/** The entries can be read until the operation settles. */
export async function withArchive<Result>(
  path: string,
  operation: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const zipFile = await openPromise(path, { autoClose: false });
  try {
    return await operation(await listEntries(zipFile));
  } finally {
    zipFile.close();
  }
}

export async function openArchiveBuffer(content: Buffer): Promise<Archive> {
  return listEntries(await fromBufferPromise(content));
}

export async function readEntry(entry: ArchiveEntry): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of entry.readChunks()) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads an entry that must exist and is small enough to parse. */
export async function readPart(archive: Archive, name: string): Promise<Buffer> {
  const entry = archive.get(name);
  if (!entry) {
    throw new DeckConversionError('corrupt', `the archive has no ${name}`);
  }
  assertWithinLimit(`${name}: byteCount`, entry.byteCount, CONVERSION_LIMITS.maxPartBytes);
  return readEntry(entry);
}

export function setPart(archive: Archive, name: string, content: Buffer): void {
  archive.set(name, {
    name,
    byteCount: content.length,
    async *readChunks() {
      yield content;
    },
  });
}
