import type { PaletteColor } from './designTokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: PaletteColor; background: PaletteColor }> = {
  neutral: { foreground: 'mutedText', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
