import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';
import { space } from '../styles/designTokens';
import { FullPage } from './FullPage';
import { Logo } from './Logo';

export function LaunchPlaceholder() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <FullPage>
      <View style={styles.center}>
        <Logo size={72} />
        <ActivityIndicator aria-label={t('loading')} color={palette.mutedText} />
      </View>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl },
});
