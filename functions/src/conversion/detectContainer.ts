import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { DeckConversionError } from './DeckConversionError';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const OLE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
// PDF readers accept other bytes before the header, within this range.
const HEADER_BYTES = 1024;

async function hasByteSequence(path: string, sequence: Buffer): Promise<boolean> {
  let window = Buffer.alloc(0);
  for await (const chunk of createReadStream(path)) {
    window = Buffer.concat([window.subarray(-sequence.length), chunk]);
    if (window.includes(sequence)) {
      return true;
    }
  }
  return false;
}

/** Identifies a file by its content. PPTX and Keynote files are both ZIP archives. */
export async function detectContainer(path: string): Promise<'pdf' | 'zip'> {
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
  if (header.indexOf(ZIP_SIGNATURE) === 0) {
    return 'zip';
  }
  if (header.indexOf(OLE_SIGNATURE) === 0) {
    throw (await hasByteSequence(path, ENCRYPTED_STREAM_NAME))
      ? new DeckConversionError('passwordProtected', 'the file is an encrypted Office package')
      : new DeckConversionError('corrupt', 'the file is a binary Office document, not PPTX');
  }
  if (header.includes('%PDF-')) {
    return 'pdf';
  }
  throw new DeckConversionError('corrupt', 'the file is not a PDF, PPTX or Keynote document');
}
