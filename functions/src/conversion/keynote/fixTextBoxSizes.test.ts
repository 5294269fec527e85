import { describe, expect, it } from 'vitest';
import { createIwaFile, createIwaObject } from '../../../../test/support/conversionKeynoteFixtures';
import { createArchive } from '../../../../test/support/conversionRuns';
import { fixTextBoxSizes } from './fixTextBoxSizes';
import { IwaIndex } from './IwaIndex';
import { OBJECT_TYPES, textStorageCodec } from './iwaMessages';
import {
  drawableCodec,
  paragraphStyleCodec,
  shapeCodec,
  styledTextCodec,
  textShapeCodec,
  textShapeStyleCodec,
} from './iwaShapeMessages';

const STYLE_TYPE = 2022;

/** Fixes a box of two 50 pt lines, centred on both axes through inherited styles. */
async function fixCentredBox(flags: number) {
  const geometry = { position: { x: 960, y: 540 }, size: { x: 0, y: 0 }, flags };
  const shape = shapeCodec.encode({ base: drawableCodec.encode({ geometry }), style: { id: 3 } });
  const text = styledTextCodec.update(textStorageCodec.encode({ text: ['One\nTwo'] }), {
    paragraphStyles: { runs: [{ style: { id: 4 } }] },
  });
  const file = createIwaFile([
    createIwaObject(
      1,
      OBJECT_TYPES.textShape,
      textShapeCodec.encode({ base: shape, textStorage: { id: 2 } }),
    ),
    createIwaObject(2, OBJECT_TYPES.textStorage, text),
    createIwaObject(
      3,
      STYLE_TYPE,
      textShapeStyleCodec.encode({ base: { base: {} }, properties: { alignment: 1 } }),
    ),
    createIwaObject(
      4,
      STYLE_TYPE,
      paragraphStyleCodec.encode({
        base: { parent: { id: 5 } },
        characterProperties: { fontSize: 50 },
      }),
    ),
    createIwaObject(
      5,
      STYLE_TYPE,
      paragraphStyleCodec.encode({ base: {}, properties: { alignment: 2 } }),
    ),
  ]);
  const index = await IwaIndex.load(await createArchive({ 'Index/Slide.iwa': file }));

  fixTextBoxSizes(index);

  const fixedShape = shapeCodec.decode(index.read({ id: 1 }, textShapeCodec).base);
  return drawableCodec.decode(fixedShape.base).geometry;
}

describe('fixTextBoxSizes', () => {
  it('centres a growing text box on its anchor', async () => {
    expect(await fixCentredBox(0)).toMatchObject({
      position: { x: -40, y: 480 },
      size: { x: 2000, y: 120 },
    });
  });

  it('leaves a shape of fixed size alone, even without an area', async () => {
    expect(await fixCentredBox(3)).toMatchObject({
      position: { x: 960, y: 540 },
      size: { x: 0, y: 0 },
    });
  });
});
