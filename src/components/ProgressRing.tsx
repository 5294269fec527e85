import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { useFormatters } from '../hooks/useFormatters';
import type { PaletteColor } from '../styles/designTokens';
import { AppText } from './AppText';

const RING_SIZES = {
  large: { diameter: 120, strokeWidth: 10, textVariant: 'title', maxFontScale: 1.4 },
  small: { diameter: 72, strokeWidth: 6, textVariant: 'bodyBold', maxFontScale: 1.2 },
} as const;

interface ProgressRingProps {
  /** A whole number from 0 to 100. */
  percentage: number;
  size: keyof typeof RING_SIZES;
  color?: PaletteColor;
  accessibilityLabel: string;
}

export function ProgressRing({
  percentage,
  size,
  color = 'accent',
  accessibilityLabel,
}: ProgressRingProps) {
  const palette = usePalette();
  const { formatPercentage } = useFormatters();
  const { diameter, strokeWidth, textVariant, maxFontScale } = RING_SIZES[size];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <CircularProgress
        size={diameter}
        width={strokeWidth}
        fill={percentage}
        rotation={0}
        lineCap="round"
        tintColor={palette[color]}
        backgroundColor={palette.line}
      >
        {() => (
          <AppText variant={textVariant} isTabular maxFontSizeMultiplier={maxFontScale}>
            {formatPercentage(percentage)}
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}
