import type { ConversionError } from '@cuelight/domain/decks';

import type { IconName } from '../Icon';

export const CONVERSION_ERROR_ICONS: Record<ConversionError, IconName> = {
  corrupt: 'file-alert-outline',
  passwordProtected: 'lock-outline',
  tooManyPages: 'file-multiple-outline',
  resourceLimitExceeded: 'weight',
  conversionFailed: 'alert-circle-outline',
  converterUnavailable: 'cloud-alert-outline',
};
