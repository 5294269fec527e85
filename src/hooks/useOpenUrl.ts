import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../contexts/ToastProvider';

/** Returns a function that opens a web, `mailto:` or `tel:` URL, and says so if no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (url) => {
      Linking.openURL(url).catch(() => showToast({ message: t('cannotOpenLink'), isError: true }));
    },
    [showToast, t],
  );
}
