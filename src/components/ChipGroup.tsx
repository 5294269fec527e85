import { StyleSheet, View } from 'react-native';

import { radius, sizes, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChipSize = 'regular' | 'compact';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  size?: ChipSize;
  isDisabled?: boolean;
}

function Chip({ label, isSelected, onPress, size = 'regular', isDisabled }: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const isCompact = size === 'compact';
  const unselectedColor = isCompact ? 'mutedText' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, styles[size], isSelected && styles.selected]}>
        {isSelected && !isCompact && <Icon name="check" size={16} color="accent" />}
        <AppText
          variant={isCompact ? 'label' : 'bodyBold'}
          color={isSelected ? 'accent' : unselectedColor}
          style={[styles.label, !isCompact && styles.regularLabel]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  size?: ChipSize;
  isDisabled?: boolean;
}

/** A single choice among chips, which wrap onto further lines. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  size,
  isDisabled,
}: ChipGroupProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          size={size}
          isDisabled={isDisabled}
        />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    touchTarget: {
      minHeight: sizes.minTouchTarget,
      minWidth: sizes.minTouchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: radius.pill,
    },
    regular: { minHeight: 36, paddingHorizontal: 14, borderWidth: 1, borderColor: palette.line },
    compact: { minHeight: 26, paddingHorizontal: space.md, backgroundColor: palette.surface },
    selected: { backgroundColor: palette.accentTint, borderColor: palette.accentTint },
    label: { flexShrink: 1 },
    regularLabel: { fontSize: 14 },
  });
