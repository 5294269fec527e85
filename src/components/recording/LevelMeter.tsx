import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/ColorSchemeProvider';
import { radius } from '../../styles/designTokens';

const BAR_WIDTH = 3;

interface LevelMeterProps {
  /** From 0 to 1. */
  level: number;
  barCount: number;
  height: number;
}

/** Bars that grow with the microphone's input, tallest in the middle. */
export function LevelMeter({ level, barCount, height }: LevelMeterProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: barCount }, (_, index) => {
        const envelope = Math.sin((Math.PI * (index + 1)) / (barCount + 1));
        const barHeight = BAR_WIDTH + (height - BAR_WIDTH) * level * envelope;
        return (
          <View
            key={index}
            style={[styles.bar, { height: barHeight, backgroundColor: palette.danger }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill },
});
