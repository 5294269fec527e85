import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { DeckConversionError } from '../DeckConversionError';

export type Pdfium = WrappedPdfiumModule;

export const NULL_POINTER = 0;
const FIELD_BYTES = 4;

function allocateMemory({ pdfium }: Pdfium, byteCount: number): number {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  if (pointer === NULL_POINTER) {
    throw new DeckConversionError(
      'resourceLimitExceeded',
      `PDFium cannot allocate ${byteCount} bytes`,
    );
  }
  return pointer;
}

/** Allocates a C struct whose fields are all 32-bit integers or pointers. */
export function allocateStruct(library: Pdfium, fields: number[]): number {
  const pointer = allocateMemory(library, fields.length * FIELD_BYTES);
  fields.forEach((value, index) => {
    library.pdfium.setValue(pointer + index * FIELD_BYTES, value, 'i32');
  });
  return pointer;
}

export function withMemory<Result>(
  library: Pdfium,
  byteCount: number,
  operation: (pointer: number) => Result,
): Result {
  const pointer = allocateMemory(library, byteCount);
  try {
    return operation(pointer);
  } finally {
    library.pdfium.wasmExports.free(pointer);
  }
}

/** The view becomes invalid when the heap grows, so it must not be kept across PDFium calls. */
export function getMemoryView({ pdfium }: Pdfium, pointer: number, byteCount: number): Uint8Array {
  return pdfium.HEAPU8.subarray(pointer, pointer + byteCount);
}

/** Reads a C struct of floats that fillStruct writes. Returns [] if fillStruct reports failure. */
export function readFloats(
  library: Pdfium,
  fieldCount: number,
  fillStruct: (pointer: number) => boolean,
): number[] {
  return withMemory(library, fieldCount * FIELD_BYTES, (pointer) => {
    const length = fillStruct(pointer) ? fieldCount : 0;
    return Array.from({ length }, (_, index) =>
      library.pdfium.getValue(pointer + index * FIELD_BYTES, 'float'),
    );
  });
}
