import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import type { ColorScheme } from '../styles/designTokens';

/**
 * React Native's `StatusBar` does nothing from iOS 27, so each screen's view controller sets the
 * style. Android uses `AndroidStatusBar`, because there a covered screen applies this option too.
 */
export function getStatusBarOptions(scheme: ColorScheme): NativeStackNavigationOptions {
  return Platform.OS === 'ios' ? { statusBarStyle: scheme === 'dark' ? 'light' : 'dark' } : {};
}
