import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { usePalette } from '../contexts/ColorSchemeProvider';
import type { PaletteColor } from '../styles/designTokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const palette = usePalette();
  return <MaterialDesignIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
