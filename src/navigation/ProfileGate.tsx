import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullPage } from '../components/FullPage';
import { LaunchPlaceholder } from '../components/LaunchPlaceholder';
import { StatusPlaceholder } from '../components/StatusPlaceholder';
import { AccountProvider } from '../contexts/AccountProvider';
import { useErrorToast } from '../hooks/useErrorToast';
import { useProfileLoader } from '../hooks/useProfileLoader';
import { useSignOutMutation } from '../hooks/useSignIn';
import type { CurrentUser } from '../store/authenticationSlice';

interface ProfileGateProps {
  currentUser: CurrentUser;
  children: ReactNode;
}

/** Renders its children once the user's profile is known, from the device or from the server. */
export function ProfileGate({ currentUser, children }: ProfileGateProps) {
  const { t } = useTranslation('signIn');
  const { profile, error, retry } = useProfileLoader(currentUser.uid);
  const signOut = useSignOutMutation();
  const showErrorToast = useErrorToast();

  if (profile) {
    return (
      <AccountProvider currentUser={currentUser} profile={profile}>
        {children}
      </AccountProvider>
    );
  }
  if (!error) {
    return <LaunchPlaceholder />;
  }
  return (
    <FullPage>
      <StatusPlaceholder
        status="error"
        title={t('profileFailed')}
        error={error}
        onRetry={retry}
        secondaryAction={{
          label: t('signOut'),
          onPress: () => signOut.mutate(undefined, { onError: showErrorToast }),
        }}
      />
    </FullPage>
  );
}
