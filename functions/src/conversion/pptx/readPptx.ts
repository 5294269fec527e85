import type { Element } from '@xmldom/xmldom';
import { type Archive, readEntry, readPart } from '../archive/readArchive';
import { findElements, getParagraphText, parseXml } from '../archive/xml';
import type { DeckContent, ReadDeck } from '../conversionTypes';
import { assertPageCount, DeckConversionError } from '../DeckConversionError';
import { createPptxBatches } from './createPptxBatches';
import {
  PACKAGE_ROOT,
  readRelationships,
  type Relationship,
  removeUnrenderedTargets,
} from './relationships';

const ANIMATION_ELEMENTS = [
  'anim',
  'animClr',
  'animEffect',
  'animMotion',
  'animRot',
  'animScale',
  'set',
];
const GIF_LOOP_EXTENSION = 'NETSCAPE2.0';
const VIDEO_ELEMENTS = ['videoFile', 'quickTimeFile'];

export function isOfficePackage(archive: Archive): boolean {
  return archive.has('[Content_Types].xml');
}

function hasAnyElement(parent: Element, localNames: string[]): boolean {
  return localNames.some((localName) => findElements(parent, localName).length > 0);
}

/** Returns the slide parts in the author's order, which part names do not reflect. */
async function listSlideParts(archive: Archive): Promise<string[]> {
  const packageRelationships = await readRelationships(archive, PACKAGE_ROOT);
  const mainPart = packageRelationships.find(({ type }) => type === 'officeDocument');
  const presentation = mainPart && parseXml(await readPart(archive, mainPart.partName));
  if (!mainPart || presentation?.localName !== 'presentation') {
    throw new DeckConversionError('corrupt', 'the Office package is not a presentation');
  }
  const relationships = await readRelationships(archive, mainPart.partName);
  const partNameById = new Map(relationships.map(({ id, partName }) => [id, partName]));
  // Sections repeat the slide ids in lists of the same name, nested deeper.
  return findElements(presentation, 'sldId')
    .filter((slideId) => slideId.parentNode?.parentNode === presentation)
    .map((slideId) => {
      const id = [...slideId.attributes].find(
        ({ prefix, localName }) => prefix && localName === 'id',
      );
      const partName = partNameById.get(id?.value ?? '');
      if (!partName) {
        throw new DeckConversionError('corrupt', `slide relationship ${id?.value} is missing`);
      }
      return partName;
    });
}

async function readSpeakerNotes(archive: Archive, relationships: Relationship[]): Promise<string> {
  const notesPart = relationships.find(({ type }) => type === 'notesSlide');
  if (!notesPart || !archive.has(notesPart.partName)) {
    return '';
  }
  // The other shapes of a notes page are its slide image, header, footer and page number.
  return findElements(parseXml(await readPart(archive, notesPart.partName)), 'sp')
    .filter((shape) => findElements(shape, 'ph')[0]?.getAttribute('type') === 'body')
    .map(getParagraphText)
    .join('\n');
}

async function hasAnimatedImage(archive: Archive, relationships: Relationship[]): Promise<boolean> {
  for (const { partName } of relationships) {
    const entry = /\.gif$/i.test(partName) ? archive.get(partName) : undefined;
    if (entry && (await readEntry(entry)).includes(GIF_LOOP_EXTENSION)) {
      return true;
    }
  }
  return false;
}

/** Reads the visible slides and removes from the archive what LibreOffice must not load. */
export async function readPptx(archive: Archive): Promise<ReadDeck> {
  const deck: DeckContent = {
    sourceType: 'pptx',
    slides: [],
    hasAnimations: false,
    hasVideos: false,
  };
  const all = await listSlideParts(archive);
  const visible: string[] = [];
  for (const partName of all) {
    const slide = parseXml(await readPart(archive, partName));
    if (['0', 'false'].includes(slide.getAttribute('show') ?? '')) {
      continue;
    }
    visible.push(partName);
    const relationships = await readRelationships(archive, partName);
    deck.slides.push({
      text: getParagraphText(slide),
      speakerNotes: await readSpeakerNotes(archive, relationships),
    });
    assertPageCount(deck.slides.length);
    deck.hasVideos ||= hasAnyElement(slide, VIDEO_ELEMENTS);
    deck.hasAnimations ||=
      hasAnyElement(slide, ANIMATION_ELEMENTS) || (await hasAnimatedImage(archive, relationships));
  }
  await removeUnrenderedTargets(archive);
  return { content: deck, batches: await createPptxBatches(archive, { all, visible }) };
}
