import {
  redeemSignInCodeOperation,
  sendSignInCodeOperation,
} from '@cuelight/domain/operations/signIn';
import type { SignInLink } from '@cuelight/domain/signIn';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useLocaleSettings } from '../contexts/LocalizationProvider';
import { useToast } from '../contexts/ToastProvider';
import {
  changePassword,
  requestPasswordReset,
  sendVerificationMail,
  signUp,
  type Credentials,
} from '../services/authentication';
import { callOperation } from '../services/callOperation';
import { setEmailWithRemovedPassword } from '../store/authenticationSlice';
import { useAppDispatch } from '../store/hooks';

export function usePasswordSignInMutation() {
  const { auth } = useDependencies().firebase;
  return useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      signInWithEmailAndPassword(auth, email, password),
  });
}

export function useSignUpMutation() {
  const { t } = useTranslation('signIn');
  const { auth } = useDependencies().firebase;
  const { language } = useLocaleSettings();
  const showToast = useToast();
  return useMutation({
    mutationFn: (credentials: Credentials) => signUp(auth, credentials),
    // The account is usable without this mail, so its failure does not fail the sign-up.
    onSuccess: () =>
      sendVerificationMail(auth, language).then(
        () => showToast({ message: t('signUp.verificationSent') }),
        () => showToast({ message: t('signUp.verificationFailed'), isError: true }),
      ),
  });
}

export function usePasswordResetMutation() {
  const { auth } = useDependencies().firebase;
  const { language } = useLocaleSettings();
  return useMutation({
    mutationFn: (email: string) => requestPasswordReset(auth, email, language),
  });
}

export function useChangePasswordMutation() {
  const { auth } = useDependencies().firebase;
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (password: string) => changePassword(auth, password),
    onSuccess: () => dispatch(setEmailWithRemovedPassword(null)),
  });
}

export function useSendSignInCodeMutation() {
  const { functions } = useDependencies().firebase;
  const { language } = useLocaleSettings();
  return useMutation({
    mutationFn: (email: string) =>
      callOperation(functions, sendSignInCodeOperation, { email, language }),
  });
}

export function useCodeSignInMutation() {
  const { auth, functions } = useDependencies().firebase;
  const dispatch = useAppDispatch();
  return useMutation({
    async mutationFn(link: SignInLink) {
      const result = await callOperation(functions, redeemSignInCodeOperation, link);
      if (result.wasPasswordRemoved) {
        dispatch(setEmailWithRemovedPassword(link.email));
      }
      await signInWithCustomToken(auth, result.customToken);
    },
  });
}

export function useSignOutMutation() {
  const { auth } = useDependencies().firebase;
  return useMutation({ mutationFn: () => signOut(auth) });
}
