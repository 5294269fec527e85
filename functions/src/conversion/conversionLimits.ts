const MEBIBYTE = 1024 * 1024;

/** Limits that the supervising process enforces on a job. */
export interface ProcessLimits {
  /** The whole job. Leaves time to store the result inside the 540 s function timeout. */
  timeoutMs: number;
  /** The interval between two finished slides. */
  slideTimeoutMs: number;
  /** Resident memory of the conversion process and LibreOffice together. */
  maxMemoryBytes: number;
}

export const CONVERSION_LIMITS = {
  timeoutMs: 420_000,
  slideTimeoutMs: 60_000,
  maxMemoryBytes: 900 * MEBIBYTE,
  maxArchiveEntryCount: 20_000,
  maxArchiveExpandedBytes: 600 * MEBIBYTE,
  /** One XML or IWA part, which is parsed in memory. */
  maxPartBytes: 32 * MEBIBYTE,
  /** All IWA parts of a Keynote file after Snappy decompression. */
  maxKeynoteIndexBytes: 128 * MEBIBYTE,
  /** 200 inches, the largest page that the PDF specification recommends. */
  maxPageSidePoints: 14_400,
  maxImagePixelCount: 150_000_000,
} as const;
