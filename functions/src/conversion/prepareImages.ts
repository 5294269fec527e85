import { gunzipSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { type Archive, type ArchiveEntry, readEntry } from './archive/readArchive';
import { CONVERSION_LIMITS } from './conversionLimits';
import { assertWithinLimit } from './DeckConversionError';

// Larger than a slide image, so that a moderately cropped photo stays sharp.
const MAX_LONG_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 90;
const HEADER_BYTES = 4096;
const GZIP_SIGNATURE = Buffer.from('1f8b', 'hex');
// JPEG, PNG, and TIFF in both byte orders.
const RASTER_SIGNATURES = ['ffd8ff', '89504e47', '49492a00', '4d4d002a'].map((hex) =>
  Buffer.from(hex, 'hex'),
);
const DECODED_PIXEL_BYTES = 4;
// Measured: importing and exporting an image holds about this many copies of its file.
const ENCODED_COPY_COUNT = 3;
// An optional byte order mark, then white space up to a tag or to the end of the header.
const XML_START = /^[\xbb-\xff]{0,3}\s*(<|$)/;
const SVG_ELEMENT = /<([^\s<>:]+:)?svg[\s>]/;

function hasSignature(content: Buffer, signature: Buffer): boolean {
  return content.subarray(0, signature.length).equals(signature);
}

/** Drops zero bytes, so that markup in UTF-16 matches too. */
function toSearchText(content: Buffer): string {
  return content.toString('latin1').replaceAll('\0', '');
}

/** Goes by content and looks inside gzip, as LibreOffice does. */
function isSvg(content: Buffer): boolean {
  const plainContent = hasSignature(content, GZIP_SIGNATURE)
    ? gunzipSync(content, { maxOutputLength: CONVERSION_LIMITS.maxPartBytes })
    : content;
  const header = plainContent.subarray(0, HEADER_BYTES);
  return XML_START.test(toSearchText(header)) && SVG_ELEMENT.test(toSearchText(plainContent));
}

/** Returns null for other content, and for a damaged image, which must not fail the whole deck. */
async function openRasterImage(name: string, content: Buffer) {
  if (!RASTER_SIGNATURES.some((signature) => hasSignature(content, signature))) {
    return null;
  }
  const image = sharp(content, { limitInputPixels: false, failOn: 'none' });
  const metadata = await image.metadata().catch(() => null);
  if (!metadata) {
    return null;
  }
  const { width, height, format } = metadata;
  assertWithinLimit(`${name}: pixelCount`, width * height, CONVERSION_LIMITS.maxImagePixelCount);
  const scale = Math.min(1, MAX_LONG_EDGE_PIXELS / Math.max(width, height));
  return { image, format, scale, pixelCount: width * height };
}

function reduceImage(image: Sharp, format: string): Promise<Buffer> {
  image.resize(MAX_LONG_EDGE_PIXELS, MAX_LONG_EDGE_PIXELS, { fit: 'inside' }).keepExif();
  return format === 'jpeg'
    ? image.jpeg({ quality: JPEG_QUALITY }).toBuffer()
    : image.png({ compressionLevel: 1 }).toBuffer();
}

/**
 * An SVG can link to local files. LibreOffice follows such links; sharp, given a buffer, cannot.
 * An SVG that sharp rejects becomes an empty file: PowerPoint stores a PNG beside each one.
 */
function rasterizeSvg(content: Buffer): Promise<Buffer> {
  return sharp(content, { limitInputPixels: CONVERSION_LIMITS.maxImagePixelCount })
    .resize(MAX_LONG_EDGE_PIXELS / 2, MAX_LONG_EDGE_PIXELS / 2, { fit: 'inside' })
    .png()
    .toBuffer()
    .catch(() => Buffer.alloc(0));
}

async function prepareContent(name: string, content: Buffer): Promise<Buffer> {
  const raster = await openRasterImage(name, content);
  if (raster) {
    return raster.scale < 1 ? reduceImage(raster.image, raster.format) : content;
  }
  return isSvg(content) ? rasterizeSvg(content) : content;
}

/** The memory that an image takes in LibreOffice after prepareImages. */
export async function estimateImportBytes(entry: ArchiveEntry): Promise<number> {
  const content = await readEntry(entry);
  const encodedBytes = content.length * ENCODED_COPY_COUNT;
  const raster = await openRasterImage(entry.name, content);
  return raster
    ? (raster.pixelCount * DECODED_PIXEL_BYTES + encodedBytes) * raster.scale ** 2
    : encodedBytes;
}

/**
 * Returns an archive whose images are safe and small enough for LibreOffice, which decodes them at
 * full size. Each is converted when it is read, so only one is in memory at a time.
 */
export function prepareImages(archive: Archive): Archive {
  return new Map(
    [...archive].map(([name, entry]) => [
      name,
      {
        ...entry,
        async *readChunks() {
          yield await prepareContent(name, await readEntry(entry));
        },
      },
    ]),
  );
}
