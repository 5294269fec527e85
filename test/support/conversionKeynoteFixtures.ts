import {
  compressIwa,
  encodeIwaObjects,
  type IwaObject,
} from '../../functions/src/conversion/keynote/iwaFile';
import {
  archiveInfoCodec,
  groupCodec,
  messageInfoCodec,
  noteCodec,
  OBJECT_TYPES,
  packageMetadataCodec,
  type Reference,
  showCodec,
  slideCodec,
  slideNodeCodec,
  textStorageCodec,
} from '../../functions/src/conversion/keynote/iwaMessages';
import type { ArchiveFiles } from './conversionFixtures';

export interface KeynoteSlide {
  notes?: string;
  isSkipped?: boolean;
  /** The slides that are indented below this one. */
  children?: KeynoteSlide[];
  /** An object of this type is placed on the slide, inside a group. */
  drawableType?: number;
  hasBuild?: boolean;
  thumbnail?: Buffer;
}

export const MASTER_IDS = { slide: 2, logo: 3, samplePhoto: 4 };

export function createIwaObject(id: number, type: number, payload: Uint8Array): IwaObject {
  const info = messageInfoCodec.encode({ type, length: payload.length });
  const header = archiveInfoCodec.encode({ id, messageInfos: [info] });
  return { id, type, dataIds: [], header, messages: [{ info, payload }] };
}

export function createIwaFile(objects: IwaObject[]): Buffer {
  return compressIwa(encodeIwaObjects(objects));
}

/** The parts of a Keynote file: enough for the project's reader, but not for LibreOffice. */
export function createKeynoteFiles(slides: KeynoteSlide[]): ArchiveFiles {
  const files: ArchiveFiles = {};
  const dataFiles: { id: number; fileName: string }[] = [];
  const masterDrawables = [{ id: MASTER_IDS.logo }, { id: MASTER_IDS.samplePhoto }];
  const master = slideCodec.encode({
    drawables: masterDrawables,
    drawableOrder: masterDrawables,
    taggedPlaceholders: [{ drawable: { id: MASTER_IDS.samplePhoto } }],
  });
  const objects = [createIwaObject(MASTER_IDS.slide, OBJECT_TYPES.slide, master)];

  function addObject(type: number, payload: Uint8Array = new Uint8Array()): Reference {
    const id = 100 + objects.length;
    objects.push(createIwaObject(id, type, payload));
    return { id };
  }

  function addDataFile(content: Buffer): Reference {
    const id = dataFiles.length + 1;
    dataFiles.push({ id, fileName: `st-${id}.png` });
    files[`Data/st-${id}.png`] = content;
    return { id };
  }

  function addSlideNode(slide: KeynoteSlide): Reference {
    const text = textStorageCodec.encode({ text: [slide.notes ?? ''] });
    const note = noteCodec.encode({ textStorage: addObject(OBJECT_TYPES.textStorage, text) });
    const group = groupCodec.encode({
      children: slide.drawableType ? [addObject(slide.drawableType)] : [],
    });
    const content = slideCodec.encode({
      master: { id: MASTER_IDS.slide },
      note: addObject(OBJECT_TYPES.note, note),
      drawables: [addObject(OBJECT_TYPES.group, group)],
      builds: slide.hasBuild ? [{ id: 5 }] : [],
    });
    const node = slideNodeCodec.encode({
      slide: addObject(OBJECT_TYPES.slide, content),
      children: (slide.children ?? []).map(addSlideNode),
      isSkipped: slide.isSkipped,
      thumbnails: slide.thumbnail ? [addDataFile(slide.thumbnail)] : [],
    });
    return addObject(OBJECT_TYPES.slideNode, node);
  }

  addObject(
    OBJECT_TYPES.show,
    showCodec.encode({ slideTree: { nodes: slides.map(addSlideNode) } }),
  );
  addObject(OBJECT_TYPES.packageMetadata, packageMetadataCodec.encode({ dataFiles }));
  return { ...files, 'Index/Document.iwa': createIwaFile(objects) };
}
