import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useActiveColorScheme } from '../contexts/ColorSchemeProvider';
import { palettes } from '../styles/designTokens';

export function useNavigationTheme(): Theme {
  const scheme = useActiveColorScheme();
  return useMemo(() => {
    const palette = palettes[scheme];
    return {
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.accent,
        background: palette.page,
        card: palette.page,
        text: palette.text,
        border: palette.line,
        notification: palette.danger,
      },
    };
  }, [scheme]);
}
