import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space, type Palette } from '../styles/designTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AndroidStatusBar } from './AndroidStatusBar';
import { ScreenFooter } from './ScreenFooter';

const maxWidths = { form: sizes.maxFormWidth, content: sizes.maxContentWidth, full: undefined };

interface ScreenProps {
  /** Stays above the content: a `ScreenHeader`, banners, tabs. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the screen's primary action. */
  footer?: ReactNode;
  /** Leave false when the content is a virtualised list. */
  isScrollable?: boolean;
  /** Adds the standard side padding and a gap between children. */
  isPadded?: boolean;
  /** Limits the width on tablets and in landscape. */
  width?: keyof typeof maxWidths;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  isPadded = false,
  width = 'content',
  contentStyle,
  children,
  testID,
}: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home indicator.
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  const bodyStyle = [isPadded && styles.padded, contentStyle];

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
      testID={testID}
    >
      {isFocused && <AndroidStatusBar />}
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={[styles.column, { maxWidth: maxWidths[width] }]}>
          {header}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrollContent, bodyStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, bodyStyle]}>{children}</View>
          )}
          {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    column: { flex: 1, width: '100%', alignSelf: 'center' },
    scrollContent: { flexGrow: 1, paddingBottom: space.lg },
    padded: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
  });
