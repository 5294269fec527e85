import fc from 'fast-check';
import { Writer } from 'protobufjs';
import { describe, expect, it } from 'vitest';
import { createIwaFile, createIwaObject } from '../../../../test/support/conversionKeynoteFixtures';
import { PROPERTY_SEED } from '../../../../test/support/conversionRuns';
import { CONVERSION_LIMITS } from '../conversionLimits';
import { compressIwa, decodeIwaObjects, decompressIwa } from './iwaFile';
import { textStorageCodec } from './iwaMessages';

describe('IWA files', () => {
  it('decodes any objects that were encoded', () => {
    const objectArbitrary = fc.record({
      id: fc.maxSafeNat().filter((id) => id > 0),
      type: fc.integer({ min: 1, max: 20_000 }),
      payload: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    });

    fc.assert(
      fc.property(fc.array(objectArbitrary), (objects) => {
        const file = createIwaFile(
          objects.map(({ id, type, payload }) => createIwaObject(id, type, payload)),
        );
        const decoded = decodeIwaObjects(decompressIwa(file));
        expect(
          decoded.map(({ id, type, messages }) => ({ id, type, payload: messages[0].payload })),
        ).toEqual(objects);
      }),
      { seed: PROPERTY_SEED },
    );
  });

  it('restores content that spans several blocks', () => {
    const content = Buffer.from(Array.from({ length: 30_000 }, (_, index) => index).join());

    expect(decompressIwa(compressIwa(content)).equals(content)).toBe(true);
  });

  it('refuses a block that declares more than the limit, before allocating it', () => {
    const block = Writer.create()
      .uint32(CONVERSION_LIMITS.maxPartBytes + 1)
      .finish();
    const file = Buffer.concat([Buffer.from([0, block.length, 0, 0]), block]);

    expect(() => decompressIwa(file)).toThrow(
      expect.objectContaining({ code: 'resourceLimitExceeded' }),
    );
  });

  it('keeps unknown fields when a message is updated', () => {
    const unknownField = Buffer.from(
      Writer.create()
        .uint32((99 << 3) | 2)
        .string('unknown')
        .finish(),
    );

    const updated = textStorageCodec.update(unknownField, { text: ['New'] });

    expect(Buffer.from(updated).includes(unknownField)).toBe(true);
  });
});
