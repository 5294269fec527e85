import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';

import { useReducedMotion } from '../contexts/ReducedMotionProvider';
import { durationsMs, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

export interface ModalProps {
  isVisible: boolean;
  /** The user tapped outside, pressed Android's back button or chose Cancel. */
  onClose: () => void;
  /** The closing animation has ended. iOS cannot present another modal or picker before this. */
  onHidden?: () => void;
}

interface ModalLayerProps extends ModalProps {
  position: 'center' | 'bottom';
  accessibilityLabel?: string;
  children: ReactNode;
}

/** The only importer of react-native-modal, which depends on the deprecated InteractionManager. */
export function ModalLayer({
  isVisible,
  onClose,
  onHidden,
  position,
  accessibilityLabel,
  children,
}: ModalLayerProps) {
  const styles = useThemedStyles(createStyles);
  const durationMs = useReducedMotion() ? 1 : durationsMs.transition;
  const { width, height } = useWindowDimensions();
  const isSheet = position === 'bottom';

  // A closed Modal still holds listeners, so it is mounted only until its animation ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }

  return (
    <Modal
      isVisible={isVisible}
      aria-label={accessibilityLabel}
      onBackButtonPress={onClose}
      onModalHide={() => {
        setIsMounted(false);
        onHidden?.();
      }}
      customBackdrop={<Pressable aria-hidden onPress={onClose} style={styles.backdrop} />}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={1}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, styles[position], !isVisible && styles.closing]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    modal: { margin: 0 },
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
    content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    center: { justifyContent: 'center' },
    bottom: { justifyContent: 'flex-end' },
    // A second tap during the closing animation must not repeat the action.
    closing: { pointerEvents: 'none' },
  });
