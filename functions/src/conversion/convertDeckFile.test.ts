import { readdir } from 'node:fs/promises';
import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createPdfDeck, createPptxDeck } from '../../../test/support/conversionFixtures';
import {
  convertContent,
  createTestDirectory,
  getColorFraction,
  getSlides,
  writeTestFile,
} from '../../../test/support/conversionRuns';

function createTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Slide ${index + 1}`);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('convertDeckFile', () => {
  it('writes each page as WebP in three sizes, with its text and colours', async () => {
    const slides = getSlides(await convertContent(await createPdfDeck(['Welcome', 'Agenda'])));

    expect(slides).toMatchObject([
      { index: 0, text: 'Welcome', width: 1920, height: 1080, isLowResolution: false },
      { index: 1, text: 'Agenda' },
    ]);
    const paths = Object.values(slides[0]?.imagePaths ?? {});
    expect(await Promise.all(paths.map((path) => sharp(path).metadata()))).toMatchObject(
      [1920, 960, 480].map((width) => ({ format: 'webp', width })),
    );
    expect(await getColorFraction(slides[0], 'blue')).toBeCloseTo(60 / 540, 1);
  });

  it('goes by content when the extension is wrong', async () => {
    const content = await createPdfDeck(['One']);
    const inputPath = await writeTestFile(content, 'TALK.PPTX');

    expect(await convertContent(content, { inputPath })).toMatchObject({ sourceType: 'pdf' });
  });

  it('reports the page count before any slide', async () => {
    const events: string[] = [];

    await convertContent(await createPdfDeck(createTitles(2)), {
      onPageCount: (pageCount) => {
        events.push(`${pageCount} pages`);
      },
      onSlide: ({ text }) => {
        events.push(text);
      },
    });

    expect(events[0]).toBe('2 pages');
    expect(events.slice(1).sort()).toEqual(createTitles(2));
  });

  it('stops converting and rejects when a callback fails', async () => {
    const outputDirectory = await createTestDirectory();
    const onSlide = () => Promise.reject(new Error('the disk is full'));

    const conversion = convertContent(await createPdfDeck(createTitles(MAX_PAGE_COUNT)), {
      outputDirectory,
      onSlide,
    });

    await expect(conversion).rejects.toThrow('the disk is full');
    expect((await readdir(outputDirectory)).length).toBeLessThan(3 * MAX_PAGE_COUNT);
  });

  it('rejects with the reason when it is aborted', async () => {
    const controller = new AbortController();

    const conversion = convertContent(await createPdfDeck(createTitles(20)), {
      signal: controller.signal,
      onPageCount: () => controller.abort(new Error('the deck was deleted')),
    });

    await expect(conversion).rejects.toThrow('the deck was deleted');
  });

  it('refuses a PDF with too many pages', async () => {
    const content = await createPdfDeck(createTitles(MAX_PAGE_COUNT + 1));

    expect(await convertContent(content)).toMatchObject({
      status: 'failed',
      error: 'tooManyPages',
    });
  });

  const limitNames = [
    'timeoutMs',
    'slideTimeoutMs',
    ...(process.platform === 'linux' ? ['maxMemoryBytes'] : []),
  ];
  it.each(limitNames)('fails and names the limit when %s is exceeded', async (name) => {
    const result = await convertContent(await createPdfDeck(createTitles(20)), {
      limits: { [name]: 1 },
    });

    expect(result).toMatchObject({
      error: 'resourceLimitExceeded',
      detail: expect.stringContaining(name),
    });
  });

  it('fails when the conversion process dies', async () => {
    vi.stubEnv('NODE_OPTIONS', '--import data:text/javascript,process.exit(7)');

    expect(await convertContent(await createPdfDeck(['One']))).toMatchObject({
      error: 'conversionFailed',
      detail: expect.stringContaining('exited with 7'),
    });
  });

  describe('without LibreOffice', () => {
    it('converts a PDF', async () => {
      vi.stubEnv('PATH', await createTestDirectory());

      expect(await convertContent(await createPdfDeck(['One']))).toMatchObject({ status: 'ready' });
    });

    it('names LibreOffice as the reason that a PPTX fails', async () => {
      vi.stubEnv('PATH', await createTestDirectory());

      expect(await convertContent(await createPptxDeck([{ text: 'One' }]))).toMatchObject({
        error: 'conversionFailed',
        detail: expect.stringContaining('LibreOffice (soffice) is not on PATH'),
      });
    });
  });
});
