import { Appearance } from 'react-native';

import type { SystemAppearance } from '../services/device/SystemAppearance';
import type { ColorScheme } from '../styles/designTokens';

export class NativeSystemAppearance implements SystemAppearance {
  overrideColorScheme(scheme: ColorScheme | null): void {
    Appearance.setColorScheme(scheme ?? 'unspecified');
  }
}
