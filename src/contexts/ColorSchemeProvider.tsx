import { createContext, useContext, type ReactNode } from 'react';

import { palettes, type ColorScheme, type Palette } from '../styles/designTokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ColorSchemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Nest one to override the user's preference, as the always-dark remote does. */
export function ColorSchemeProvider({ scheme, children }: ColorSchemeProviderProps) {
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useActiveColorScheme()];
}
