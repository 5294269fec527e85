import { type Archive, setPart } from '../archive/readArchive';
import type { Batch } from '../conversionTypes';
import { groupSlides } from '../groupSlides';
import { keepRelationships, listTargetParts, readRelationships } from './relationships';

const EMPTY_HIDDEN_SLIDE = Buffer.from(
  '<p:sld xmlns:p="http://schemas.openxmlformats.org/presentationml/2006/main" show="0">' +
    '<p:cSld><p:spTree/></p:cSld></p:sld>',
);

async function listImageParts(archive: Archive, slidePart: string): Promise<string[]> {
  const relationships = await readRelationships(archive, slidePart);
  return relationships.filter(({ type }) => type === 'image').map(({ partName }) => partName);
}

/** The other slides become empty and hidden instead of being removed, to keep slide numbers. */
async function hideSlides(archive: Archive, otherSlideParts: string[]): Promise<Archive> {
  const batch = new Map(archive);
  const otherImages: string[] = [];
  for (const slidePart of otherSlideParts) {
    otherImages.push(...(await listImageParts(archive, slidePart)));
    setPart(batch, slidePart, EMPTY_HIDDEN_SLIDE);
    await keepRelationships(batch, slidePart, 'slideLayout');
  }
  const usedParts = await listTargetParts(batch);
  otherImages.filter((name) => !usedParts.has(name)).forEach((name) => batch.delete(name));
  return batch;
}

/** Returns archives that each show one range of the visible slides. */
export async function createPptxBatches(
  archive: Archive,
  slideParts: { all: string[]; visible: string[] },
  maxGroupBytes?: number,
): Promise<Batch[]> {
  const imageNamesBySlide = await Promise.all(
    slideParts.visible.map((slidePart) => listImageParts(archive, slidePart)),
  );
  const batches: Batch[] = [];
  for (const { start, end } of await groupSlides(archive, imageNamesBySlide, maxGroupBytes)) {
    const ownSlideParts = new Set(slideParts.visible.slice(start, end));
    const otherSlideParts = slideParts.all.filter((slidePart) => !ownSlideParts.has(slidePart));
    batches.push({ archive: await hideSlides(archive, otherSlideParts) });
  }
  return batches;
}
