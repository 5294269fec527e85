import { emailSchema } from '@cuelight/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { EMAIL_INPUT_PROPS } from '../../components/signIn/emailInputProps';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePasswordResetMutation } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';

const formSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ navigation, route }: SignInScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const requestReset = usePasswordResetMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params.email },
    resolver: zodResolver(formSchema),
  });
  const submitForm = () => void handleSubmit(({ email }) => requestReset.mutate(email))();

  if (requestReset.isSuccess) {
    return (
      <Screen header={<ScreenHeader />} width="form">
        <StatusPlaceholder
          status="empty"
          icon="email-check-outline"
          title={t('checkEmail')}
          message={t('reset.sent', { email: requestReset.variables })}
          primaryAction={{ label: t('reset.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <SignInLayout title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <InlineError message={requestReset.error && getErrorMessage(requestReset.error)} />
      <Button label={t('reset.submit')} isLoading={requestReset.isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
