import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LaunchPlaceholder } from '../components/LaunchPlaceholder';
import { useToast } from '../contexts/ToastProvider';
import { useAuthState } from '../hooks/useAuthState';
import { useIncomingSignInLink } from '../hooks/useIncomingSignInLink';
import { ProfileGate } from './ProfileGate';
import { SignedInRoot } from './SignedInRoot';
import { SignInNavigator } from './SignInNavigator';
import { useNavigationTheme } from './useNavigationTheme';

/** Chooses between the sign-in screens and the signed-in app. */
export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const { t } = useTranslation('signIn');
  const theme = useNavigationTheme();
  const showToast = useToast();
  const { currentUser, isLoading } = useAuthState();
  const { link, clearLink } = useIncomingSignInLink();

  useEffect(() => {
    if (link && currentUser) {
      showToast({ message: t('alreadySignedIn', { email: currentUser.email }) });
      clearLink();
    }
  }, [link, currentUser, clearLink, showToast, t]);

  if (isLoading) {
    return <LaunchPlaceholder />;
  }
  if (!currentUser) {
    return <SignInNavigator link={link} onLinkOpened={clearLink} />;
  }
  return (
    <ProfileGate key={currentUser.uid} currentUser={currentUser}>
      <NavigationContainer theme={theme} initialState={initialState}>
        <SignedInRoot />
      </NavigationContainer>
    </ProfileGate>
  );
}
