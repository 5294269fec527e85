import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { convertDeckFile } from '../../functions/src/conversion/convertDeckFile';
import { createSampleDeckPdf } from '../seed/sampleDeck';
import type { LocalStack } from './localStack';

/** Converts the sample deck once for a test stack, so that tests get a ready deck without waiting. */
export async function convertSampleSlides({ sampleSlidesDirectory }: LocalStack): Promise<void> {
  await mkdir(sampleSlidesDirectory, { recursive: true });
  const inputPath = path.join(sampleSlidesDirectory, 'deck.pdf');
  await writeFile(inputPath, await createSampleDeckPdf());
  const result = await convertDeckFile({ inputPath, outputDirectory: sampleSlidesDirectory });
  if (result.status === 'failed') {
    throw new Error(`The sample deck failed to convert: ${result.error}: ${result.detail}`);
  }
  await writeFile(path.join(sampleSlidesDirectory, 'slides.json'), JSON.stringify(result.slides));
}
