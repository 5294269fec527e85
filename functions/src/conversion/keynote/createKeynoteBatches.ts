import type { Archive } from '../archive/readArchive';
import type { Batch } from '../conversionTypes';
import { groupSlides } from '../groupSlides';

export interface ImageUsage {
  /** The archive entries that each visible slide uses. */
  bySlide: string[][];
  /** The entries that masters and styles use, which every batch needs. */
  shared: string[];
}

/** Each batch holds all slides, to keep slide numbers, but only the images of its page range. */
export async function createKeynoteBatches(
  archive: Archive,
  images: ImageUsage,
  maxGroupBytes?: number,
): Promise<Batch[]> {
  const ranges = await groupSlides(archive, images.bySlide, maxGroupBytes);
  if (ranges.length === 1) {
    return [{ archive }];
  }
  const slideImages = new Set(images.bySlide.flat());
  return ranges.map(({ start, end }) => {
    const usedImages = new Set([...images.shared, ...images.bySlide.slice(start, end).flat()]);
    const entries = [...archive].filter(([name]) => usedImages.has(name) || !slideImages.has(name));
    return { archive: new Map(entries), pageRange: `${start + 1}-${end}` };
  });
}
