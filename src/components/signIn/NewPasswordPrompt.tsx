import { newPasswordSchema } from '@cuelight/domain/operations/signIn';
import { MIN_PASSWORD_LENGTH } from '@cuelight/domain/signIn';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastProvider';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useChangePasswordMutation } from '../../hooks/useSignIn';
import { setEmailWithRemovedPassword } from '../../store/authenticationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { TextPromptDialog } from '../TextPromptDialog';

/**
 * Tells the user that a sign-in code removed their unverified password, and offers a new one. It
 * waits until its route is focused, because a screen that reauthenticates has its own next step.
 */
export function NewPasswordPrompt() {
  const { t } = useTranslation('signIn');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { email } = useCurrentUser();
  const isFocused = useIsFocused();
  const wasPasswordRemoved = useAppSelector(
    (state) => state.authentication.emailWithRemovedPassword === email,
  );
  const changePassword = useChangePasswordMutation();

  function closePrompt() {
    dispatch(setEmailWithRemovedPassword(null));
  }

  function savePassword(password: string) {
    changePassword.mutate(password, {
      onSuccess: () => showToast({ message: t('newPassword.saved') }),
    });
  }

  return (
    <TextPromptDialog
      isVisible={wasPasswordRemoved && isFocused}
      title={t('newPassword.title')}
      message={t('newPassword.message')}
      label={t('newPassword.label')}
      schema={newPasswordSchema}
      invalidMessage={t('passwordTooShort', { minLength: MIN_PASSWORD_LENGTH })}
      inputProps={{ isPassword: true, autoComplete: 'new-password' }}
      isPending={changePassword.isPending}
      error={changePassword.error}
      onSubmit={savePassword}
      onClose={closePrompt}
    />
  );
}
