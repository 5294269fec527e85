import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../styles/designTokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_HEADER_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  /** `large` is a tab's title and has no button; `back` and `close` leave the screen. */
  variant?: 'large' | 'back' | 'close';
  /** Buttons at the end of the row. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, variant = 'back', actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLarge = variant === 'large';

  return (
    <View style={[styles.header, isLarge && styles.largeHeader]}>
      {!isLarge && (
        <IconButton
          icon={variant === 'back' ? 'arrow-left' : 'close'}
          label={t(variant)}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {!!title && (
          <AppText
            role="heading"
            variant={isLarge ? 'display' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  largeHeader: { minHeight: 64, gap: space.sm, paddingHorizontal: space.lg },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
