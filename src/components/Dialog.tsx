import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { ModalLayer, type ModalProps } from './ModalLayer';

interface DialogProps extends ModalProps {
  title: string;
  message?: string;
  children: ReactNode;
}

export function Dialog({ title, message, children, ...modalProps }: DialogProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <ModalLayer {...modalProps} position="center" accessibilityLabel={title}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {!!message && <AppText color="mutedText">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dialog: {
      width: '88%',
      maxWidth: 380,
      maxHeight: '85%',
      borderRadius: radius.lg,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.line,
      backgroundColor: palette.raisedSurface,
    },
    content: { gap: space.md, padding: space.xl },
    text: { gap: space.sm, paddingBottom: space.sm },
  });
