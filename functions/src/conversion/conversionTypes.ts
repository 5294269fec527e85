import type { ConversionError, ConversionNotice, SourceType } from '@cuelight/domain/decks';
import type { Archive } from './archive/readArchive';

export interface SlideImages {
  /** Absolute paths of WebP files whose long edge is 1920, 960 and 480 px. */
  imagePaths: { large: string; medium: string; small: string };
  /** Pixel size of the large image. */
  width: number;
  height: number;
}

export interface ConvertedSlide extends SlideImages {
  /** Zero-based; hidden and skipped slides are not counted. */
  index: number;
  text: string;
  speakerNotes: string;
  isLowResolution: boolean;
}

export interface DeckSummary {
  sourceType: SourceType;
  pageCount: number;
  notices: ConversionNotice[];
}

export interface ConversionFailure {
  status: 'failed';
  error: ConversionError;
  /** Technical description for logs, not for presenters. */
  detail: string;
}

export type ConversionResult =
  (DeckSummary & { status: 'ready'; slides: ConvertedSlide[] }) | ConversionFailure;

export interface ConversionJob {
  inputPath: string;
  outputDirectory: string;
  /** Scratch space that is deleted after the job. */
  workDirectory: string;
}

export type ProgressMessage =
  { type: 'pageCount'; pageCount: number } | { type: 'slide'; slide: ConvertedSlide };

export type ConversionOutcome = (DeckSummary & { status: 'ready' }) | ConversionFailure;

/** What the conversion process sends to its parent. */
export type ConversionMessage = ProgressMessage | { type: 'outcome'; outcome: ConversionOutcome };

/** What a PPTX or Keynote file says about one slide that is shown. */
export interface SourceSlide {
  speakerNotes: string;
  /** PPTX only: the text of all shapes in logical order. */
  text?: string;
  /** Keynote only: what the rendered page is checked against and replaced with. */
  reference?: SlideReference;
}

export interface SlideReference {
  /** The image of the slide that Keynote stored in the file. */
  image: Buffer | null;
  /** The slide holds an object that LibreOffice is known to drop. */
  hasUnsupportedContent: boolean;
}

/** What is read from a PPTX or Keynote file without LibreOffice. */
export interface DeckContent {
  sourceType: 'pptx' | 'key';
  slides: SourceSlide[];
  hasAnimations: boolean;
  hasVideos: boolean;
}

/** What one run of LibreOffice exports. */
export interface Batch {
  archive: Archive;
  /** One-based, such as 5-12. All pages if absent. */
  pageRange?: string;
}

export interface ReadDeck {
  content: DeckContent;
  /** Their exported pages are together the deck's slides. */
  batches: Batch[];
}
