import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { SlideImages } from './conversionTypes';

export const LONG_EDGE_PIXELS = { large: 1920, medium: 960, small: 480 } as const;

const WEBP_OPTIONS = { quality: 82, effort: 2 };

/** Interleaved 8-bit RGB. */
export interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

// Each image is read once, so libvips's cache would only hold memory. Slides are encoded in
// parallel, so threads inside one image would only add overhead.
sharp.cache(false);
sharp.concurrency(1);

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Decodes an image file and scales it to the size of the large slide image. */
export async function decodeImage(image: Buffer): Promise<Bitmap> {
  const { data, info } = await sharp(image)
    .resize(LONG_EDGE_PIXELS.large, LONG_EDGE_PIXELS.large, { fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function writeSlideImages(
  bitmap: Bitmap,
  slideIndex: number,
  outputDirectory: string,
): Promise<SlideImages> {
  const writeImage = async (longEdge: number) => {
    const slideNumber = String(slideIndex + 1).padStart(3, '0');
    const path = join(outputDirectory, `slide-${slideNumber}-${longEdge}.webp`);
    await openBitmap(bitmap)
      .resize(longEdge, longEdge, { fit: 'inside' })
      .webp(WEBP_OPTIONS)
      .toFile(path);
    return path;
  };
  const [large, medium, small] = await Promise.all([
    writeImage(LONG_EDGE_PIXELS.large),
    writeImage(LONG_EDGE_PIXELS.medium),
    writeImage(LONG_EDGE_PIXELS.small),
  ]);
  return { imagePaths: { large, medium, small }, width: bitmap.width, height: bitmap.height };
}
