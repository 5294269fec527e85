import { useLocalization } from '../contexts/LocalizationProvider';
import type { Formatters } from '../localization/formatters';

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}
