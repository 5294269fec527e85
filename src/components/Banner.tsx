import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { radius, sizes, space } from '../styles/designTokens';
import { toneColors, type Tone } from '../styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** Bold, on the same line as `message`. */
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** For use inside padded content; otherwise it runs from edge to edge. */
  isRounded?: boolean;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  isRounded = false,
}: BannerProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];

  return (
    <View
      aria-live="polite"
      // Flattening would move the text out of the live region.
      collapsable={false}
      style={[styles.banner, isRounded && styles.rounded, { backgroundColor: palette[background] }]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="caption"
        color={foreground}
        style={[styles.text, isRounded && styles.roundedText]}
      >
        {!!title && (
          <AppText variant="captionBold" color={foreground}>
            {title}
          </AppText>
        )}
        {!!title && !!message && '  '}
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionBold" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.md, paddingHorizontal: space.md },
  text: { flex: 1, paddingVertical: 7 },
  roundedText: { paddingVertical: space.md },
  action: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
