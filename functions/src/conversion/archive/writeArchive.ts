import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Archive } from './readArchive';

// Streamed entries have data descriptors, which LibreOffice accepts reliably only when deflated.
const FASTEST_COMPRESSION = { compressionLevel: 1 };

/** Streams the entries one at a time into a new ZIP file. */
export async function writeArchive(archive: Archive, path: string): Promise<void> {
  const zipFile = new ZipFile();
  const output = createWriteStream(path);
  const abortOutput = (error: Error) => output.destroy(error);
  zipFile.on('error', abortOutput);
  for (const [name, entry] of archive) {
    zipFile.addReadStreamLazy(name, FASTEST_COMPRESSION, (provideStream) => {
      provideStream(null, Readable.from(entry.readChunks()).on('error', abortOutput));
    });
  }
  zipFile.end();
  await pipeline(zipFile.outputStream, output);
}
