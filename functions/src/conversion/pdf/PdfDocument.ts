import { fstatSync, openSync, readSync } from 'node:fs';
import { init } from '@embedpdf/pdfium';
import { assertWithinLimit, DeckConversionError } from '../DeckConversionError';
import { CONVERSION_LIMITS } from '../conversionLimits';
import type { Bitmap } from '../slideImages';
import { registerSystemFonts } from './systemFonts';
import {
  allocateStruct,
  getMemoryView,
  NULL_POINTER,
  type Pdfium,
  readFloats,
  withMemory,
} from './wasmMemory';

// Constants of fpdfview.h.
const PASSWORD_ERROR = 4;
const SECURITY_SCHEME_ERROR = 5;
const BGR_BITMAP_FORMAT = 2;
const RENDER_ANNOTATIONS_FLAG = 0x01;
const REVERSE_BYTE_ORDER_FLAG = 0x10;
const WHITE_CHANNEL_VALUE = 0xff;
const CHANNEL_COUNT = 3;

export interface RenderedPage {
  bitmap: Bitmap;
  text: string;
}

/** Builds an FPDF_FILEACCESS, through which PDFium reads only the ranges that it needs. */
function createFileAccess(library: Pdfium, fileDescriptor: number): number {
  const readBlock = (_context: number, position: number, pointer: number, byteCount: number) => {
    const block = getMemoryView(library, pointer, byteCount);
    return Number(readSync(fileDescriptor, block, 0, byteCount, position) === byteCount);
  };
  return allocateStruct(library, [
    fstatSync(fileDescriptor).size,
    library.pdfium.addFunction(readBlock, 'iiiii'),
    NULL_POINTER,
  ]);
}

export async function loadPdfium(fontConfigurationPath: string): Promise<Pdfium> {
  const library = await init({});
  library.PDFiumExt_Init();
  registerSystemFonts(library, fontConfigurationPath);
  return library;
}

/** A PDF file, which stays open until the conversion process ends. */
export class PdfDocument {
  readonly pageCount: number;

  private constructor(
    private readonly library: Pdfium,
    private readonly document: number,
  ) {
    this.pageCount = library.FPDF_GetPageCount(document);
  }

  static open(library: Pdfium, path: string): PdfDocument {
    const fileDescriptor = openSync(path, 'r');
    const document = library.FPDF_LoadCustomDocument(createFileAccess(library, fileDescriptor), '');
    if (document === NULL_POINTER) {
      const errorNumber = library.FPDF_GetLastError();
      const isEncrypted = errorNumber === PASSWORD_ERROR || errorNumber === SECURITY_SCHEME_ERROR;
      throw new DeckConversionError(
        isEncrypted ? 'passwordProtected' : 'corrupt',
        `PDFium cannot open the document (error ${errorNumber})`,
      );
    }
    return new PdfDocument(library, document);
  }

  /** Checks every page without rendering it, so that a bad one fails the job at once. */
  assertPageSizes(): void {
    for (let pageIndex = 0; pageIndex < this.pageCount; pageIndex += 1) {
      const { width, height } = this.getPageSize(pageIndex);
      assertWithinLimit(
        `page ${pageIndex + 1}: side length in points`,
        Math.max(width, height),
        CONVERSION_LIMITS.maxPageSidePoints,
      );
    }
  }

  renderPage(pageIndex: number, longEdgePixels: number): RenderedPage {
    const size = this.getPageSize(pageIndex);
    const scale = longEdgePixels / Math.max(size.width, size.height);
    const width = Math.max(1, Math.round(size.width * scale));
    const height = Math.max(1, Math.round(size.height * scale));

    const page = this.library.FPDF_LoadPage(this.document, pageIndex);
    if (page === NULL_POINTER) {
      throw new DeckConversionError('corrupt', `PDFium cannot load page ${pageIndex + 1}`);
    }
    try {
      return { bitmap: this.drawPage(page, width, height), text: this.readText(page) };
    } finally {
      this.library.FPDF_ClosePage(page);
    }
  }

  /** The size in points as displayed: after the crop box and the rotation. */
  private getPageSize(pageIndex: number): { width: number; height: number } {
    const [width = 0, height = 0] = readFloats(this.library, 2, (pointer) =>
      this.library.FPDF_GetPageSizeByIndexF(this.document, pageIndex, pointer),
    );
    if (!(width > 0 && height > 0)) {
      throw new DeckConversionError('corrupt', `page ${pageIndex + 1} is missing or has no area`);
    }
    return { width, height };
  }

  private drawPage(page: number, width: number, height: number): Bitmap {
    const { library } = this;
    const stride = width * CHANNEL_COUNT;
    return withMemory(library, stride * height, (pointer) => {
      const bitmap = library.FPDFBitmap_CreateEx(width, height, BGR_BITMAP_FORMAT, pointer, stride);
      const flags = RENDER_ANNOTATIONS_FLAG | REVERSE_BYTE_ORDER_FLAG;
      getMemoryView(library, pointer, stride * height).fill(WHITE_CHANNEL_VALUE);
      library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
      library.FPDFBitmap_Destroy(bitmap);
      const pixels = Buffer.from(getMemoryView(library, pointer, stride * height));
      return { pixels, width, height };
    });
  }

  /** Leaves out text beside the page, which authors use for remarks that are not to be shown. */
  private readText(page: number): string {
    const { library } = this;
    const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(library, 4, (pointer) =>
      library.FPDF_GetPageBoundingBox(page, pointer),
    );
    const textPage = library.FPDFText_LoadPage(page);
    const copyText = (pointer: number, unitCount: number) =>
      library.FPDFText_GetBoundedText(textPage, left, top, right, bottom, pointer, unitCount);
    try {
      const unitCount = copyText(NULL_POINTER, 0);
      const byteCount = unitCount * Uint16Array.BYTES_PER_ELEMENT;
      return withMemory(library, byteCount, (pointer) => {
        copyText(pointer, unitCount);
        return Buffer.from(getMemoryView(library, pointer, byteCount)).toString('utf16le');
      });
    } finally {
      library.FPDFText_ClosePage(textPage);
    }
  }
}
