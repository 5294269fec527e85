import { signInCodeSchema } from '@cuelight/domain/operations/signIn';
import { SIGN_IN_CODE_LENGTH } from '@cuelight/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useCodeSignInMutation,
  usePasswordSignInMutation,
  useSendSignInCodeMutation,
} from '../../hooks/useSignIn';
import { space } from '../../styles/designTokens';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { FormTextField } from '../FormTextField';
import { InlineError } from '../InlineError';

const passwordFormSchema = z.object({ password: z.string().min(1) });
const codeFormSchema = z.object({ code: signInCodeSchema });

interface ReauthenticationFormProps {
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  onSuccess: () => void;
}

/** Signs the current user in again: by password, or by e-mailed code for those who have none. */
export function ReauthenticationForm(props: ReauthenticationFormProps) {
  const { t } = useTranslation('account');
  const { email } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendSignInCodeMutation();
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const [method, setMethod] = useState<'password' | 'code'>('password');

  function requestCode() {
    sendCode.mutate(email, {
      onSuccess() {
        setSentCodeCount((count) => count + 1);
        setMethod('code');
      },
    });
  }

  return (
    <View style={styles.form}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t('reauthentication.title')}
        </AppText>
        <AppText color="mutedText" aria-live="polite">
          {t(`reauthentication.${method}Prompt`, { email })}
        </AppText>
      </View>
      {method === 'password' ? (
        <PasswordForm {...props} />
      ) : (
        <CodeForm key={sentCodeCount} {...props} />
      )}
      <InlineError message={sendCode.error && getErrorMessage(sendCode.error)} />
      <View>
        <Button
          variant="text"
          size="small"
          label={t(method === 'code' ? 'reauthentication.resendCode' : 'reauthentication.sendCode')}
          isLoading={sendCode.isPending}
          onPress={requestCode}
        />
        {method === 'code' && (
          <Button
            variant="text"
            size="small"
            label={t('reauthentication.usePassword')}
            onPress={() => setMethod('password')}
          />
        )}
      </View>
    </View>
  );
}

function PasswordForm({ submitButton, onSuccess }: ReauthenticationFormProps) {
  const { t } = useTranslation('signIn');
  const { email } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const signIn = usePasswordSignInMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(passwordFormSchema),
  });
  const submitForm = () =>
    void handleSubmit(({ password }) => signIn.mutate({ email, password }, { onSuccess }))();

  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        invalidMessage={t('passwordMissing')}
        error={signIn.error && getErrorMessage(signIn.error)}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button {...submitButton} isLoading={signIn.isPending} onPress={submitForm} />
    </>
  );
}

function CodeForm({ submitButton, onSuccess }: ReauthenticationFormProps) {
  const { t } = useTranslation('signIn');
  const { email } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const signIn = useCodeSignInMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeFormSchema),
  });
  const submitForm = () =>
    void handleSubmit(({ code }) => signIn.mutate({ email, code }, { onSuccess }))();

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        invalidMessage={t('code.malformed', { length: SIGN_IN_CODE_LENGTH })}
        error={signIn.error && getErrorMessage(signIn.error)}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button {...submitButton} isLoading={signIn.isPending} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  heading: { gap: space.xs },
});
