import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

interface CardProps extends ViewProps {
  variant?: 'outline' | 'filled' | 'tinted';
}

export function Card({ variant = 'outline', style, ...viewProps }: CardProps) {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { padding: space.lg, borderRadius: radius.lg },
    outline: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.page },
    filled: { backgroundColor: palette.surface },
    tinted: { backgroundColor: palette.accentTint },
  });
