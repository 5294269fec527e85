import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { SlideImages } from './conversionTypes';

export const LONG_EDGE_PIXELS = { large: 1920, medium: 960, small: 480 } as const;

// Encoding takes most of a conversion's time. Effort 2 takes 40% longer for 16% smaller files.
const WEBP_OPTIONS = { quality: 80, effort: 0 };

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

async function resizeToBitmap(image: Sharp, longEdge: number): Promise<Bitmap> {
  const { data, info } = await image
    .resize(longEdge, longEdge, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Decodes an image file and scales it to the size of the large slide image. */
export function decodeImage(image: Buffer): Promise<Bitmap> {
  const opaqueImage = sharp(image).flatten({ background: 'white' }).toColourspace('srgb');
  return resizeToBitmap(opaqueImage, LONG_EDGE_PIXELS.large);
}

export async function writeSlideImages(
  large: Bitmap,
  slideIndex: number,
  outputDirectory: string,
): Promise<SlideImages> {
  const writeImage = async (bitmap: Bitmap, longEdge: number) => {
    const slideNumber = String(slideIndex + 1).padStart(3, '0');
    const path = join(outputDirectory, `slide-${slideNumber}-${longEdge}.webp`);
    await openBitmap(bitmap).webp(WEBP_OPTIONS).toFile(path);
    return path;
  };
  const medium = await resizeToBitmap(openBitmap(large), LONG_EDGE_PIXELS.medium);
  const small = await resizeToBitmap(openBitmap(medium), LONG_EDGE_PIXELS.small);
  const [largePath, mediumPath, smallPath] = await Promise.all([
    writeImage(large, LONG_EDGE_PIXELS.large),
    writeImage(medium, LONG_EDGE_PIXELS.medium),
    writeImage(small, LONG_EDGE_PIXELS.small),
  ]);
  return {
    imagePaths: { large: largePath, medium: mediumPath, small: smallPath },
    width: large.width,
    height: large.height,
  };
}
