import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createArchive, createSolidImage } from '../../../test/support/conversionRuns';
import { readPart } from './archive/readArchive';
import { prepareImages } from './prepareImages';

async function prepareEntry(content: Buffer | string): Promise<Buffer> {
  return readPart(prepareImages(await createArchive({ entry: content })), 'entry');
}

describe('prepareImages', () => {
  it('scales a large photo down', async () => {
    const prepared = await prepareEntry(await createSolidImage('red', 5120, 200));

    expect(await sharp(prepared).metadata()).toMatchObject({ width: 2560, height: 100 });
  });

  it('refuses an image with too many pixels without decoding it', async () => {
    const png = await createSolidImage('red');
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    await expect(prepareEntry(png)).rejects.toMatchObject({ code: 'resourceLimitExceeded' });
  });

  it('rasterizes an SVG that starts with a long comment', async () => {
    const svg = `<!--${' '.repeat(5000)}--><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>`;

    expect((await prepareEntry(svg)).toString()).not.toContain('<svg');
  });

  it.each([
    [
      'a slide whose text mentions SVG',
      Buffer.from('<a:t>&lt;svg&gt; DOCTYPE svg</a:t><asvg:svgBlip />'),
    ],
    ['a damaged image', Buffer.from('ffd8ff0000', 'hex')],
  ])('leaves %s unchanged', async (_name, content) => {
    expect(await prepareEntry(content)).toEqual(content);
  });
});
