import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '../styles/designTokens';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** False inside a container that has its own side padding. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailing, isInset = true, style }: SectionHeaderProps) {
  return (
    <View style={[styles.row, isInset && styles.inset, style]}>
      <AppText role="heading" variant="label" color="mutedText" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inset: { paddingHorizontal: space.lg, paddingTop: space.xxl, paddingBottom: space.sm },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
});
