import { describe, expect, it } from 'vitest';

import { palettes, type PaletteColor } from './designTokens';
import { toneColors } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

// The formulas are WCAG 2.2's.
function getLuminance(hexColor: string): number {
  const getChannel = (start: number) => {
    const value = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['text', 'mutedText', 'accent', 'danger', 'success', 'warning'] as const;
const backgrounds = ['page', 'surface', 'raisedSurface'] as const;

const colorPairs: { foreground: PaletteColor; background: PaletteColor }[] = [
  ...textColors.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  ),
  ...Object.values(toneColors),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onDanger', background: 'danger' },
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it('gives text enough contrast on every background that it is used on', () => {
    const failingPairs = colorPairs.filter(
      ({ foreground, background }) =>
        getContrast(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });
});
