import { gunzipSync } from 'node:zlib';
import {
  type Archive,
  assertExpandedSize,
  openArchiveBuffer,
  readPart,
  setPart,
} from '../archive/readArchive';
import { CONVERSION_LIMITS } from '../conversionLimits';
import type { ReadDeck } from '../conversionTypes';
import { DeckConversionError } from '../DeckConversionError';
import { APXL_PART_NAME, readApxlDeck } from './readApxlDeck';
import { readIwaDeck } from './readIwaDeck';

const NESTED_INDEX_NAME = 'Index.zip';
const COMPRESSED_APXL_NAME = `${APXL_PART_NAME}.gz`;
const ENCRYPTION_MARKER = /(^|\/)\.iwp(v2|h)$/;
const MAIN_PART = /^(.*\/)?(Index\/Document\.iwa|Index\.zip|index\.apxl(\.gz)?)$/;
const MEDIA_FILE = /\.(mov|mp4|m4v|m4a|mp3|aiff?|wav)$/i;

/** A Keynote package is a directory, which gains a top directory when it is zipped. */
function removeTopDirectory(archive: Archive): void {
  const [prefix] = [...archive.keys()]
    .map((name) => MAIN_PART.exec(name))
    .flatMap((match) => (match ? [match[1] ?? ''] : []))
    .sort((first, second) => first.length - second.length);
  if (prefix === undefined) {
    throw new DeckConversionError('corrupt', 'the archive is not a PPTX or Keynote document');
  }
  const entries = [...archive.values()].filter(({ name }) => name.startsWith(prefix));
  archive.clear();
  for (const entry of entries) {
    const name = entry.name.slice(prefix.length);
    archive.set(name, { ...entry, name });
  }
}

async function unpackIndex(archive: Archive): Promise<void> {
  if (archive.has(NESTED_INDEX_NAME)) {
    const nestedArchive = await openArchiveBuffer(await readPart(archive, NESTED_INDEX_NAME));
    archive.delete(NESTED_INDEX_NAME);
    nestedArchive.forEach((entry, name) => archive.set(name, entry));
    assertExpandedSize(archive);
  }
  if (archive.has(COMPRESSED_APXL_NAME)) {
    const compressed = await readPart(archive, COMPRESSED_APXL_NAME);
    const maxOutputLength = CONVERSION_LIMITS.maxPartBytes;
    archive.delete(COMPRESSED_APXL_NAME);
    setPart(archive, APXL_PART_NAME, gunzipSync(compressed, { maxOutputLength }));
  }
}

/** Reads the visible slides and rewrites the archive into the layout that LibreOffice loads. */
export async function readKeynote(archive: Archive): Promise<ReadDeck> {
  if ([...archive.keys()].some((name) => ENCRYPTION_MARKER.test(name))) {
    throw new DeckConversionError('passwordProtected', 'the Keynote document is encrypted');
  }
  removeTopDirectory(archive);
  await unpackIndex(archive);
  [...archive.keys()]
    .filter((name) => MEDIA_FILE.test(name))
    .forEach((name) => archive.delete(name));
  return archive.has(APXL_PART_NAME) ? readApxlDeck(archive) : readIwaDeck(archive);
}
