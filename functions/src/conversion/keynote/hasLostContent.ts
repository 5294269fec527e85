import sharp, { type Sharp } from 'sharp';
import type { SlideReference } from '../conversionTypes';
import { type Bitmap, openBitmap } from '../slideImages';

// Images are compared on a coarse grid, where a substitute font or moved text changes little.
const GRID_SIZE = 60;
const MIN_EDGE_CONTRAST = 12;
const MIN_REFERENCE_EDGE_COUNT = 20;
// Complete slides of real decks keep at least half of the edges of Keynote's own image.
const MIN_EDGE_RATIO = 0.4;
const MAX_BRIGHTNESS_DIFFERENCE = 64;
// Text is illegible in a smaller image, so it replaces only a page that is almost blank.
const MIN_LEGIBLE_WIDTH = 200;
const BLANK_EDGE_RATIO = 0.05;

function sampleBrightness(image: Sharp): Promise<Buffer> {
  return image.resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' }).greyscale().raw().toBuffer();
}

function countEdges(grid: Buffer): number {
  return grid.filter((value, index) => {
    const left = index % GRID_SIZE === 0 ? value : (grid[index - 1] ?? value);
    const above = grid[index - GRID_SIZE] ?? value;
    return Math.abs(value - left) + Math.abs(value - above) > MIN_EDGE_CONTRAST;
  }).length;
}

function getMean(grid: Buffer): number {
  return grid.reduce((total, value) => total + value, 0) / grid.length;
}

/** LibreOffice drops what it does not understand without an error, so its pages are checked. */
export async function hasLostContent(page: Bitmap, reference: SlideReference): Promise<boolean> {
  if (reference.hasUnsupportedContent || !reference.image) {
    return reference.hasUnsupportedContent;
  }
  const [{ width }, expected, actual] = await Promise.all([
    sharp(reference.image).metadata(),
    sampleBrightness(sharp(reference.image)),
    sampleBrightness(openBitmap(page)),
  ]);
  const expectedEdgeCount = countEdges(expected);
  const minRatio = width < MIN_LEGIBLE_WIDTH ? BLANK_EDGE_RATIO : MIN_EDGE_RATIO;
  const hasLostDetail =
    expectedEdgeCount >= MIN_REFERENCE_EDGE_COUNT &&
    countEdges(actual) < expectedEdgeCount * minRatio;
  const hasLostBackground =
    Math.abs(getMean(expected) - getMean(actual)) > MAX_BRIGHTNESS_DIFFERENCE;
  return hasLostDetail || hasLostBackground;
}
