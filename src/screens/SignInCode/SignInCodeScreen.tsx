import { signInCodeSchema } from '@cuelight/domain/operations/signIn';
import {
  formatSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@cuelight/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { useToast } from '../../contexts/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCodeSignInMutation, useSendSignInCodeMutation } from '../../hooks/useSignIn';
import type { SignInScreenProps } from '../../navigation/routes';

const formSchema = z.object({ code: signInCodeSchema });

export function SignInCodeScreen({ navigation, route }: SignInScreenProps<'SignInCode'>) {
  const { email, code: linkedCode } = route.params;
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const signIn = useCodeSignInMutation();
  const sendCode = useSendSignInCodeMutation();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(formSchema),
  });

  // A link that this device did not request needs a tap: it could be to someone else's account.
  const [wasRequestedHere, setWasRequestedHere] = useState(linkedCode === undefined);
  const { mutate: signInWithCode } = signIn;

  useEffect(() => {
    if (linkedCode === undefined) {
      return;
    }
    navigation.setParams({ code: undefined });
    reset({ code: formatSignInCode(linkedCode) });
    if (wasRequestedHere) {
      signInWithCode({ email, code: linkedCode });
    }
  }, [email, linkedCode, wasRequestedHere, navigation, reset, signInWithCode]);

  const submitCode = handleSubmit(({ code }) => {
    sendCode.reset();
    signInWithCode({ email, code });
  });

  function sendNewCode() {
    signIn.reset();
    sendCode.mutate(email, {
      onSuccess() {
        setWasRequestedHere(true);
        reset({ code: '' });
        showToast({ message: t('code.resent') });
      },
    });
  }

  const error = signIn.error ?? sendCode.error;

  return (
    <SignInLayout
      title={t(wasRequestedHere ? 'checkEmail' : 'code.confirmTitle')}
      subtitle={t(wasRequestedHere ? 'code.subtitle' : 'code.confirmSubtitle', { email })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        invalidMessage={t('code.malformed', { length: SIGN_IN_CODE_LENGTH })}
        error={error && getErrorMessage(error)}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
        style={styles.codeInput}
      />
      <Button
        label={t('signIn.submit')}
        isLoading={signIn.isPending}
        onPress={() => void submitCode()}
      />
      <Button
        variant="text"
        size="small"
        label={t('code.resend')}
        isLoading={sendCode.isPending}
        onPress={sendNewCode}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 24, fontWeight: '800', letterSpacing: 3, textAlign: 'center' },
});
