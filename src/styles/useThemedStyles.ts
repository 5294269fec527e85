import { useMemo } from 'react';

import { usePalette } from '../contexts/ColorSchemeProvider';
import type { Palette } from './designTokens';

/** `createStyles` must be declared at module level, so that the result is memoised. */
export function useThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
