import { parse } from 'protobufjs';
import * as z from 'zod';
import { createCodec } from './protobufCodec';

export const OBJECT_TYPES = {
  show: 2,
  slideNode: 4,
  slide: 5,
  note: 15,
  textStorage: 2001,
  textShape: 2011,
  movie: 3007,
  group: 3008,
  chart: 5021,
  table: 6000,
  packageMetadata: 11006,
} as const;

// The subset of Keynote's messages that conversion reads or changes.
const { root } = parse(`
  syntax = "proto2";
  message Reference { optional uint64 id = 1; }
  message MessageInfo { optional uint32 type = 1; optional uint32 length = 3; repeated uint64 dataIds = 6 [packed = true]; }
  message ArchiveInfo { optional uint64 id = 1; repeated bytes messageInfos = 2; }
  message SlideTree { optional Reference rootNode = 1; repeated Reference nodes = 2; }
  message Show { optional SlideTree slideTree = 3; }
  message SlideNode {
    repeated Reference children = 1;
    optional Reference slide = 2;
    optional bool isSkipped = 4;
    repeated Reference thumbnails = 16;
  }
  message TaggedPlaceholder { optional Reference drawable = 2; }
  message Slide {
    repeated Reference builds = 2;
    repeated Reference drawables = 7;
    optional Reference master = 17;
    optional Reference note = 27;
    repeated TaggedPlaceholder taggedPlaceholders = 28;
    repeated Reference drawableOrder = 42;
  }
  message Note { optional Reference textStorage = 1; }
  message TextStorage { repeated string text = 3; optional bytes smartFields = 11; }
  message Group { repeated Reference children = 2; }
  message DataFile { optional uint64 id = 1; optional string fileName = 4; }
  message PackageMetadata { repeated DataFile dataFiles = 4; }
`);

export const referenceSchema = z.object({ id: z.number() });
const referenceListSchema = z.array(referenceSchema);
export const bytesSchema = z.custom<Uint8Array>((value) => value instanceof Uint8Array);

export type Reference = z.infer<typeof referenceSchema>;

export const messageInfoCodec = createCodec(
  root.lookupType('MessageInfo'),
  z.object({ type: z.number(), length: z.number(), dataIds: z.array(z.number()) }),
);

export const archiveInfoCodec = createCodec(
  root.lookupType('ArchiveInfo'),
  z.object({ id: z.number(), messageInfos: z.array(bytesSchema) }),
);

export const showCodec = createCodec(
  root.lookupType('Show'),
  z.object({
    slideTree: z.object({ rootNode: referenceSchema.optional(), nodes: referenceListSchema }),
  }),
);

export const slideNodeCodec = createCodec(
  root.lookupType('SlideNode'),
  z.object({
    children: referenceListSchema,
    slide: referenceSchema.optional(),
    isSkipped: z.boolean().default(false),
    thumbnails: referenceListSchema,
  }),
);

export const slideCodec = createCodec(
  root.lookupType('Slide'),
  z.object({
    builds: referenceListSchema,
    drawables: referenceListSchema,
    master: referenceSchema.optional(),
    note: referenceSchema.optional(),
    taggedPlaceholders: z.array(z.object({ drawable: referenceSchema })),
    drawableOrder: referenceListSchema,
  }),
);

export const noteCodec = createCodec(
  root.lookupType('Note'),
  z.object({ textStorage: referenceSchema }),
);

export const textStorageCodec = createCodec(
  root.lookupType('TextStorage'),
  z.object({ text: z.array(z.string()), smartFields: bytesSchema.optional() }),
);

export const groupCodec = createCodec(
  root.lookupType('Group'),
  z.object({ children: referenceListSchema }),
);

export const packageMetadataCodec = createCodec(
  root.lookupType('PackageMetadata'),
  z.object({ dataFiles: z.array(z.object({ id: z.number(), fileName: z.string().default('') })) }),
);
