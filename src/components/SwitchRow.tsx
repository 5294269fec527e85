import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { durationsMs, fixedColors, radius, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A full-width row with its own side padding. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  isDisabled,
}: SwitchRowProps) {
  const styles = useThemedStyles(createStyles);
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0, durationsMs.transition);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.lg,
      minHeight: 53,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.line,
    },
    text: { flex: 1, gap: 2 },
    track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.mutedBar },
    checkedTrack: { backgroundColor: palette.accent },
    thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: fixedColors.white },
  });
