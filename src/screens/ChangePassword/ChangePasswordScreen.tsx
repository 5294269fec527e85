import { newPasswordSchema } from '@cuelight/domain/operations/signIn';
import { MIN_PASSWORD_LENGTH } from '@cuelight/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ReauthenticationForm } from '../../components/account/ReauthenticationForm';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../contexts/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useChangePasswordMutation } from '../../hooks/useSignIn';
import type { AppScreenProps } from '../../navigation/routes';
import { getFailureCode } from '../../services/errorCodes';

const formSchema = z.object({ password: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: AppScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'signIn']);
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const changePassword = useChangePasswordMutation();
  const [isReauthenticated, setIsReauthenticated] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(formSchema),
  });

  function savePassword(password: string) {
    changePassword.mutate(password, {
      onSuccess() {
        showToast({ message: t('signIn:newPassword.saved') });
        navigation.goBack();
      },
      onError(error) {
        if (getFailureCode(error) === 'recentSignInRequired') {
          changePassword.reset();
          setIsReauthenticated(false);
        }
      },
    });
  }
  const submitForm = () => void handleSubmit(({ password }) => savePassword(password))();

  return (
    <Screen
      header={<ScreenHeader title={t('password.title')} />}
      isScrollable
      isPadded
      width="form"
    >
      {isReauthenticated ? (
        <>
          <FormTextField
            control={control}
            name="password"
            label={t('signIn:newPassword.label')}
            hint={t('signIn:passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
            invalidMessage={t('signIn:passwordTooShort', { minLength: MIN_PASSWORD_LENGTH })}
            error={changePassword.error && getErrorMessage(changePassword.error)}
            isPassword
            autoFocus
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <Button
            label={t('password.save')}
            isLoading={changePassword.isPending}
            onPress={submitForm}
          />
        </>
      ) : (
        <ReauthenticationForm
          submitButton={{ label: t('password.continue') }}
          onSuccess={() => setIsReauthenticated(true)}
        />
      )}
    </Screen>
  );
}
