import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Palette } from '../../../styles/designTokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { AxisLabels } from './AxisLabels';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
/** With more bars, only the ends of the axis are labelled. */
const MAX_LABELLED_BAR_COUNT = 10;

interface SlideBarsProps {
  values: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Bars can be narrower than a finger, so screen readers and precise steps use `SlideDetails`. */
export function SlideBars({ values, selectedIndex, onSelect }: SlideBarsProps) {
  const styles = useThemedStyles(createStyles);
  const maxValue = Math.max(1, ...values);
  return (
    <>
      <View aria-hidden style={styles.bars}>
        {values.map((value, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                index === selectedIndex && styles.selectedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT) },
              ]}
            />
          </Pressable>
        ))}
      </View>
      {values.length > MAX_LABELLED_BAR_COUNT ? (
        <AxisLabels start="1" end={String(values.length)} />
      ) : (
        <View aria-hidden style={styles.barLabels}>
          {values.map((_, index) => (
            <AppText
              key={index}
              variant="caption"
              color="mutedText"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.barLabel}
            >
              {index + 1}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bars: { flexDirection: 'row', height: CHART_HEIGHT },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    bar: { width: '80%', maxWidth: 40, borderRadius: 3, backgroundColor: palette.mutedBar },
    selectedBar: { minWidth: 3, backgroundColor: palette.accent },
    barLabels: { flexDirection: 'row', marginTop: -6 },
    barLabel: { flex: 1 },
  });
