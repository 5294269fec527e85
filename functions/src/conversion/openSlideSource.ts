import type { ConversionNotice, SourceType } from '@cuelight/domain/decks';
import type { ConversionJob, DeckContent } from './conversionTypes';
import { assertPageCount, DeckConversionError } from './DeckConversionError';
import { detectContainer } from './detectContainer';
import { exportToPdf, LibreOfficeMissingError } from './exportToPdf';
import { writeFontConfiguration } from './fontSubstitutions';
import { getLogicalText } from './getLogicalText';
import { hasLostContent } from './keynote/hasLostContent';
import { loadPdfium, PdfDocument } from './pdf/PdfDocument';
import { type Bitmap, decodeImage, LONG_EDGE_PIXELS } from './slideImages';

export interface RenderedSlide {
  bitmap: Bitmap;
  text: string;
  speakerNotes: string;
  isLowResolution: boolean;
}

export interface SlideSource {
  sourceType: SourceType;
  pageCount: number;
  notices: ConversionNotice[];
  renderSlide: (index: number) => Promise<RenderedSlide>;
}

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside 0..${items.length - 1}`);
  }
  return item;
}

/** Opens the pages of the files as one deck. */
async function openPdfFiles(paths: string[], fontConfigurationPath: string): Promise<SlideSource> {
  const library = await loadPdfium(fontConfigurationPath);
  const pages = paths.flatMap((path) => {
    const document = PdfDocument.open(library, path);
    assertPageCount(document.pageCount);
    document.assertPageSizes();
    return Array.from({ length: document.pageCount }, (_, pageIndex) => ({ document, pageIndex }));
  });
  const renderSlide = async (index: number): Promise<RenderedSlide> => {
    const { document, pageIndex } = getItem(pages, index);
    const page = document.renderPage(pageIndex, LONG_EDGE_PIXELS.large);
    return { ...page, speakerNotes: '', isLowResolution: false };
  };
  return { sourceType: 'pdf', pageCount: pages.length, notices: [], renderSlide };
}

function getNotices({ hasAnimations, hasVideos }: DeckContent): ConversionNotice[] {
  return [
    ...(hasAnimations ? (['animationsFlattened'] as const) : []),
    ...(hasVideos ? (['embeddedVideosFlattened'] as const) : []),
  ];
}

/** Adds the notes to the exported pages, and replaces the Keynote pages that lost content. */
function combineWithExport(deck: DeckContent, exported: SlideSource): SlideSource {
  if (exported.pageCount !== deck.slides.length) {
    throw new DeckConversionError(
      'conversionFailed',
      `LibreOffice exported ${exported.pageCount} pages for ${deck.slides.length} slides`,
    );
  }
  const renderSlide = async (index: number): Promise<RenderedSlide> => {
    const { text = '', speakerNotes, reference } = getItem(deck.slides, index);
    const page = await exported.renderSlide(index);
    const slide = { ...page, text: getLogicalText(page.text, text), speakerNotes };
    if (!reference || !(await hasLostContent(slide.bitmap, reference))) {
      return slide;
    }
    // Without an embedded image the page stays, but is still marked so that the presenter is told.
    const bitmap = reference.image ? await decodeImage(reference.image) : slide.bitmap;
    return { ...slide, bitmap, isLowResolution: true };
  };
  return { ...exported, sourceType: deck.sourceType, notices: getNotices(deck), renderSlide };
}

/** Returns null unless the file holds an image of every slide. */
function openEmbeddedImages(deck: DeckContent): SlideSource | null {
  const slides = deck.slides.flatMap(({ speakerNotes, reference }) =>
    reference?.image ? [{ speakerNotes, image: reference.image }] : [],
  );
  if (slides.length < deck.slides.length) {
    return null;
  }
  const renderSlide = async (index: number): Promise<RenderedSlide> => {
    const slide = getItem(slides, index);
    const bitmap = await decodeImage(slide.image);
    return { bitmap, text: '', speakerNotes: slide.speakerNotes, isLowResolution: true };
  };
  return {
    sourceType: deck.sourceType,
    pageCount: slides.length,
    notices: getNotices(deck),
    renderSlide,
  };
}

export async function openSlideSource(job: ConversionJob): Promise<SlideSource> {
  const { inputPath, workDirectory } = job;
  const fontConfigurationPath = await writeFontConfiguration(workDirectory);
  if ((await detectContainer(inputPath)) === 'pdf') {
    return openPdfFiles([inputPath], fontConfigurationPath);
  }

  // Loaded here so that a PDF does not wait for the ZIP, XML and protobuf libraries.
  const { prepareDeck } = await import('./prepareDeck');
  const deck = await prepareDeck(inputPath, workDirectory);
  try {
    const { sourceType, batchFiles } = deck;
    const pdfPaths: string[] = [];
    for (const batchFile of batchFiles) {
      pdfPaths.push(
        await exportToPdf({ ...batchFile, sourceType, workDirectory, fontConfigurationPath }),
      );
    }
    return combineWithExport(deck, await openPdfFiles(pdfPaths, fontConfigurationPath));
  } catch (error) {
    const hasExportFailed =
      error instanceof DeckConversionError &&
      error.code === 'conversionFailed' &&
      !(error instanceof LibreOfficeMissingError);
    const fallback = hasExportFailed ? openEmbeddedImages(deck) : null;
    if (!fallback) {
      throw error;
    }
    return fallback;
  }
}
