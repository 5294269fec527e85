import { emailSchema } from '@cuelight/domain/fields';
import { newPasswordSchema } from '@cuelight/domain/operations/signIn';
import { MIN_PASSWORD_LENGTH } from '@cuelight/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineError } from '../../components/InlineError';
import { LegalLinks } from '../../components/LegalLinks';
import { EMAIL_INPUT_PROPS } from '../../components/signIn/emailInputProps';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignUpMutation } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';
import { getFailureCode, type FailureCode } from '../../services/errorCodes';

const formSchema = z.object({ email: emailSchema, password: newPasswordSchema });

const FIELDS_BY_FAILURE_CODE: Partial<Record<FailureCode, 'email' | 'password'>> = {
  emailInUse: 'email',
  emailRefused: 'email',
  weakPassword: 'password',
};

export function SignUpScreen({ route }: SignInScreenProps<'SignUp'>) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signUp = useSignUpMutation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: route.params.email, password: '' },
    resolver: zodResolver(formSchema),
  });
  const submitForm = () => void handleSubmit((credentials) => signUp.mutate(credentials))();

  const errorMessage = signUp.error && getErrorMessage(signUp.error);
  const refusedField = FIELDS_BY_FAILURE_CODE[getFailureCode(signUp.error)];

  return (
    <SignInLayout
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      footnote={
        <LegalLinks notice={t('signUp.agreement')} getLabel={(page) => t(`signUp.${page}`)} />
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        error={refusedField === 'email' ? errorMessage : null}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        invalidMessage={t('passwordTooShort', { minLength: MIN_PASSWORD_LENGTH })}
        error={refusedField === 'password' ? errorMessage : null}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <InlineError message={refusedField ? null : errorMessage} />
      <Button label={t('signUp.submit')} isLoading={signUp.isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
