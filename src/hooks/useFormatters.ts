import { useLocaleSettings } from '../contexts/LocalizationProvider';
import type { Formatters } from '../localization/formatters';

export function useFormatters(): Formatters {
  return useLocaleSettings().formatters;
}
