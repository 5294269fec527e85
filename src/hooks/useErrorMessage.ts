import type { ValidationCode } from '@cuelight/domain/fields';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import englishErrors from '../localization/en/errors.json';
import { getFailureCode } from '../services/errorCodes';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(`failure.${getFailureCode(error)}`), [t]);
}

function isValidationCode(message: string): message is ValidationCode {
  return message in englishErrors.validation;
}

/** Returns a function that translates the `message` of a form field's validation issue. */
export function useValidationMessage(): (issueMessage: string | undefined) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (issueMessage = '') =>
      isValidationCode(issueMessage) ? t(`validation.${issueMessage}`) : t('validation.invalid'),
    [t],
  );
}
