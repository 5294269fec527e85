import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createPptxDeck,
  createPptxFiles,
  createZip,
} from '../../../test/support/conversionFixtures';
import { createKeynoteFiles } from '../../../test/support/conversionKeynoteFixtures';
import { createTestDirectory, PROPERTY_SEED } from '../../../test/support/conversionRuns';
import { DeckConversionError } from './DeckConversionError';
import { compressIwa, decompressIwa } from './keynote/iwaFile';
import { prepareDeck } from './prepareDeck';

const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 100 };

type Mutation = [position: number, value: number];
const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
  minLength: 1,
  maxLength: 4,
});

function mutateBytes(content: Buffer, mutations: Mutation[]): Buffer {
  const copy = Buffer.from(content);
  mutations.forEach(([position, value]) => copy.writeUInt8(value, position % copy.length));
  return copy;
}

async function prepareContent(content: Buffer, directory: string) {
  const inputPath = join(directory, 'upload');
  await writeFile(inputPath, content);
  return prepareDeck(inputPath, directory);
}

/** Damage may be harmless. Otherwise it must end in a reason that the presenter can act on. */
async function expectSlidesOrReason(content: Buffer, directory: string): Promise<void> {
  const outcome = await prepareContent(content, directory).then(
    () => 'ready',
    (error) => (error instanceof DeckConversionError ? error.code : error),
  );
  expect(['ready', 'corrupt', 'passwordProtected', 'resourceLimitExceeded']).toContain(outcome);
}

describe('prepareDeck', () => {
  it.each([
    ['an unrelated archive', { 'notes.txt': 'Hello' }],
    ['a Word document', { ...createPptxFiles([]), 'ppt/presentation.xml': '<document/>' }],
    ['a deck whose slides are all hidden', createPptxFiles([{ text: 'One', isHidden: true }])],
  ])('reports %s as corrupt', async (_name, files) => {
    const preparation = prepareContent(await createZip(files), await createTestDirectory());

    await expect(preparation).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('does not blame the deck when the work directory cannot be written', async () => {
    const directory = await createTestDirectory();
    await writeFile(join(directory, 'upload'), await createPptxDeck([{ text: 'One' }]));

    const preparation = prepareDeck(join(directory, 'upload'), join(directory, 'missing'));

    await expect(preparation).rejects.toMatchObject({ code: 'ENOENT' });
  });

  it('reports every truncation of a deck as corrupt', async () => {
    const deck = await createPptxDeck([{ text: 'One' }]);
    const directory = await createTestDirectory();

    await fc.assert(
      fc.asyncProperty(fc.nat(deck.length - 1), async (length) => {
        await expect(prepareContent(deck.subarray(0, length), directory)).rejects.toMatchObject({
          code: 'corrupt',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives slides or a reason for any damage to an archive', async () => {
    const deck = await createPptxDeck([{ text: 'One', notes: 'Notes' }]);
    const directory = await createTestDirectory();

    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, (mutations) =>
        expectSlidesOrReason(mutateBytes(deck, mutations), directory),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives slides or a reason for any damage to Keynote objects or their compression', async () => {
    const files = createKeynoteFiles([{ notes: 'One', children: [{ notes: 'Two' }] }]);
    const iwaFile = Buffer.from(files['Index/Document.iwa'] ?? '');
    const directory = await createTestDirectory();

    await fc.assert(
      fc.asyncProperty(
        mutationsArbitrary,
        fc.boolean(),
        async (mutations, isCompressionDamaged) => {
          const damagedFile = isCompressionDamaged
            ? mutateBytes(iwaFile, mutations)
            : compressIwa(mutateBytes(decompressIwa(iwaFile), mutations));
          await expectSlidesOrReason(
            await createZip({ 'Index/Document.iwa': damagedFile }),
            directory,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
