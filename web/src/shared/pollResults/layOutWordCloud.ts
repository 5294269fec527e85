import type { PollResults } from '@cuelight/domain/pollRuns';
import CloudLayout from 'd3-cloud';
import { truncateText } from './truncateText';

export const CLOUD_WIDTH = 400;
export const CLOUD_HEIGHT = 240;
export const CLOUD_FONT = { font: 'system-ui', weight: 700 };

// A few fixed sizes, so that most new answers resize no word and therefore move none.
const FONT_SIZES = [18, 26, 36, 50];
const MAX_LABEL_LENGTH = 28;
const WORD_PADDING = 4;
const MAX_SCALE = 1.4;
const COLOR_COUNT = 4;

interface CloudWord {
  term: string;
  label: string;
  fontSize: number;
  colorIndex: number;
  x: number;
  y: number;
}

export interface Cloud {
  words: CloudWord[];
  /** The CSS transform that centres the words and fits them into CLOUD_WIDTH × CLOUD_HEIGHT. */
  transform: string;
}

function getFontSize(count: number, maxCount: number): number {
  // While counts are small, each further answer is one size up.
  const largestSizeCount = Math.max(maxCount, FONT_SIZES.length);
  const sizeIndex = Math.round(((count - 1) / (largestSizeCount - 1)) * (FONT_SIZES.length - 1));
  return FONT_SIZES[sizeIndex] ?? 0;
}

function getFittingTransform(layout: CloudLayout): string {
  const bounds = layout.bounds();
  if (!bounds) return 'none';
  const [min, max] = bounds;
  const scale = Math.min(MAX_SCALE, CLOUD_WIDTH / (max.x - min.x), CLOUD_HEIGHT / (max.y - min.y));
  return `scale(${scale}) translate(${-(min.x + max.x) / 2}px, ${-(min.y + max.y) / 2}px)`;
}

/**
 * Positions `terms`, which are sorted most frequent first. A word of `previousCloud` stays where
 * it was unless a larger one has grown into it, and keeps its colour. New words take the free space.
 */
export function layOutWordCloud(terms: PollResults['terms'], previousCloud: Cloud | null): Cloud {
  const previousWords = new Map(previousCloud?.words.map((word) => [word.term, word]));
  const maxCount = Math.max(...terms.map(({ count }) => count));
  // A constant in place of random numbers makes the layout repeatable.
  const layout = new CloudLayout().size([CLOUD_WIDTH, CLOUD_HEIGHT]).random(() => 0.5);

  const existingTerms = terms.filter(({ text }) => previousWords.has(text));
  const newTerms = terms.filter(({ text }) => !previousWords.has(text));
  const words = [...existingTerms, ...newTerms].flatMap(({ text, count }, index) => {
    const label = truncateText(text, MAX_LABEL_LENGTH);
    const fontSize = getFontSize(count, maxCount);
    const sprite = layout.getSprite(label, { ...CLOUD_FONT, fontSize, padding: WORD_PADDING });
    const { x = 0, y = 0, colorIndex = index % COLOR_COUNT } = previousWords.get(text) ?? {};
    const position = sprite && layout.place(sprite, { x, y });
    if (!position) return [];
    return [{ term: text, label, fontSize, colorIndex, x: position.x, y: position.y }];
  });
  return { words, transform: getFittingTransform(layout) };
}
