import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useActiveColorScheme, usePalette } from '../contexts/ColorSchemeProvider';

/** The page for states that are shown outside any navigator, where `Screen` cannot be used. */
export function FullPage({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const scheme = useActiveColorScheme();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
