// Plain data only: the web pages import this file too.

export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  page: '#FFFFFF',
  /** Fields and tiles. */
  surface: '#F5F7F9',
  /** Dialogs and sheets, which have to stand out from a true-black page. */
  raisedSurface: '#FFFFFF',
  text: '#0F1419',
  mutedText: '#536471',
  line: '#E3E8EC',
  /** Chart bars other than the leading one. */
  mutedBar: '#A9B5BF',
  accent: '#0B6BD3',
  onAccent: '#FFFFFF',
  accentTint: '#E8F2FD',
  danger: '#D21F3C',
  onDanger: '#FFFFFF',
  dangerTint: '#FEF1F3',
  success: '#0B7A48',
  successTint: '#E7F6EE',
  warning: '#8A5300',
  warningTint: '#FFF4DE',
  backdrop: 'rgba(15, 20, 25, 0.5)',
};

export type Palette = Record<keyof typeof lightPalette, string>;
export type PaletteColor = keyof Palette;

const darkPalette: Palette = {
  page: '#000000',
  surface: '#16181C',
  raisedSurface: '#0E1013',
  text: '#FFFFFF',
  mutedText: '#93A0AC',
  line: '#2F3336',
  mutedBar: '#5C6872',
  accent: '#4DAEFF',
  onAccent: '#04121F',
  accentTint: '#0C2740',
  danger: '#FF6B7D',
  onDanger: '#24040A',
  dangerTint: '#331017',
  success: '#3DD68C',
  successTint: '#0A2A1B',
  warning: '#FFC247',
  warningTint: '#2E2205',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const palettes: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: darkPalette,
};

/** Colours that are the same in both schemes: the logo, QR codes and video letterboxing. */
export const fixedColors = {
  brandBlue: '#0B6BD3',
  brandAmber: '#FFC247',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyBold: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionBold: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
} as const;

export type TypeVariant = keyof typeof typeScale;

export const sizes = {
  minTouchTarget: 44,
  controlHeight: 50,
  resultBarHeight: 8,
  maxContentWidth: 680,
  maxFormWidth: 440,
} as const;

export const durationsMs = { transition: 200, resultBar: 400 } as const;
