import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer, type ModalProps } from './ModalLayer';

const MAX_SHEET_WIDTH = 560;

interface BottomSheetProps extends ModalProps {
  title: string;
  /** False when the content is a virtualised list. The sheet then takes its full height. */
  isScrollable?: boolean;
  /** False when the content is rows, which have their own side padding. */
  isPadded?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isScrollable = true,
  isPadded = true,
  footer,
  children,
  ...modalProps
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const safeAreaSpacing = {
    marginTop: insets.top + space.xxl,
    paddingBottom: insets.bottom + space.md,
  };

  return (
    <ModalLayer {...modalProps} position="bottom" accessibilityLabel={title}>
      <View style={[styles.sheet, !isScrollable && styles.fill, safeAreaSpacing]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('close')}
            color="mutedText"
            onPress={modalProps.onClose}
          />
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={isPadded && styles.padded}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_SHEET_WIDTH,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      borderWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: 0,
      borderColor: palette.line,
      backgroundColor: palette.raisedSurface,
    },
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: space.sm,
      paddingStart: space.lg,
      paddingEnd: 6,
    },
    padded: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  });
