import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createZip } from '../../../../test/support/conversionFixtures';
import {
  createArchive,
  createTestDirectory,
  PROPERTY_SEED,
} from '../../../../test/support/conversionRuns';
import { CONVERSION_LIMITS } from '../conversionLimits';
import { openArchiveBuffer, readPart, withArchive } from './readArchive';
import { writeArchive } from './writeArchive';

// Offsets in a central directory header.
const FIELD_OFFSETS = { flags: 8, checksum: 16, uncompressedSize: 24 };

async function createZipWithField(
  field: keyof typeof FIELD_OFFSETS,
  value: number,
): Promise<Buffer> {
  const zip = await createZip({ part: 'x'.repeat(1000) });
  const offset = zip.indexOf('PK\x01\x02') + FIELD_OFFSETS[field];
  zip.writeUIntLE(value, offset, field === 'flags' ? 2 : 4);
  return zip;
}

describe('archives', () => {
  it('reads back any files that were written', async () => {
    const path = join(await createTestDirectory(), 'copy.zip');
    const nameArbitrary = fc.stringMatching(/^[a-zé中]{1,8}(\/[a-z]{1,8})?\.bin$/);
    const filesArbitrary = fc.dictionary(
      nameArbitrary,
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    );

    await fc.assert(
      fc.asyncProperty(filesArbitrary, async (files) => {
        await writeArchive(await createArchive(files), path);
        const entries = await withArchive(path, (archive) =>
          Promise.all(
            [...archive.keys()].map(async (name) => [name, await readPart(archive, name)]),
          ),
        );
        expect(entries).toEqual(Object.entries(files));
      }),
      { seed: PROPERTY_SEED, numRuns: 40 },
    );
  });

  it('refuses an archive that declares more than the expansion limit', async () => {
    const zip = await createZipWithField(
      'uncompressedSize',
      CONVERSION_LIMITS.maxArchiveExpandedBytes + 1,
    );

    await expect(openArchiveBuffer(zip)).rejects.toMatchObject({ code: 'resourceLimitExceeded' });
  });

  it('refuses an archive that declares too many entries', async () => {
    const zip = await createZip({ part: '' });
    zip.writeUInt16LE(CONVERSION_LIMITS.maxArchiveEntryCount + 1, zip.indexOf('PK\x05\x06') + 10);

    await expect(openArchiveBuffer(zip)).rejects.toMatchObject({ code: 'resourceLimitExceeded' });
  });

  it('refuses to parse a part above the part limit', async () => {
    const archive = await openArchiveBuffer(
      await createZipWithField('uncompressedSize', CONVERSION_LIMITS.maxPartBytes + 1),
    );

    await expect(readPart(archive, 'part')).rejects.toMatchObject({
      code: 'resourceLimitExceeded',
    });
  });

  it('stops an entry that expands beyond its declared size', async () => {
    const archive = await openArchiveBuffer(await createZipWithField('uncompressedSize', 10));

    await expect(readPart(archive, 'part')).rejects.toThrow('too many bytes');
  });

  it('fails a copy of an entry whose checksum is wrong', async () => {
    const archive = await openArchiveBuffer(await createZipWithField('checksum', 1));

    const copy = writeArchive(archive, join(await createTestDirectory(), 'copy.zip'));

    await expect(copy).rejects.toMatchObject({ code: 'corrupt' });
  });

  it('reports an encrypted entry as password protected', async () => {
    await expect(openArchiveBuffer(await createZipWithField('flags', 1))).rejects.toMatchObject({
      code: 'passwordProtected',
    });
  });

  it('refuses an entry name that leaves the archive', async () => {
    const zip = await createZip({ 'aa/part': '' });
    zip.write('..', zip.lastIndexOf('aa/part'));

    await expect(openArchiveBuffer(zip)).rejects.toThrow('invalid relative path');
  });
});
