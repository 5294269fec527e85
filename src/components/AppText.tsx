import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { typeScale, type PaletteColor, type TypeVariant } from '../styles/designTokens';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: PaletteColor;
  align?: 'center' | 'right';
  /** Gives digits equal widths, so that a counter does not shift as it changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typeScale[variant],
        { color: palette[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
