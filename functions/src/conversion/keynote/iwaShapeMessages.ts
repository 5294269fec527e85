import { parse } from 'protobufjs';
import * as z from 'zod';
import { bytesSchema, referenceSchema } from './iwaMessages';
import { createCodec } from './protobufCodec';

// The messages that position a text box. `base` holds the fields of the message's superclass.
const { root } = parse(`
  syntax = "proto2";
  message Reference { optional uint64 id = 1; }
  message Vector { optional float x = 1; optional float y = 2; }
  message Geometry {
    optional Vector position = 1;
    optional Vector size = 2;
    optional uint32 flags = 3;
    optional float angle = 4;
  }
  message Drawable { optional Geometry geometry = 1; }
  message BezierPath { optional Vector naturalSize = 2; }
  message PathSource { optional BezierPath bezierPath = 5; }
  message Shape { optional bytes base = 1; optional Reference style = 2; optional PathSource path = 3; }
  message TextShape { optional bytes base = 1; optional Reference textStorage = 2; }
  message StyleRun { optional Reference style = 2; }
  message StyleRuns { repeated StyleRun runs = 1; }
  message StyledText { optional StyleRuns paragraphStyles = 5; }
  message Style { optional Reference parent = 3; }
  message ParagraphProperties { optional uint32 alignment = 1; }
  message CharacterProperties { optional float fontSize = 3; }
  message ParagraphStyle {
    optional Style base = 1;
    optional CharacterProperties characterProperties = 11;
    optional ParagraphProperties properties = 12;
  }
  message ShapeStyle { optional Style base = 1; }
  message TextShapeProperties { optional uint32 alignment = 2; }
  message TextShapeStyle { optional ShapeStyle base = 1; optional TextShapeProperties properties = 11; }
`);

const vector = z.object({ x: z.number().default(0), y: z.number().default(0) });
const style = z.object({ parent: referenceSchema.optional() });
const properties = z.object({ alignment: z.number().optional() }).optional();

export const drawableCodec = createCodec(
  root.lookupType('Drawable'),
  z.object({
    geometry: z
      .object({
        position: vector.prefault({}),
        size: vector.prefault({}),
        flags: z.number().optional(),
        angle: z.number().optional(),
      })
      .optional(),
  }),
);

export const shapeCodec = createCodec(
  root.lookupType('Shape'),
  z.object({
    base: bytesSchema,
    style: referenceSchema.optional(),
    path: z
      .object({ bezierPath: z.object({ naturalSize: vector.optional() }).optional() })
      .optional(),
  }),
);

export const textShapeCodec = createCodec(
  root.lookupType('TextShape'),
  z.object({ base: bytesSchema, textStorage: referenceSchema.optional() }),
);

export const styledTextCodec = createCodec(
  root.lookupType('StyledText'),
  z.object({
    paragraphStyles: z
      .object({ runs: z.array(z.object({ style: referenceSchema.optional() })) })
      .optional(),
  }),
);

export const paragraphStyleCodec = createCodec(
  root.lookupType('ParagraphStyle'),
  z.object({
    base: style,
    characterProperties: z.object({ fontSize: z.number().optional() }).optional(),
    properties,
  }),
);

export const textShapeStyleCodec = createCodec(
  root.lookupType('TextShapeStyle'),
  z.object({ base: z.object({ base: style }), properties }),
);
