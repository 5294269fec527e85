import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { allocateStruct, getMemoryView, NULL_POINTER, type Pdfium } from './wasmMemory';

// Constants of fpdf_sysfontinfo.h.
const SYMBOL_CHARSET = 2;
const LANGUAGE_BY_CHARSET = new Map([
  [128, 'ja'],
  [129, 'ko'],
  [134, 'zh-cn'],
  [136, 'zh-tw'],
]);
const FIXED_PITCH_FLAG = 1;
const ROMAN_FLAG = 16;
const MIN_BOLD_WEIGHT = 600;
const WHOLE_FONT_TABLE = 0;
const COLLECTION_TABLE = 0x74746366; // 'ttcf'
const COLLECTION_HEADER_BYTES = 12;

interface FontRequest {
  faceName: string;
  weight: number;
  isItalic: boolean;
  charset: number;
  pitchFamily: number;
}

interface SystemFont {
  path: string;
  faceIndex: number;
  family: string;
}

function getGenericFamily(pitchFamily: number): string {
  if (pitchFamily & FIXED_PITCH_FLAG) {
    return 'monospace';
  }
  return pitchFamily & ROMAN_FLAG ? 'serif' : 'sans\\-serif';
}

function createFontPattern(request: FontRequest): string {
  const genericFamily = getGenericFamily(request.pitchFamily);
  const language = LANGUAGE_BY_CHARSET.get(request.charset);
  // The name comes from the PDF, so it must not carry fontconfig syntax or start an option.
  const family = request.faceName.replace(/[^A-Za-z0-9]+/g, ' ').trim();
  const isBold = request.weight >= MIN_BOLD_WEIGHT || /bold/i.test(family);
  const isItalic = request.isItalic || /italic|oblique/i.test(family);
  return [
    language ? `${genericFamily}:lang=${language}` : `${family},${genericFamily}`,
    isBold ? ':bold' : '',
    isItalic ? ':italic' : '',
  ].join('');
}

/** Returns null without fontconfig, which leaves PDFium with its built-in Latin fonts. */
function findSystemFont(pattern: string, fontConfigurationPath: string): SystemFont | null {
  const match = spawnSync('fc-match', ['--format=%{file}\n%{index}\n%{family[0]}', pattern], {
    env: { ...process.env, FONTCONFIG_FILE: fontConfigurationPath },
    encoding: 'utf8',
  });
  const [path, faceIndex, family] = match.status === 0 ? match.stdout.split('\n') : [];
  // The upper 16 bits of the index select an instance of a variable font.
  return path && family ? { path, faceIndex: Number(faceIndex) & 0xffff, family } : null;
}

/** PDFium finds a face inside a collection from the size difference of these two tables. */
function getFontTable(file: Buffer, faceIndex: number, table: number): Buffer | null {
  const isCollection = file.readUInt32BE(0) === COLLECTION_TABLE;
  if (table === WHOLE_FONT_TABLE) {
    const faceOffset = isCollection
      ? file.readUInt32BE(COLLECTION_HEADER_BYTES + faceIndex * 4)
      : 0;
    return file.subarray(faceOffset);
  }
  return table === COLLECTION_TABLE && isCollection ? file : null;
}

/**
 * Lets PDFium load installed fonts for text whose font is not embedded. WebAssembly has no access
 * to the file system, so without this PDFium drops all such text outside the Latin script.
 */
export function registerSystemFonts(library: Pdfium, fontConfigurationPath: string): void {
  const { addFunction, UTF8ToString } = library.pdfium;
  const handleByPattern = new Map<string, number>();
  const fontByHandle = new Map<number, SystemFont>();
  const fileByPath = new Map<string, Buffer>();

  function getFontHandle(request: FontRequest): number {
    if (request.charset === SYMBOL_CHARSET) {
      return NULL_POINTER;
    }
    const pattern = createFontPattern(request);
    let handle = handleByPattern.get(pattern);
    if (handle === undefined) {
      const font = findSystemFont(pattern, fontConfigurationPath);
      handle = font ? fontByHandle.size + 1 : NULL_POINTER;
      handleByPattern.set(pattern, handle);
      if (font) {
        fontByHandle.set(handle, font);
      }
    }
    return handle;
  }

  function readFontTable(handle: number, table: number): Buffer | null {
    const font = fontByHandle.get(handle);
    if (!font) {
      return null;
    }
    const file = fileByPath.get(font.path) ?? readFileSync(font.path);
    fileByPath.set(font.path, file);
    return getFontTable(file, font.faceIndex, table);
  }

  /** PDFium calls once for the size and again with a buffer of that size. */
  function copyToBuffer(data: Buffer | null, pointer: number, capacity: number): number {
    if (data && pointer !== NULL_POINTER && capacity >= data.length) {
      getMemoryView(library, pointer, data.length).set(data);
    }
    return data?.length ?? 0;
  }

  const mapFont = (
    _self: number,
    weight: number,
    italic: number,
    charset: number,
    pitchFamily: number,
    facePointer: number,
  ) => {
    const faceName = UTF8ToString(facePointer);
    return getFontHandle({ faceName, weight, isItalic: italic !== 0, charset, pitchFamily });
  };
  const getFontData = (_self: number, handle: number, table: number, to: number, size: number) =>
    copyToBuffer(readFontTable(handle, table), to, size);
  const getFaceName = (_self: number, handle: number, to: number, size: number) =>
    copyToBuffer(Buffer.from(`${fontByHandle.get(handle)?.family ?? ''}\0`), to, size);

  const systemFontInfo = {
    version: 1,
    release: NULL_POINTER,
    enumFonts: NULL_POINTER,
    mapFont: addFunction(mapFont, 'iiiiiiii'),
    getFont: NULL_POINTER,
    getFontData: addFunction(getFontData, 'iiiiii'),
    getFaceName: addFunction(getFaceName, 'iiiii'),
    getFontCharset: NULL_POINTER,
    deleteFont: NULL_POINTER,
  };
  library.FPDF_SetSystemFontInfo(allocateStruct(library, Object.values(systemFontInfo)));
}
