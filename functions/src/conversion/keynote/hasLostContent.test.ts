import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage } from '../slideImages';
import { hasLostContent } from './hasLostContent';

/** Draws bars that stand for lines of text. */
function drawSlide({ lineCount = 6, left = 40, background = 'white' } = {}): Promise<Buffer> {
  const bars = Array.from(
    { length: lineCount },
    (_, line) => `<rect x="${left}" y="${20 + line * 25}" width="200" height="10" fill="gray"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="180">
    <rect width="320" height="180" fill="${background}"/>${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function compareSlides(page: Buffer, image: Buffer | null, hasUnsupportedContent = false) {
  return hasLostContent(await decodeImage(page), { image, hasUnsupportedContent });
}

describe('hasLostContent', () => {
  it('accepts a page whose content has only moved', async () => {
    expect(await compareSlides(await drawSlide({ left: 90 }), await drawSlide())).toBe(false);
  });

  it('accepts a blank page for a blank slide', async () => {
    const blank = await drawSlide({ lineCount: 0 });

    expect(await compareSlides(blank, blank)).toBe(false);
  });

  it('rejects a page that kept only its title', async () => {
    expect(await compareSlides(await drawSlide({ lineCount: 1 }), await drawSlide())).toBe(true);
  });

  it('rejects a page that lost its background', async () => {
    expect(await compareSlides(await drawSlide(), await drawSlide({ background: 'black' }))).toBe(
      true,
    );
  });

  it('prefers an incomplete page to an illegible thumbnail', async () => {
    const thumbnail = await sharp(await drawSlide())
      .resize(60)
      .toBuffer();

    expect(await compareSlides(await drawSlide({ lineCount: 1 }), thumbnail)).toBe(false);
  });

  it('reports a chart even when the file has no image of the slide', async () => {
    expect(await compareSlides(await drawSlide(), null, true)).toBe(true);
  });
});
