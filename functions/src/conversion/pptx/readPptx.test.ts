import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';
import { describe, expect, it } from 'vitest';
import {
  type ArchiveFiles,
  createPictureShape,
  createPptxFiles,
  type PptxSlide,
} from '../../../../test/support/conversionFixtures';
import { createArchive, createSolidImage } from '../../../../test/support/conversionRuns';
import { createPptxBatches } from './createPptxBatches';
import { readPptx } from './readPptx';

const ENTRANCE_TIMING = '<p:timing><p:animEffect transition="in"/></p:timing>';

async function readSlides(slides: PptxSlide[], otherFiles: ArchiveFiles = {}) {
  return readPptx(await createArchive({ ...createPptxFiles(slides), ...otherFiles }));
}

function createImageSlide(fileName: string): PptxSlide {
  return {
    text: '',
    relationships: [{ id: 'image', type: 'image', target: `../media/${fileName}` }],
  };
}

describe('readPptx', () => {
  it('reads notes of several lines without the page number of the notes page', async () => {
    const { content } = await readSlides([{ text: 'One', notes: 'Pause\n\n<b>Smile</b>' }]);

    expect(content.slides[0]?.speakerNotes).toBe('Pause\n\n<b>Smile</b>');
  });

  it('reports an animation', async () => {
    const { content } = await readSlides([{ text: 'One', timing: ENTRANCE_TIMING }]);

    expect(content).toMatchObject({ hasAnimations: true, hasVideos: false });
  });

  it('reports a looping GIF as an animation', async () => {
    const { content } = await readSlides([createImageSlide('loop.gif')], {
      'ppt/media/loop.gif': 'GIF89a NETSCAPE2.0',
    });

    expect(content.hasAnimations).toBe(true);
  });

  it('ignores an animation on a hidden slide', async () => {
    const { content } = await readSlides([
      { text: 'One' },
      { text: 'Two', isHidden: true, timing: ENTRANCE_TIMING },
    ]);

    expect(content.hasAnimations).toBe(false);
  });

  it('reports a video and withholds its file from LibreOffice', async () => {
    const slide = {
      text: '',
      shapes: createPictureShape('', '<a:videoFile r:link="video"/>'),
      relationships: [{ id: 'video', type: 'video', target: '../media/clip.mp4' }],
    };

    const { content, batches } = await readSlides([slide], { 'ppt/media/clip.mp4': 'video' });

    expect(content.hasVideos).toBe(true);
    expect(batches[0]?.archive.has('ppt/media/clip.mp4')).toBe(false);
  });

  it('refuses too many visible slides', async () => {
    const reading = readSlides(Array.from({ length: MAX_PAGE_COUNT + 1 }, () => ({ text: '' })));

    await expect(reading).rejects.toMatchObject({ code: 'tooManyPages' });
  });
});

describe('createPptxBatches', () => {
  it('starts a new batch when the images no longer fit, and counts a reused image once', async () => {
    const image = await createSolidImage('red', 100, 100);
    const archive = await createArchive({
      ...createPptxFiles(['a.png', 'a.png', 'b.png'].map(createImageSlide)),
      'ppt/media/a.png': image,
      'ppt/media/b.png': image,
    });
    const visible = [3, 2, 1].map((number) => `ppt/slides/slide${number}.xml`);

    const batches = await createPptxBatches(archive, { all: visible, visible }, 50_000);

    expect(
      batches.map((batch) => [...batch.archive.keys()].filter((name) => name.endsWith('.png'))),
    ).toEqual([['ppt/media/a.png'], ['ppt/media/b.png']]);
  });
});
