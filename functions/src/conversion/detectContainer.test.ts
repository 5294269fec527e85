import { describe, expect, it } from 'vitest';
import { createZip } from '../../../test/support/conversionFixtures';
import { writeTestFile } from '../../../test/support/conversionRuns';
import { detectContainer } from './detectContainer';

const OLE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

describe('detectContainer', () => {
  it('finds a PDF header after leading bytes', async () => {
    expect(await detectContainer(await writeTestFile('\r\nprefix %PDF-1.7'))).toBe('pdf');
  });

  it('takes an archive that mentions a PDF header for an archive', async () => {
    expect(await detectContainer(await writeTestFile(await createZip({ '%PDF-': '' })))).toBe(
      'zip',
    );
  });

  it('recognises an encrypted Office file whose marker spans two chunks', async () => {
    const marker = Buffer.from('EncryptedPackage', 'utf16le');
    const path = await writeTestFile(Buffer.concat([OLE_HEADER, Buffer.alloc(65_520), marker]));

    await expect(detectContainer(path)).rejects.toMatchObject({ code: 'passwordProtected' });
  });

  it.each([
    ['an empty file', ''],
    ['text', 'Dear audience'],
    ['a binary Office file', OLE_HEADER],
  ])('reports %s as corrupt', async (_name, content) => {
    await expect(detectContainer(await writeTestFile(content))).rejects.toMatchObject({
      code: 'corrupt',
    });
  });
});
