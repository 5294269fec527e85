import { emailSchema } from '@cuelight/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineError } from '../../components/InlineError';
import { EMAIL_INPUT_PROPS } from '../../components/signIn/emailInputProps';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePasswordSignInMutation, useSendSignInCodeMutation } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';
import { getFailureCode } from '../../services/errorCodes';
import { space } from '../../styles/designTokens';

const formSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const signIn = usePasswordSignInMutation();
  const sendCode = useSendSignInCodeMutation();
  const { control, handleSubmit, getValues, setFocus, trigger, clearErrors } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(formSchema),
  });

  const submitPassword = handleSubmit((credentials) => {
    sendCode.reset();
    signIn.mutate(credentials);
  });

  async function requestLink() {
    signIn.reset();
    clearErrors('password');
    if (await trigger('email', { shouldFocus: true })) {
      const email = emailSchema.parse(getValues('email'));
      sendCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
    }
  }

  const error = signIn.error ?? sendCode.error;
  const errorMessage = error && getErrorMessage(error);
  const isPasswordRefused = getFailureCode(error) === 'wrongCredentials';

  return (
    <SignInLayout
      isFirstScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      footnote={
        <View style={styles.signUpRow}>
          <AppText color="mutedText">{t('signIn.newHere')}</AppText>
          <Button
            variant="text"
            label={t('signIn.createAccount')}
            onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
          />
        </View>
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        returnKeyType="next"
        submitBehavior="submit"
        onChange={() => clearErrors('email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        invalidMessage={t('passwordMissing')}
        error={isPasswordRefused ? errorMessage : null}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitPassword()}
      />
      <InlineError message={isPasswordRefused ? null : errorMessage} />
      <View style={styles.actions}>
        <Button
          label={t('signIn.submit')}
          isLoading={signIn.isPending}
          onPress={() => void submitPassword()}
        />
        <Button
          variant="outline"
          icon="email-outline"
          label={t('signIn.sendLink')}
          isLoading={sendCode.isPending}
          onPress={() => void requestLink()}
        />
        <Button
          variant="text"
          size="small"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md, paddingTop: space.xs },
  signUpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
