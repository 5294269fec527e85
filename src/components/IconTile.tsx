import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { radius } from '../styles/designTokens';
import { toneColors, type Tone } from '../styles/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  iconSize?: number;
  /** Overrides the default 44 pt square, for example to match a thumbnail. */
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, tone = 'accent', iconSize, style }: IconTileProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: palette[background] }, style]}>
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
