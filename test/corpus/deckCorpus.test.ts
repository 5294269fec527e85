import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import type { ConversionResult } from '../../functions/src/conversion/conversionTypes';
import { convertDeckFile } from '../../functions/src/conversion/convertDeckFile';
import { createTestDirectory, getColorFraction, getSlides } from '../support/conversionRuns';

const CORPUS_TIMEOUT_MS = 300_000;

const manifestSchema = z.array(
  z.object({
    fileName: z.string(),
    expectedStatus: z.enum(['ready', 'failed']),
    expectedPageCount: z.int().nullable(),
    expectedError: z.string().nullable(),
    speakerNotes: z.object({ outputIndex: z.int(), excerpt: z.string() }).nullable(),
  }),
);

function listLowResolutionIndexes(result: ConversionResult): number[] {
  return getSlides(result)
    .filter((slide) => slide.isLowResolution)
    .map((slide) => slide.index);
}

/** What the manifest's descriptions require beyond status, page count and notes. */
const CONTENT_CHECKS: Record<string, (result: ConversionResult) => void | Promise<void>> = {
  'keynote-15-chart.key': async (result) => {
    expect(result).toMatchObject({ notices: ['lowResolutionSlides'] });
    const { channels } = await sharp(getSlides(result)[0]?.imagePaths.small).stats();
    expect(channels[0]?.stdev).toBeGreaterThan(20);
  },
  'keynote-6-talk-with-notes.key': async (result) => {
    expect(listLowResolutionIndexes(result)).toEqual([]);
    // The master's sample photo would cover a third of this black slide.
    expect(await getColorFraction(getSlides(result)[8], 'black')).toBeGreaterThan(0.8);
  },
  'keynote-6-bundle-skipped-slides.key': (result) => {
    expect(listLowResolutionIndexes(result)).toEqual([]);
    expect(getSlides(result)[0]?.text).toContain('Creative FP');
    // The last line of a text box that grows with its text.
    expect(getSlides(result)[10]?.text).toContain('context.fillRect');
  },
  'pptx-embedded-video.pptx': (result) => {
    expect(result).toMatchObject({ notices: ['embeddedVideosFlattened'] });
  },
  'pptx-japanese-text.pptx': (result) => {
    expect(getSlides(result)[0]?.text).toContain('ゾルゲと尾崎');
  },
  'pptx-hebrew-text.pptx': (result) => {
    expect(getSlides(result)[0]?.text).toContain('מערכת לניהול חניון חכם, המפותחת בשפת Java.');
  },
  'pdf-cropped-rotated-mixed-sizes.pdf': (result) => {
    const aspectRatios = getSlides(result).map(({ width, height }) => width / height);
    const expectedRatios = [384 / 504, 378 / 288, 352 / 294, 546 / 352];
    expect(aspectRatios).toEqual(expectedRatios.map((ratio) => expect.closeTo(ratio)));
  },
};

const corpusDirectory = process.env.DECK_CORPUS_DIRECTORY;

describe('deck corpus', { timeout: CORPUS_TIMEOUT_MS }, () => {
  if (!corpusDirectory) {
    it('converts the decks in DECK_CORPUS_DIRECTORY', ({ skip }) => {
      process.stderr.write('The deck corpus was skipped: DECK_CORPUS_DIRECTORY is not set.\n');
      skip();
    });
    return;
  }

  const manifestText = readFileSync(join(corpusDirectory, 'manifest.json'), 'utf8');
  for (const deck of manifestSchema.parse(JSON.parse(manifestText))) {
    it(`converts ${deck.fileName} as the manifest expects`, async () => {
      const result = await convertDeckFile({
        inputPath: join(corpusDirectory, deck.fileName),
        outputDirectory: await createTestDirectory(),
      });

      if (deck.expectedStatus === 'failed') {
        expect(result).toMatchObject({ status: 'failed', error: deck.expectedError });
        return;
      }
      const slides = getSlides(result);
      expect(slides).toHaveLength(deck.expectedPageCount ?? 0);
      if (deck.speakerNotes) {
        // The manifest's excerpts do not keep blank lines.
        const notes = slides[deck.speakerNotes.outputIndex]?.speakerNotes ?? '';
        expect(notes.replace(/\s+/g, ' ')).toContain(
          deck.speakerNotes.excerpt.replace(/\s+/g, ' '),
        );
      }
      await CONTENT_CHECKS[deck.fileName]?.(result);
    });
  }
});
