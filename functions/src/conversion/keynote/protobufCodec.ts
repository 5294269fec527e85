import { Reader, type Type } from 'protobufjs';
import type * as z from 'zod';

export interface ProtobufCodec<Value> {
  decode: (bytes: Uint8Array) => Value;
  encode: (value: Partial<Value>) => Uint8Array;
  /** Replaces the given fields and keeps all others, including those that the type omits. */
  update: (bytes: Uint8Array, changes: Partial<Value>) => Uint8Array;
}

export function createCodec<Value extends object>(
  type: Type,
  schema: z.ZodType<Value>,
): ProtobufCodec<Value> {
  return {
    decode: (bytes) =>
      schema.parse(type.toObject(type.decode(bytes), { longs: Number, arrays: true })),
    encode: (value) => type.encode(value).finish(),
    update: (bytes, changes) => {
      const reader = Reader.create(bytes);
      reader.discardUnknown = false;
      return type.encode(Object.assign(type.decode(reader), changes)).finish();
    },
  };
}
