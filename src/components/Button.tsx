import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { radius, sizes, space, type PaletteColor } from '../styles/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'outline' | 'tinted' | 'danger' | 'text' | 'dangerText';

interface VariantColors {
  foreground: PaletteColor;
  background?: PaletteColor;
  border?: PaletteColor;
}

const variantColors: Record<ButtonVariant, VariantColors> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  outline: { foreground: 'text', border: 'line' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'accent' },
  dangerText: { foreground: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps) {
  const palette = usePalette();
  const { foreground, background, border } = variantColors[variant];
  const isTextOnly = !background && !border;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.touchTarget, isLoading && styles.loading, style]}
      testID={testID}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          isTextOnly && styles.textOnly,
          background && { backgroundColor: palette[background] },
          border && [styles.bordered, { borderColor: palette[border] }],
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[foreground]} />}
        {icon && !isLoading && (
          <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />
        )}
        <AppText
          variant="bodyBold"
          color={foreground}
          align="center"
          style={[styles.label, size === 'small' && styles.smallLabel]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.minTouchTarget, maxWidth: '100%', justifyContent: 'center' },
  loading: { opacity: 0.8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: {
    minHeight: sizes.controlHeight,
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, paddingVertical: space.xs },
  textOnly: { minHeight: sizes.minTouchTarget, paddingHorizontal: space.sm },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});
