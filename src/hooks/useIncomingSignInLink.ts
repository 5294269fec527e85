import type { SignInLink } from '@cuelight/domain/signIn';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { parseAppLink } from '../utils/parseAppLink';

/** Holds the link that launched or resumed the app until `clearLink` is called. */
export function useIncomingSignInLink() {
  const [link, setLink] = useState<SignInLink | null>(null);

  useEffect(() => {
    const receiveUrl = (url: string | null | undefined) => setLink(parseAppLink(url ?? ''));
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  const clearLink = useCallback(() => setLink(null), []);
  return { link, clearLink };
}
