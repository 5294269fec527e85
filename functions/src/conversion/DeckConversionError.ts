import type { ConversionError } from '@cuelight/domain/decks';
import { MAX_PAGE_COUNT } from '@cuelight/domain/limits';

/** A failure whose code is shown to the presenter as the reason. */
export class DeckConversionError extends Error {
  constructor(
    readonly code: ConversionError,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DeckConversionError';
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isSystemError(error: unknown, code?: string): boolean {
  const hasSystemCall = error instanceof Error && 'syscall' in error && 'code' in error;
  return hasSystemCall && (code === undefined || error.code === code);
}

/** Reports a parser's error as a corrupt file. System errors, such as a full disk, pass through. */
export async function reportErrorsAsCorrupt<Result>(parse: () => Promise<Result>): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof DeckConversionError || isSystemError(error)) {
      throw error;
    }
    throw new DeckConversionError('corrupt', getErrorMessage(error), { cause: error });
  }
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new DeckConversionError('resourceLimitExceeded', `${name} ${value} exceeds ${limit}`);
  }
}

export function assertPageCount(pageCount: number): void {
  if (pageCount < 1) {
    throw new DeckConversionError('corrupt', 'the deck has no visible page');
  }
  if (pageCount > MAX_PAGE_COUNT) {
    throw new DeckConversionError(
      'tooManyPages',
      `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`,
    );
  }
}
