import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import {
  type Archive,
  openArchiveBuffer,
} from '../../functions/src/conversion/archive/readArchive';
import type {
  ConversionResult,
  ConvertedSlide,
} from '../../functions/src/conversion/conversionTypes';
import {
  convertDeckFile,
  type ConvertDeckFileOptions,
} from '../../functions/src/conversion/convertDeckFile';
import { type ArchiveFiles, createZip } from './conversionFixtures';

export const PROPERTY_SEED = 20270110;

/** The directory is deleted when the test ends. */
export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'cuelight-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function writeTestFile(content: Buffer | string, name = 'upload'): Promise<string> {
  const path = join(await createTestDirectory(), name);
  await writeFile(path, content);
  return path;
}

export async function createArchive(files: ArchiveFiles): Promise<Archive> {
  return openArchiveBuffer(await createZip(files));
}

export async function convertContent(
  content: Buffer,
  options: Partial<ConvertDeckFileOptions> = {},
): Promise<ConversionResult> {
  const inputPath = await writeTestFile(content);
  return convertDeckFile({ inputPath, outputDirectory: await createTestDirectory(), ...options });
}

export function getSlides(result: ConversionResult): ConvertedSlide[] {
  if (result.status === 'failed') {
    throw new Error(`expected status ready, got ${result.error}: ${result.detail}`);
  }
  return result.slides;
}

export function createSolidImage(background: string, width = 320, height = 180): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

type Color = 'red' | 'green' | 'blue' | 'black';

/** Returns the fraction of a slide's pixels that are close to `color`. */
export async function getColorFraction(
  slide: ConvertedSlide | undefined,
  color: Color,
): Promise<number> {
  const pixels = await sharp(slide?.imagePaths.medium).removeAlpha().raw().toBuffer();
  const brightChannel = ['red', 'green', 'blue'].indexOf(color);
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const isMatch = [0, 1, 2].every(
      (channel) => pixels.readUInt8(offset + channel) > 100 === (channel === brightChannel),
    );
    matchCount += Number(isMatch);
  }
  return matchCount / (pixels.length / 3);
}
