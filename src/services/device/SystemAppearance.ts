import type { ColorScheme } from '../../styles/designTokens';

/** The colours of what the system draws for the app, such as pickers and text selection menus. */
export interface SystemAppearance {
  /** `null` follows the device's setting. */
  overrideColorScheme(scheme: ColorScheme | null): void;
}
