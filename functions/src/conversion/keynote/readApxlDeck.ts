import type { Element } from '@xmldom/xmldom';
import { type Archive, readPart, setPart } from '../archive/readArchive';
import { findElements, getParagraphText, parseXml, removeNode, serializeXml } from '../archive/xml';
import type { DeckContent, ReadDeck } from '../conversionTypes';
import { assertPageCount } from '../DeckConversionError';
import { readEmbeddedImage } from './embeddedImages';

export const APXL_PART_NAME = 'index.apxl';

function isSkipped(slide: Element): boolean {
  return ['true', '1'].includes(slide.getAttribute('key:hidden') ?? '');
}

function getThumbnailNames(slide: Element): string[] {
  return findElements(slide, 'thumbnails')
    .flatMap((thumbnails) => findElements(thumbnails, 'data'))
    .flatMap((data) => data.getAttribute('sf:path') ?? []);
}

/** Reads the XML format of Keynote '09 and earlier, and removes its skipped slides. */
export async function readApxlDeck(archive: Archive): Promise<ReadDeck> {
  const presentation = parseXml(await readPart(archive, APXL_PART_NAME));
  const allSlides = findElements(presentation, 'slide');
  const visibleSlides = allSlides.filter((slide) => !isSkipped(slide));
  assertPageCount(visibleSlides.length);

  const deck: DeckContent = {
    sourceType: 'key',
    slides: [],
    hasAnimations: false,
    hasVideos: false,
  };
  for (const slide of visibleSlides) {
    deck.slides.push({
      speakerNotes: findElements(slide, 'notes').map(getParagraphText).join('\n'),
      reference: {
        image: await readEmbeddedImage(archive, getThumbnailNames(slide), slide === allSlides[0]),
        hasUnsupportedContent: findElements(slide, 'chart-info').length > 0,
      },
    });
    deck.hasAnimations ||= findElements(slide, 'build').length > 0;
    deck.hasVideos ||= findElements(slide, 'movie-media').length > 0;
  }

  allSlides.filter(isSkipped).forEach(removeNode);
  setPart(archive, APXL_PART_NAME, serializeXml(presentation));
  return { content: deck, batches: [{ archive }] };
}
