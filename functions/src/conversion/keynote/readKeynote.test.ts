import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type ArchiveFiles, createZip } from '../../../../test/support/conversionFixtures';
import {
  createIwaFile,
  createIwaObject,
  createKeynoteFiles,
  type KeynoteSlide,
  MASTER_IDS,
} from '../../../../test/support/conversionKeynoteFixtures';
import { createArchive, PROPERTY_SEED } from '../../../../test/support/conversionRuns';
import { readPart } from '../archive/readArchive';
import { createKeynoteBatches } from './createKeynoteBatches';
import { IwaIndex } from './IwaIndex';
import { OBJECT_TYPES, showCodec, slideCodec, slideNodeCodec } from './iwaMessages';
import { readKeynote } from './readKeynote';

const APXL = `<key:presentation xmlns:key="key" xmlns:sf="sf"><key:slide-list>
  <key:slide key:hidden="true"><key:notes><sf:p>Draft</sf:p></key:notes></key:slide>
  <key:slide><sf:chart-info/><key:notes><sf:p>One<sf:lnbr/>Two</sf:p></key:notes></key:slide>
</key:slide-list></key:presentation>`;

async function readFiles(files: ArchiveFiles) {
  const archive = await createArchive(files);
  return { archive, ...(await readKeynote(archive)).content };
}

function listVisibleNotes(slides: KeynoteSlide[]): string[] {
  return slides.flatMap(({ notes = '', isSkipped, children = [] }) => [
    ...(isSkipped ? [] : [notes]),
    ...listVisibleNotes(children),
  ]);
}

describe('readKeynote', () => {
  it("lists the visible slides of any outline in the author's order", async () => {
    const { slide } = fc.letrec<{ slide: KeynoteSlide }>((tie) => ({
      slide: fc.record({
        notes: fc.string({ unit: 'grapheme' }),
        isSkipped: fc.boolean(),
        children: fc.oneof(
          { maxDepth: 3 },
          fc.constant([]),
          fc.array(tie('slide'), { maxLength: 3 }),
        ),
      }),
    }));

    await fc.assert(
      fc.asyncProperty(fc.array(slide, { maxLength: 5 }), async (otherSlides) => {
        const outline = [{ notes: 'Title' }, ...otherSlides];
        const { slides } = await readFiles(createKeynoteFiles(outline));
        expect(slides.map(({ speakerNotes }) => speakerNotes)).toEqual(listVisibleNotes(outline));
      }),
      { seed: PROPERTY_SEED, numRuns: 50 },
    );
  });

  it('gives LibreOffice a flat list of the visible slides', async () => {
    const { archive } = await readFiles(
      createKeynoteFiles([{ children: [{ isSkipped: true }, {}] }]),
    );

    const index = await IwaIndex.load(archive);
    const nodes = index
      .findByType(OBJECT_TYPES.show)
      .flatMap((show) => index.read(show, showCodec).slideTree.nodes);
    const flatNode = { children: [], isSkipped: false };
    expect(nodes.map((node) => index.read(node, slideNodeCodec))).toMatchObject([
      flatNode,
      flatNode,
    ]);
  });

  it("removes a master's placeholders and keeps its other objects", async () => {
    const { archive } = await readFiles(createKeynoteFiles([{}]));

    const master = (await IwaIndex.load(archive)).read({ id: MASTER_IDS.slide }, slideCodec);
    expect(master.drawableOrder).toEqual([{ id: MASTER_IDS.logo }]);
  });

  it('ends on a slide that is its own child', async () => {
    const node = slideNodeCodec.encode({ children: [{ id: 2 }], slide: { id: 3 } });
    const file = createIwaFile([
      createIwaObject(
        1,
        OBJECT_TYPES.show,
        showCodec.encode({ slideTree: { nodes: [{ id: 2 }] } }),
      ),
      createIwaObject(2, OBJECT_TYPES.slideNode, node),
      createIwaObject(3, OBJECT_TYPES.slide, slideCodec.encode({})),
    ]);

    expect((await readFiles({ 'Index/Document.iwa': file })).slides).toHaveLength(1);
  });

  it.each(['chart', 'table'] as const)(
    'marks a slide with a grouped %s and offers its thumbnail',
    async (type) => {
      const thumbnail = Buffer.from('thumbnail');

      const { slides } = await readFiles(
        createKeynoteFiles([{}, { drawableType: OBJECT_TYPES[type], thumbnail }]),
      );

      expect(slides.map(({ reference }) => reference)).toEqual([
        { hasUnsupportedContent: false, image: null },
        { hasUnsupportedContent: true, image: thumbnail },
      ]);
    },
  );

  it('prefers the larger preview for the first slide only', async () => {
    const slide = { thumbnail: Buffer.from('small') };

    const { slides } = await readFiles({
      ...createKeynoteFiles([slide, slide]),
      'preview.jpg': 'large preview',
    });

    expect(slides.map(({ reference }) => reference?.image?.toString())).toEqual([
      'large preview',
      'small',
    ]);
  });

  it('reports builds and movies', async () => {
    const files = createKeynoteFiles([{ hasBuild: true }, { drawableType: OBJECT_TYPES.movie }]);

    expect(await readFiles(files)).toMatchObject({ hasAnimations: true, hasVideos: true });
  });

  it('unpacks a zipped package with a nested index', async () => {
    const { archive } = await readFiles({
      '__MACOSX/Talk.key/._Index.zip': 'resource fork',
      'Talk.key/Index.zip': await createZip(createKeynoteFiles([{}])),
    });

    expect([...archive.keys()]).toEqual(['Index/Document.iwa']);
  });

  it('reports an encrypted document', async () => {
    await expect(
      readFiles({ '.iwpv2': '', 'Index/Document.iwa': 'ciphertext' }),
    ).rejects.toMatchObject({ code: 'passwordProtected' });
  });

  it('reads the XML format, also when it is compressed', async () => {
    const { slides } = await readFiles({ 'index.apxl.gz': gzipSync(APXL) });

    expect(slides).toMatchObject([
      { speakerNotes: 'One\nTwo', reference: { hasUnsupportedContent: true } },
    ]);
  });

  it('removes skipped slides from the XML format', async () => {
    const { archive } = await readFiles({ 'index.apxl': APXL });

    expect((await readPart(archive, 'index.apxl')).toString()).not.toContain('Draft');
  });
});

describe('createKeynoteBatches', () => {
  it("gives each page range its own images and the masters' images", async () => {
    const archive = await createArchive({ first: 'image', second: 'image', logo: 'image' });
    const images = { bySlide: [['first', 'logo'], [], ['second']], shared: ['logo'] };

    const batches = await createKeynoteBatches(archive, images, 30);

    expect(batches.map((batch) => [batch.pageRange, ...batch.archive.keys()])).toEqual([
      ['1-2', 'first', 'logo'],
      ['3-3', 'second', 'logo'],
    ]);
  });
});
