import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { AndroidStatusBar } from './AndroidStatusBar';

/** The page for states that are shown outside any navigator, where `Screen` cannot be used. */
export function FullPage({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <AndroidStatusBar />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
