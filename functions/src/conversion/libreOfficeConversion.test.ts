import { once } from 'node:events';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createPictureShape,
  createPptxDeck,
  createZip,
  type PptxRelationship,
  type PptxSlide,
} from '../../../test/support/conversionFixtures';
import { createKeynoteFiles } from '../../../test/support/conversionKeynoteFixtures';
import {
  convertContent,
  createSolidImage,
  getColorFraction,
  getSlides,
  writeTestFile,
} from '../../../test/support/conversionRuns';

function createPictureSlide(relationship: Omit<PptxRelationship, 'id'>): PptxSlide {
  return {
    text: '',
    shapes: createPictureShape(`r:${relationship.isExternal ? 'link' : 'embed'}="picture"`),
    relationships: [{ id: 'picture', ...relationship }],
  };
}

async function startImageServer(image: Buffer) {
  const requestedPaths: (string | undefined)[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end(image);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => {
    server.close();
  });
  await once(server, 'listening');
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : undefined;
  return { url: `http://127.0.0.1:${port}/image.png`, requestedPaths };
}

describe('conversion through LibreOffice', () => {
  it("renders the visible PPTX slides in the author's order, each with its own notes", async () => {
    const result = await convertContent(
      await createPptxDeck([
        { text: 'First', notes: 'Greet the room' },
        { text: 'Draft', notes: 'Not ready', isHidden: true },
        { text: '中文演示 ゾルゲ' },
        { text: 'שלום, עולם Java.', notes: 'Thank them' },
      ]),
    );

    expect(getSlides(result)).toMatchObject([
      { text: 'First', speakerNotes: 'Greet the room', width: 1920, height: 1080 },
      { text: expect.stringMatching(/中文演示\s+ゾルゲ/), speakerNotes: '' },
      { text: 'שלום, עולם Java.', speakerNotes: 'Thank them' },
    ]);
  });

  it('reads no local file and no URL that a deck links to', async () => {
    const redImage = await createSolidImage('red');
    const fileUrl = pathToFileURL(await writeTestFile(redImage, 'private.png')).href;
    const server = await startImageServer(redImage);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="320" height="180">
      <rect width="320" height="180" fill="blue"/>
      <image xlink:href="${fileUrl}" width="160" height="90"/>
      <image xlink:href="${server.url}" x="160" width="160" height="90"/></svg>`;
    const deck = await createPptxDeck(
      [
        createPictureSlide({ type: 'image', target: '../media/drawing.png' }),
        createPictureSlide({ type: 'image', target: '../media/drawing.emz' }),
        createPictureSlide({ type: 'image', target: fileUrl, isExternal: true }),
        createPictureSlide({ type: 'image', target: server.url, isExternal: true }),
        createPictureSlide({ type: 'hyperlink', target: fileUrl, isExternal: true }),
      ],
      { 'ppt/media/drawing.png': svg, 'ppt/media/drawing.emz': gzipSync(svg) },
    );

    const slides = getSlides(await convertContent(deck));

    expect(await Promise.all(slides.map((slide) => getColorFraction(slide, 'red')))).toEqual([
      0, 0, 0, 0, 0,
    ]);
    expect(await getColorFraction(slides[0], 'blue')).toBeGreaterThan(0.9);
    expect(server.requestedPaths).toEqual([]);
  });

  it('uses the embedded slide images of a Keynote file that LibreOffice cannot load', async () => {
    const files = createKeynoteFiles([
      { thumbnail: await createSolidImage('red'), notes: 'Red first' },
      { thumbnail: await createSolidImage('blue') },
    ]);

    const result = await convertContent(await createZip(files));

    expect(result).toMatchObject({
      sourceType: 'key',
      notices: ['lowResolutionSlides'],
      slides: [{ isLowResolution: true, speakerNotes: 'Red first' }, { isLowResolution: true }],
    });
    expect(await getColorFraction(getSlides(result)[1], 'blue')).toBe(1);
  });
});
