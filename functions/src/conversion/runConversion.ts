import { MAX_SLIDE_TEXT_LENGTH, MAX_SPEAKER_NOTES_LENGTH } from '@cuelight/domain/limits';
import pLimit from 'p-limit';
import type {
  ConversionJob,
  ConversionOutcome,
  ConvertedSlide,
  DeckSummary,
  ProgressMessage,
} from './conversionTypes';
import { DeckConversionError, getErrorMessage } from './DeckConversionError';
import { normalizeText } from './normalizeText';
import { openSlideSource, type SlideSource } from './openSlideSource';
import { writeSlideImages } from './slideImages';

// PDFium renders on this thread while libuv's four threads encode the slides before it. Two more
// slides than threads keep them busy during a render.
const SLIDE_CONCURRENCY = 6;

async function convertSlide(
  source: SlideSource,
  index: number,
  outputDirectory: string,
): Promise<ConvertedSlide> {
  const { bitmap, text, speakerNotes, isLowResolution } = await source.renderSlide(index);
  return {
    index,
    ...(await writeSlideImages(bitmap, index, outputDirectory)),
    text: normalizeText(text, MAX_SLIDE_TEXT_LENGTH),
    speakerNotes: normalizeText(speakerNotes, MAX_SPEAKER_NOTES_LENGTH),
    isLowResolution,
  };
}

async function convertSlides(
  job: ConversionJob,
  onProgress: (message: ProgressMessage) => void,
): Promise<DeckSummary> {
  const source = await openSlideSource(job);
  const { sourceType, pageCount } = source;
  onProgress({ type: 'pageCount', pageCount });

  const limitConcurrency = pLimit(SLIDE_CONCURRENCY);
  const publishSlide = async (index: number) => {
    const slide = await convertSlide(source, index, job.outputDirectory);
    onProgress({ type: 'slide', slide });
    return slide;
  };
  const slides = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => limitConcurrency(publishSlide, index)),
  );

  const notices = [...source.notices];
  if (slides.some(({ isLowResolution }) => isLowResolution)) {
    notices.push('lowResolutionSlides');
  }
  return { sourceType, pageCount, notices };
}

/**
 * The work of the conversion process. That process is killed after the outcome, which releases
 * the open document and stops any slides still in progress after a failure.
 */
export async function runConversion(
  job: ConversionJob,
  onProgress: (message: ProgressMessage) => void,
): Promise<ConversionOutcome> {
  try {
    return { status: 'ready', ...(await convertSlides(job, onProgress)) };
  } catch (error) {
    const code = error instanceof DeckConversionError ? error.code : 'conversionFailed';
    return { status: 'failed', error: code, detail: getErrorMessage(error) };
  }
}
