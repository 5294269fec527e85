import { Platform, StatusBar } from 'react-native';

import { useActiveColorScheme } from '../contexts/ColorSchemeProvider';

/** iOS takes its style from `getStatusBarOptions` and, outside a navigator, from the window. */
export function AndroidStatusBar() {
  const scheme = useActiveColorScheme();
  if (Platform.OS !== 'android') {
    return null;
  }
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
