import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeProvider } from '../contexts/ColorSchemeProvider';
import { palettes, radius, sizes, space } from '../styles/designTokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Clears the tab bar, a footer button and the remote's Next button. */
const BOTTOM_OFFSET = 96;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Always dark, since it can appear over the remote whatever the app's scheme. */
export function Toast({
  message,
  isError,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeProvider scheme="dark">
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          style={[
            styles.toast,
            !action && styles.untouchable,
            { marginBottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          {isError && <Icon name="alert-circle-outline" size={20} color="danger" />}
          <AppText style={styles.message}>{message}</AppText>
          {action && (
            <Button
              variant="text"
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palettes.dark.line,
    backgroundColor: palettes.dark.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
});
