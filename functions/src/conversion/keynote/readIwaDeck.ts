import type { Archive } from '../archive/readArchive';
import type { DeckContent, ReadDeck } from '../conversionTypes';
import { assertPageCount, DeckConversionError } from '../DeckConversionError';
import { createKeynoteBatches } from './createKeynoteBatches';
import { readEmbeddedImage } from './embeddedImages';
import { fixTextBoxSizes } from './fixTextBoxSizes';
import { IwaIndex } from './IwaIndex';
import {
  groupCodec,
  noteCodec,
  OBJECT_TYPES,
  packageMetadataCodec,
  type Reference,
  showCodec,
  slideCodec,
  slideNodeCodec,
  textStorageCodec,
} from './iwaMessages';

const SOFT_LINE_BREAK = '\u2028';

interface SlideNode extends Reference {
  slide: Reference;
  isSkipped: boolean;
  thumbnails: Reference[];
}

/** Lists a tree in pre-order. Each object appears once, even if the references form a cycle. */
function listTree(
  roots: Reference[],
  getChildren: (parent: Reference) => Reference[],
): Reference[] {
  const visitedIds = new Set<number>();
  const visitNode = (node: Reference): Reference[] => {
    if (visitedIds.has(node.id)) {
      return [];
    }
    visitedIds.add(node.id);
    return [{ id: node.id }, ...getChildren(node).flatMap(visitNode)];
  };
  return roots.flatMap(visitNode);
}

function listSlideNodes(index: IwaIndex, show: Reference): SlideNode[] {
  const { rootNode, nodes } = index.read(show, showCodec).slideTree;
  const getChildren = (node: Reference) => index.read(node, slideNodeCodec).children;
  return listTree(rootNode ? [rootNode] : nodes, getChildren).flatMap((node) => {
    const { slide, isSkipped, thumbnails } = index.read(node, slideNodeCodec);
    return slide ? [{ id: node.id, slide, isSkipped, thumbnails }] : [];
  });
}

function getDrawableTypes(index: IwaIndex, drawables: Reference[]): Set<number | undefined> {
  const getChildren = (drawable: Reference) =>
    index.getType(drawable) === OBJECT_TYPES.group ? index.read(drawable, groupCodec).children : [];
  return new Set(listTree(drawables, getChildren).map((drawable) => index.getType(drawable)));
}

function getSpeakerNotes(index: IwaIndex, note: Reference | undefined): string {
  return note
    ? index.read(index.read(note, noteCodec).textStorage, textStorageCodec).text.join('')
    : '';
}

function getDataPartNames(index: IwaIndex): Map<number, string> {
  const dataFiles = index
    .findByType(OBJECT_TYPES.packageMetadata)
    .flatMap((metadata) => index.read(metadata, packageMetadataCodec).dataFiles);
  return new Map(dataFiles.map(({ id, fileName }) => [id, `Data/${fileName}`]));
}

/** LibreOffice exports skipped slides, and puts a slide after those indented below it. */
function replaceSlideTree(index: IwaIndex, show: Reference, nodes: SlideNode[]): void {
  index.update(show, showCodec, { slideTree: { nodes: nodes.map(({ id }) => ({ id })) } });
  nodes.forEach((node) => index.update(node, slideNodeCodec, { children: [] }));
}

/** LibreOffice draws a master's sample photos and prompt texts on every slide that uses it. */
function removeMasterPlaceholders(index: IwaIndex, master: Reference): void {
  const { taggedPlaceholders, drawables, drawableOrder } = index.read(master, slideCodec);
  const placeholderIds = new Set(taggedPlaceholders.map(({ drawable }) => drawable.id));
  const isContent = ({ id }: Reference) => !placeholderIds.has(id);
  index.update(master, slideCodec, {
    drawables: drawables.filter(isContent),
    drawableOrder: drawableOrder.filter(isContent),
  });
}

/**
 * LibreOffice draws links in navy, which hides them on a dark slide, and joins the lines around a
 * soft line break. Styles address the text by offset, so its length must not change.
 */
function simplifyText(index: IwaIndex): void {
  for (const storage of index.findByType(OBJECT_TYPES.textStorage)) {
    const { text, smartFields } = index.read(storage, textStorageCodec);
    if (smartFields || text.some((part) => part.includes(SOFT_LINE_BREAK))) {
      index.update(storage, textStorageCodec, {
        text: text.map((part) => part.replaceAll(SOFT_LINE_BREAK, '\n')),
        smartFields: undefined,
      });
    }
  }
}

/** Reads a document of Keynote 6 or later, and rewrites what LibreOffice would draw wrongly. */
export async function readIwaDeck(archive: Archive): Promise<ReadDeck> {
  const index = await IwaIndex.load(archive);
  const [show] = index.findByType(OBJECT_TYPES.show);
  if (!show) {
    throw new DeckConversionError('corrupt', 'the iWork document is not a presentation');
  }
  const allNodes = listSlideNodes(index, show);
  const visibleNodes = allNodes.filter(({ isSkipped }) => !isSkipped);
  assertPageCount(visibleNodes.length);

  const dataPartNames = getDataPartNames(index);
  const getPartNames = (ids: number[]) => ids.flatMap((id) => dataPartNames.get(id) ?? []);
  const images = {
    bySlide: visibleNodes.map(({ slide }) => getPartNames(index.getDataIdsOfPart(slide))),
    shared: getPartNames(index.getSharedDataIds()),
  };

  const deck: DeckContent = {
    sourceType: 'key',
    slides: [],
    hasAnimations: false,
    hasVideos: false,
  };
  for (const node of visibleNodes) {
    const slide = index.read(node.slide, slideCodec);
    const types = getDrawableTypes(index, [...slide.drawables, ...slide.drawableOrder]);
    const thumbnailNames = getPartNames(node.thumbnails.map(({ id }) => id));
    deck.slides.push({
      speakerNotes: getSpeakerNotes(index, slide.note),
      reference: {
        image: await readEmbeddedImage(archive, thumbnailNames, node === allNodes[0]),
        hasUnsupportedContent: types.has(OBJECT_TYPES.chart) || types.has(OBJECT_TYPES.table),
      },
    });
    deck.hasAnimations ||= slide.builds.length > 0;
    deck.hasVideos ||= types.has(OBJECT_TYPES.movie);
    if (slide.master) {
      removeMasterPlaceholders(index, slide.master);
    }
  }

  replaceSlideTree(index, show, visibleNodes);
  simplifyText(index);
  fixTextBoxSizes(index);
  index.saveChanges(archive);
  return { content: deck, batches: await createKeynoteBatches(archive, images) };
}
