import { StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { radius, space } from '../styles/designTokens';
import { toneColors, type Tone } from '../styles/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
