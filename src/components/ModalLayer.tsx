import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';

import { useOpenModals } from '../contexts/OpenModalsProvider';
import { useReducedMotion } from '../contexts/ReducedMotionProvider';
import { durationsMs, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';

export interface ModalProps {
  isVisible: boolean;
  /** The user tapped outside, pressed Android's back button or chose Cancel. */
  onClose: () => void;
  /** The closing animation has ended. iOS cannot present another modal or picker before this. */
  onHidden?: () => void;
  /**
   * For a modal that opens without a tap. iOS never shows one that is requested while another is
   * open, not even after the other has closed.
   */
  waitsForOtherModals?: boolean;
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
  waitsForOtherModals = false,
  position,
  accessibilityLabel,
  children,
}: ModalLayerProps) {
  const styles = useThemedStyles(createStyles);
  const durationMs = useReducedMotion() ? 1 : durationsMs.transition;
  const { width, height } = useWindowDimensions();
  const { openModalCount, registerModal } = useOpenModals();
  const isSheet = position === 'bottom';
  const shouldOpen = isVisible && (!waitsForOtherModals || openModalCount === 0);

  // A closed Modal still holds listeners, so it is mounted only until its animation ends.
  const [isMounted, setIsMounted] = useState(shouldOpen);
  if (shouldOpen && !isMounted) {
    setIsMounted(true);
  }
  useEffect(() => (isMounted ? registerModal?.() : undefined), [isMounted, registerModal]);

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
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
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
