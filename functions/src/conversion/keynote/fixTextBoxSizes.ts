import type { IwaIndex } from './IwaIndex';
import { OBJECT_TYPES, type Reference, textStorageCodec } from './iwaMessages';
import {
  drawableCodec,
  paragraphStyleCodec,
  shapeCodec,
  styledTextCodec,
  textShapeCodec,
  textShapeStyleCodec,
} from './iwaShapeMessages';

// The fraction of a box that lies before its anchor, indexed by Keynote's alignment value.
const HORIZONTAL_ANCHORS = [0, 1, 0.5]; // left, right, centre
const VERTICAL_ANCHORS = [0, 0.5, 1]; // top, middle, bottom

const FIXED_SIZE_FLAGS = 3;
const MAX_STYLE_DEPTH = 32;
const DEFAULT_FONT_SIZE_POINTS = 36;
const LINE_HEIGHT_FACTOR = 1.2;
// Room for a substitute font that is wider than the author's.
const NATURAL_WIDTH_FACTOR = 1.1;
// For files that store no natural size: wider than any line that fits on a slide.
const UNKNOWN_WIDTH_POINTS = 2000;

/** Returns a style followed by those that it inherits from. */
function listStyles<Style extends { parent?: Reference }>(
  reference: Reference | undefined,
  readStyle: (reference: Reference) => Style,
): Style[] {
  const styles: Style[] = [];
  for (
    let next = reference;
    next && styles.length < MAX_STYLE_DEPTH;
    next = styles.at(-1)?.parent
  ) {
    styles.push(readStyle(next));
  }
  return styles;
}

/** Takes the first paragraph's style for the whole text. */
function getTextLayout(index: IwaIndex, textStorage: Reference) {
  const firstStyle = index.read(textStorage, styledTextCodec).paragraphStyles?.runs[0]?.style;
  const styles = listStyles(firstStyle, (style) => {
    const { base, properties, characterProperties } = index.read(style, paragraphStyleCodec);
    return { ...base, ...properties, ...characterProperties };
  });
  const [alignment = 0] = styles.flatMap((style) => style.alignment ?? []);
  const [fontSize = DEFAULT_FONT_SIZE_POINTS] = styles.flatMap((style) => style.fontSize ?? []);
  const lineCount = index.read(textStorage, textStorageCodec).text.join('').split('\n').length;
  return {
    horizontalAnchor: HORIZONTAL_ANCHORS[alignment] ?? 0,
    estimatedHeight: lineCount * fontSize * LINE_HEIGHT_FACTOR,
  };
}

function getVerticalAnchor(index: IwaIndex, shapeStyle: Reference | undefined): number {
  const styles = listStyles(shapeStyle, (style) => {
    const { base, properties } = index.read(style, textShapeStyleCodec);
    return { ...base.base, ...properties };
  });
  const [alignment = 0] = styles.flatMap((style) => style.alignment ?? []);
  return VERTICAL_ANCHORS[alignment] ?? 0;
}

function fixTextBoxSize(index: IwaIndex, reference: Reference): void {
  const { base: shapeBytes, textStorage } = index.read(reference, textShapeCodec);
  const shape = shapeCodec.decode(shapeBytes);
  const { geometry } = drawableCodec.decode(shape.base);
  if (!textStorage || !geometry || (geometry.flags ?? FIXED_SIZE_FLAGS) >= FIXED_SIZE_FLAGS) {
    return;
  }

  const { position, size } = geometry;
  const naturalSize = shape.path?.bezierPath?.naturalSize ?? { x: 0, y: 0 };
  const { horizontalAnchor, estimatedHeight } = getTextLayout(index, textStorage);
  if (size.x === 0) {
    size.x = naturalSize.x * NATURAL_WIDTH_FACTOR || UNKNOWN_WIDTH_POINTS;
    position.x -= size.x * horizontalAnchor;
  }
  if (size.y === 0) {
    size.y = naturalSize.y || estimatedHeight;
    position.y -= size.y * getVerticalAnchor(index, shape.style);
  }

  const drawable = drawableCodec.update(shape.base, {
    geometry: { ...geometry, flags: FIXED_SIZE_FLAGS },
  });
  index.update(reference, textShapeCodec, {
    base: shapeCodec.update(shapeBytes, { base: drawable }),
  });
}

/**
 * A text box that grows with its text is stored as an anchor point without a size. LibreOffice
 * takes that point for the top left corner, which moves the text, often off the slide.
 */
export function fixTextBoxSizes(index: IwaIndex): void {
  index.findByType(OBJECT_TYPES.textShape).forEach((shape) => fixTextBoxSize(index, shape));
}
