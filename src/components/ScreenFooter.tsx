import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

/** The actions at the bottom of a screen. Its divider is the edge that content scrolls under. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.footer}>{children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    footer: {
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.line,
    },
  });
