import { emailSchema } from '@cuelight/domain/fields';
import {
  redeemSignInCodeOperation,
  sendSignInCodeOperation,
} from '@cuelight/domain/operations/signIn';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@cuelight/domain/signIn';
import { mdiEmailCheckOutline, mdiEmailOutline } from '@mdi/js';
import { signInWithCustomToken, signInWithEmailAndPassword, type User } from 'firebase/auth';
import { useState } from 'preact/hooks';
import { requestPasswordReset } from '../../../../src/services/authentication';
import { callOperation } from '../../../../src/services/callOperation';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FieldError, Form, TextField } from '../components/Fields';
import { getValidationMessage } from '../errorMessages';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { language } from '../localization';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import { t } from './translations';

interface SignInFormProps {
  services: FirebaseServices;
  submitLabel?: string;
  onSignedIn?: (user: User) => void;
}

type PasswordRequest = 'signIn' | 'sendCode' | 'resetPassword';

/** Signs a presenter in by password, or by an e-mailed code for those who have none. */
export function SignInForm(props: SignInFormProps) {
  const { services, submitLabel = t('submit'), onSignedIn } = props;
  const [emailText, setEmailText] = useState('');
  const [password, setPassword] = useState('');
  const [lastRequest, setLastRequest] = useState<PasswordRequest>();
  const [codeRecipient, setCodeRecipient] = useState<string>();
  const parsedEmail = emailSchema.safeParse(emailText);

  const action = useAsyncAction(async (request: PasswordRequest, email: string) => {
    if (request === 'signIn') {
      const { user } = await signInWithEmailAndPassword(services.auth, email, password);
      onSignedIn?.(user);
    } else if (request === 'sendCode') {
      await callOperation(services.functions, sendSignInCodeOperation, { email, language });
      setCodeRecipient(email);
    } else {
      await requestPasswordReset(services.auth, email, language);
    }
  }, getSignInErrorMessage);

  function sendRequest(request: PasswordRequest) {
    setLastRequest(request);
    action.reset();
    if (parsedEmail.success && (request !== 'signIn' || password !== '')) {
      void action.run(request, parsedEmail.data);
    }
  }
  const isRunning = (request: PasswordRequest) =>
    action.status === 'running' && lastRequest === request;

  if (codeRecipient !== undefined) {
    return <CodeForm {...props} email={codeRecipient} onBack={() => setCodeRecipient(undefined)} />;
  }
  return (
    <Form onSubmit={() => sendRequest('signIn')}>
      <TextField
        type="email"
        autoComplete="email"
        label={t('email')}
        value={emailText}
        error={lastRequest && getValidationMessage(parsedEmail.error)}
        onChange={setEmailText}
      />
      <TextField
        type="password"
        autoComplete="current-password"
        label={t('password')}
        value={password}
        error={lastRequest === 'signIn' && password === '' ? t('passwordMissing') : undefined}
        onChange={setPassword}
      />
      <FieldError message={action.errorMessage} />
      {lastRequest === 'resetPassword' && action.status === 'succeeded' && (
        <Banner tone="success" iconPath={mdiEmailCheckOutline}>
          {t('resetSent')}
        </Banner>
      )}
      <Button type="submit" isBusy={isRunning('signIn')}>
        {submitLabel}
      </Button>
      <Button
        variant="secondary"
        iconPath={mdiEmailOutline}
        isBusy={isRunning('sendCode')}
        onClick={() => sendRequest('sendCode')}
      >
        {t('sendCode')}
      </Button>
      <Button
        variant="plain"
        isBusy={isRunning('resetPassword')}
        onClick={() => sendRequest('resetPassword')}
      >
        {t('forgotPassword')}
      </Button>
    </Form>
  );
}

interface CodeFormProps extends SignInFormProps {
  email: string;
  onBack: () => void;
}

function CodeForm({
  services,
  submitLabel = t('submit'),
  onSignedIn,
  email,
  onBack,
}: CodeFormProps) {
  const [codeText, setCodeText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedCode = parseSignInCode(codeText);

  const signIn = useAsyncAction(async (code: string) => {
    const input = { email, code };
    const result = await callOperation(services.functions, redeemSignInCodeOperation, input);
    const { user } = await signInWithCustomToken(services.auth, result.customToken);
    onSignedIn?.(user);
  }, getSignInErrorMessage);

  function submitCode() {
    setWasSubmitted(true);
    if (parsedCode !== null) void signIn.run(parsedCode);
  }

  return (
    <Form onSubmit={submitCode}>
      <Banner tone="accent" iconPath={mdiEmailCheckOutline}>
        {t('codeSent', { email })}
      </Banner>
      <TextField
        autoComplete="one-time-code"
        label={t('code')}
        value={codeText}
        error={
          wasSubmitted && parsedCode === null
            ? t('codeMalformed', { length: SIGN_IN_CODE_LENGTH })
            : signIn.errorMessage
        }
        onChange={setCodeText}
      />
      <Button type="submit" isBusy={signIn.status === 'running'}>
        {submitLabel}
      </Button>
      <Button variant="plain" onClick={onBack}>
        {t('back')}
      </Button>
      <p class="caption">{t('passwordRemovalNotice')}</p>
    </Form>
  );
}
