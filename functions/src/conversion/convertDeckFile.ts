import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import pLimit from 'p-limit';
import { CONVERSION_LIMITS, type ProcessLimits } from './conversionLimits';
import type {
  ConversionJob,
  ConversionResult,
  ConvertedSlide,
  ProgressMessage,
} from './conversionTypes';
import { superviseConversion } from './superviseConversion';

const SLIDE_CALLBACK_CONCURRENCY = 4;

export interface ConvertDeckFileOptions {
  /** A PDF, PPTX or Keynote file. Its content decides the type. */
  inputPath: string;
  /** Receives the WebP files. Created if missing. */
  outputDirectory: string;
  /** Called once, and awaited before the first onSlide. */
  onPageCount?: (pageCount: number) => void | Promise<void>;
  /** Called once for each slide, in any order and concurrently. */
  onSlide?: (slide: ConvertedSlide) => void | Promise<void>;
  signal?: AbortSignal;
  limits?: Partial<ProcessLimits>;
}

async function runJob(
  job: ConversionJob,
  options: ConvertDeckFileOptions,
): Promise<ConversionResult> {
  const callbackFailure = new AbortController();
  const signal = AbortSignal.any([
    callbackFailure.signal,
    ...(options.signal ? [options.signal] : []),
  ]);
  signal.throwIfAborted();

  const invokeCallback = async (callback: () => void | Promise<void>) => {
    try {
      if (!signal.aborted) {
        await callback();
      }
    } catch (error) {
      callbackFailure.abort(error);
    }
  };

  const slides: ConvertedSlide[] = [];
  const limitConcurrency = pLimit(SLIDE_CALLBACK_CONCURRENCY);
  const slideCallbacks: Promise<void>[] = [];
  let pageCountCallback = Promise.resolve();

  const onProgress = (message: ProgressMessage) => {
    if (message.type === 'pageCount') {
      pageCountCallback = invokeCallback(() => options.onPageCount?.(message.pageCount));
      return;
    }
    slides[message.slide.index] = message.slide;
    slideCallbacks.push(
      limitConcurrency(async () => {
        await pageCountCallback;
        await invokeCallback(() => options.onSlide?.(message.slide));
      }),
    );
  };

  const limits = { ...CONVERSION_LIMITS, ...options.limits };
  const outcome = await superviseConversion(job, { limits, signal, onProgress });
  await Promise.all([pageCountCallback, ...slideCallbacks]);
  signal.throwIfAborted();
  return outcome.status === 'ready' ? { ...outcome, slides } : outcome;
}

/**
 * Converts a deck to slide images, text and speaker notes. A bad file or an exceeded limit
 * resolves as `failed`. An abort, or an error from a callback, stops the job and rejects.
 */
export async function convertDeckFile(options: ConvertDeckFileOptions): Promise<ConversionResult> {
  const inputPath = resolve(options.inputPath);
  const outputDirectory = resolve(options.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  const workDirectory = await mkdtemp(join(tmpdir(), 'cuelight-conversion-'));
  try {
    return await runJob({ inputPath, outputDirectory, workDirectory }, options);
  } finally {
    await rm(workDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
