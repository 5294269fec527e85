import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs, radius, sizes, type PaletteColor } from '../styles/designTokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: PaletteColor;
  /** Without one, the bar is hidden from screen readers. */
  accessibilityLabel?: string;
}

export function ProgressBar({ fraction, color = 'accent', accessibilityLabel }: ProgressBarProps) {
  const palette = usePalette();
  const [trackWidth, setTrackWidth] = useState(0);
  const boundedFraction = Math.min(Math.max(fraction, 0), 1);
  // Sliding a full-width fill keeps its rounded end and animates without the JavaScript thread.
  const translateX = useAnimatedNumber(boundedFraction, durationsMs.resultBar).interpolate({
    inputRange: [0, 1],
    outputRange: [-trackWidth, 0],
  });

  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(boundedFraction * 100)}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <Animated.View
        style={[
          styles.fill,
          trackWidth === 0 && styles.unmeasured,
          { backgroundColor: palette[color], transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.resultBarHeight, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radius.pill },
  unmeasured: { opacity: 0 },
});
