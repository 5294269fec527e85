// An IWA file is a series of Snappy blocks. Decompressed, it is a series of objects: each a
// length-prefixed protobuf header, followed by the messages whose lengths the header lists.
import { Reader, Writer } from 'protobufjs';
import { compress, uncompress } from 'snappyjs';
import { CONVERSION_LIMITS } from '../conversionLimits';
import { assertWithinLimit, DeckConversionError } from '../DeckConversionError';
import { archiveInfoCodec, messageInfoCodec } from './iwaMessages';

const BLOCK_HEADER_BYTES = 4;
const BLOCK_LENGTH_BYTES = 3;
// Keeps a compressed block below 64 KiB, the most that LibreOffice's reader accepts.
const WRITTEN_BLOCK_BYTES = 32 * 1024;

export interface IwaMessage {
  /** The encoded MessageInfo, which holds the type and the length. */
  info: Uint8Array;
  payload: Uint8Array;
}

export interface IwaObject {
  id: number;
  type: number;
  /** The images and other data files that the object uses. */
  dataIds: number[];
  /** The encoded ArchiveInfo. */
  header: Uint8Array;
  /** The first message is the object's content; others are patches for other Keynote versions. */
  messages: [IwaMessage, ...IwaMessage[]];
}

function getRange(content: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset + length > content.length) {
    throw new DeckConversionError('corrupt', `IWA data ends before offset ${offset + length}`);
  }
  return content.subarray(offset, offset + length);
}

export function decompressIwa(file: Buffer): Buffer {
  const blocks: Uint8Array[] = [];
  let byteCount = 0;
  let offset = 0;
  while (offset < file.length) {
    const length = file.readUIntLE(offset + 1, BLOCK_LENGTH_BYTES);
    const block = getRange(file, offset + BLOCK_HEADER_BYTES, length);
    // A Snappy block starts with its decompressed length.
    byteCount += Reader.create(block).uint32();
    assertWithinLimit('decompressed IWA bytes', byteCount, CONVERSION_LIMITS.maxPartBytes);
    blocks.push(uncompress(block, CONVERSION_LIMITS.maxPartBytes));
    offset += BLOCK_HEADER_BYTES + length;
  }
  return Buffer.concat(blocks);
}

export function compressIwa(content: Buffer): Buffer {
  const parts: Buffer[] = [];
  for (let offset = 0; offset < content.length; offset += WRITTEN_BLOCK_BYTES) {
    const block = compress(content.subarray(offset, offset + WRITTEN_BLOCK_BYTES));
    const header = Buffer.alloc(BLOCK_HEADER_BYTES);
    header.writeUIntLE(block.length, 1, BLOCK_LENGTH_BYTES);
    parts.push(header, block);
  }
  return Buffer.concat(parts);
}

export function decodeIwaObjects(content: Buffer): IwaObject[] {
  const objects: IwaObject[] = [];
  const reader = Reader.create(content);
  while (reader.pos < reader.len) {
    const header = reader.bytes();
    const { id, messageInfos } = archiveInfoCodec.decode(header);
    const [first, ...others] = messageInfos.map((info) => {
      const payload = getRange(content, reader.pos, messageInfoCodec.decode(info).length);
      reader.skip(payload.length);
      return { info, payload };
    });
    if (first) {
      const { type, dataIds } = messageInfoCodec.decode(first.info);
      objects.push({ id, type, dataIds, header, messages: [first, ...others] });
    }
  }
  return objects;
}

export function encodeIwaObjects(objects: IwaObject[]): Buffer {
  const parts = objects.flatMap(({ header, messages }) => {
    const messageInfos = messages.map(({ info, payload }) =>
      messageInfoCodec.update(info, { length: payload.length }),
    );
    const updatedHeader = archiveInfoCodec.update(header, { messageInfos });
    return [
      Writer.create().bytes(updatedHeader).finish(),
      ...messages.map(({ payload }) => payload),
    ];
  });
  return Buffer.concat(parts);
}
