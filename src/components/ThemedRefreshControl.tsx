import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../contexts/ColorSchemeProvider';

/** Passes every prop on: Android's `ScrollView` gives its refresh control `style` and `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const palette = usePalette();
  return (
    <RefreshControl
      tintColor={palette.mutedText}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raisedSurface}
      {...props}
    />
  );
}
