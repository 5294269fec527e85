import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawTitleCard } from './frames';

describe('drawTitleCard', () => {
  it('draws markup in a title as text', async () => {
    const [withMarkup, withoutMarkup] = await Promise.all(
      ['<span>Q3</span>', 'Q3'].map(drawTitleCard),
    );

    expect(withMarkup).not.toEqual(withoutMarkup);
  });

  it.each([
    ['unbalanced markup', 'R&D <b> "2027" %{pts} \\'],
    ['control characters', 'One\u0001\nTwo'],
    ['one word of the maximum length', 'W'.repeat(120)],
    ['right-to-left text and emoji', 'مرحبا بالعالم 🎉'],
    ['no visible character', '\u200b'],
  ])('fits a title with %s into one frame', async (_, title) => {
    const { width, height } = await sharp(await drawTitleCard(title)).metadata();

    expect([width, height]).toEqual([1920, 1080]);
  });
});
