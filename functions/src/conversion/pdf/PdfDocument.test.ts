import {
  degrees,
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  PDFString,
  beginText,
  endText,
  moveText,
  setFontAndSize,
  showText,
} from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { createTestDirectory, writeTestFile } from '../../../../test/support/conversionRuns';
import { writeFontConfiguration } from '../fontSubstitutions';
import { loadPdfium, PdfDocument } from './PdfDocument';

async function openContent(content: Buffer | string): Promise<PdfDocument> {
  const library = await loadPdfium(await writeFontConfiguration(await createTestDirectory()));
  return PdfDocument.open(library, await writeTestFile(content));
}

async function openPage(
  size: [number, number],
  drawPage?: (page: PDFPage) => void,
): Promise<PdfDocument> {
  const document = await PDFDocument.create();
  const page = document.addPage(size);
  drawPage?.(page);
  return openContent(Buffer.from(await document.save({ useObjectStreams: false })));
}

function drawUnembeddedChineseText(page: PDFPage, text: string): void {
  const BaseFont = 'STSong-Light';
  const CIDSystemInfo = {
    Registry: PDFString.of('Adobe'),
    Ordering: PDFString.of('GB1'),
    Supplement: 2,
  };
  const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
  const font = page.doc.context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'UniGB-UCS2-H',
    DescendantFonts: [
      { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor },
    ],
  });
  page.node.setFontDictionary(PDFName.of('Chinese'), page.doc.context.register(font));
  const encodedText = PDFHexString.of(Buffer.from(text, 'utf16le').swap16().toString('hex'));
  page.pushOperators(
    beginText(),
    setFontAndSize('Chinese', 80),
    moveText(20, 100),
    showText(encodedText),
    endText(),
  );
}

describe('PdfDocument', () => {
  it('renders a page with its crop box and rotation', async () => {
    const document = await openPage([800, 800], (page) => {
      page.setCropBox(0, 0, 400, 200);
      page.setRotation(degrees(90));
    });

    expect(document.renderPage(0, 480).bitmap).toMatchObject({ width: 240, height: 480 });
  });

  it('leaves text beside the page out of the text', async () => {
    const document = await openPage([400, 300], (page) => {
      page.drawText('Shown', { x: 20, y: 100 });
      page.drawText('Private remark', { x: 500, y: 200 });
    });

    expect(document.renderPage(0, 480).text.trim()).toBe('Shown');
  });

  it('draws CJK text whose font is not embedded', async () => {
    const countDarkBytes = async (text: string) => {
      const document = await openPage([400, 300], (page) => drawUnembeddedChineseText(page, text));
      return document.renderPage(0, 480).bitmap.pixels.filter((value) => value < 128).length;
    };

    const oneStroke = await countDarkBytes('一');

    // A placeholder box would have the same area for both characters.
    expect(oneStroke).toBeGreaterThan(0);
    expect(await countDarkBytes('演')).toBeGreaterThan(2 * oneStroke);
  });

  it('refuses a page above the size limit', async () => {
    const document = await openPage([20_000, 300]);

    expect(() => document.assertPageSizes()).toThrow(
      expect.objectContaining({ code: 'resourceLimitExceeded' }),
    );
  });

  it('reports a PDF that needs a password', async () => {
    const opening = openPage([400, 300], ({ doc: { context } }) => {
      const hash = PDFHexString.of('ab'.repeat(32));
      context.trailerInfo.Encrypt = context.obj({
        Filter: 'Standard',
        V: 1,
        R: 2,
        P: -1,
        O: hash,
        U: hash,
      });
    });

    await expect(opening).rejects.toMatchObject({ code: 'passwordProtected' });
  });

  it('reports a PDF without objects as corrupt', async () => {
    await expect(openContent('%PDF-1.7\n')).rejects.toMatchObject({ code: 'corrupt' });
  });
});
