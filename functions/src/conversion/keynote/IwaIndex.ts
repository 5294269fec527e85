import { type Archive, readPart, setPart } from '../archive/readArchive';
import { CONVERSION_LIMITS } from '../conversionLimits';
import { assertWithinLimit, DeckConversionError } from '../DeckConversionError';
import {
  compressIwa,
  decodeIwaObjects,
  decompressIwa,
  encodeIwaObjects,
  type IwaObject,
} from './iwaFile';
import type { Reference } from './iwaMessages';
import type { ProtobufCodec } from './protobufCodec';

/** The objects in the IWA files of a Keynote document. */
export class IwaIndex {
  private readonly objectById = new Map<number, IwaObject>();
  private readonly changedObjects = new Set<IwaObject>();

  private constructor(private readonly objectsByPartName: Map<string, IwaObject[]>) {
    for (const object of [...objectsByPartName.values()].flat()) {
      this.objectById.set(object.id, object);
    }
  }

  static async load(archive: Archive): Promise<IwaIndex> {
    const objectsByPartName = new Map<string, IwaObject[]>();
    let byteCount = 0;
    for (const name of [...archive.keys()].filter(isContentPart)) {
      const content = decompressIwa(await readPart(archive, name));
      byteCount += content.length;
      assertWithinLimit('Keynote index bytes', byteCount, CONVERSION_LIMITS.maxKeynoteIndexBytes);
      objectsByPartName.set(name, decodeIwaObjects(content));
    }
    return new IwaIndex(objectsByPartName);
  }

  findByType(type: number): Reference[] {
    return [...this.objectById.values()].filter((object) => object.type === type);
  }

  getType({ id }: Reference): number | undefined {
    return this.objectById.get(id)?.type;
  }

  /** Returns the data files used by the part that holds an object. Each slide has its own part. */
  getDataIdsOfPart(reference: Reference): number[] {
    const object = this.getObject(reference);
    const objects = [...this.objectsByPartName.values()].find((part) => part.includes(object));
    return objects?.flatMap(({ dataIds }) => dataIds) ?? [];
  }

  /** Returns the data files used by masters and styles. */
  getSharedDataIds(): number[] {
    return [...this.objectsByPartName]
      .filter(([name]) => !name.startsWith('Index/Slide'))
      .flatMap(([, objects]) => objects.flatMap(({ dataIds }) => dataIds));
  }

  read<Value>(reference: Reference, codec: ProtobufCodec<Value>): Value {
    return codec.decode(this.getObject(reference).messages[0].payload);
  }

  update<Value>(reference: Reference, codec: ProtobufCodec<Value>, changes: Partial<Value>): void {
    const object = this.getObject(reference);
    object.messages[0].payload = codec.update(object.messages[0].payload, changes);
    this.changedObjects.add(object);
  }

  saveChanges(archive: Archive): void {
    for (const [name, objects] of this.objectsByPartName) {
      if (objects.some((object) => this.changedObjects.has(object))) {
        setPart(archive, name, compressIwa(encodeIwaObjects(objects)));
      }
    }
  }

  private getObject({ id }: Reference): IwaObject {
    const object = this.objectById.get(id);
    if (!object) {
      throw new DeckConversionError('corrupt', `Keynote object ${id} is missing`);
    }
    return object;
  }
}

/** The edit history of a shared document has the same extension but another compression. */
function isContentPart(name: string): boolean {
  return /^Index\/.*\.iwa$/.test(name) && name !== 'Index/OperationStorage.iwa';
}
