import type { Archive } from './archive/readArchive';
import { estimateImportBytes } from './prepareImages';

const MAX_GROUP_BYTES = 250 * 1024 * 1024;

/** The slide indexes from start up to, but not including, end. */
export interface SlideRange {
  start: number;
  end: number;
}

/**
 * LibreOffice holds all images of a deck in memory, so photos or screenshots can take gigabytes.
 * Splits the slides into ranges whose images fit, to be exported one after another.
 */
export async function groupSlides(
  archive: Archive,
  imageNamesBySlide: string[][],
  maxGroupBytes = MAX_GROUP_BYTES,
): Promise<SlideRange[]> {
  const bytesByName = new Map<string, number>();
  for (const name of new Set(imageNamesBySlide.flat())) {
    const entry = archive.get(name);
    bytesByName.set(name, entry ? await estimateImportBytes(entry) : 0);
  }
  const getRangeBytes = (start: number, end: number) =>
    [...new Set(imageNamesBySlide.slice(start, end).flat())].reduce(
      (total, name) => total + (bytesByName.get(name) ?? 0),
      0,
    );

  const ranges: SlideRange[] = [];
  for (const index of imageNamesBySlide.keys()) {
    const range = ranges.at(-1);
    if (range && getRangeBytes(range.start, index + 1) <= maxGroupBytes) {
      range.end = index + 1;
    } else {
      ranges.push({ start: index, end: index + 1 });
    }
  }
  return ranges;
}
