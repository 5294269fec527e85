import { useState } from 'preact/hooks';
import type { FirebaseServices } from '../../../../src/services/firebaseServices';
import { signInParticipant } from '../../audience/participant/signInParticipant';
import { Button } from '../../shared/components/Button';
import { Form, TextField } from '../../shared/components/Fields';
import { NarrowPage } from '../../shared/components/NarrowPage';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { t } from '../translations';

/**
 * For a venue whose audience has used up the anonymous sign-ups of its IP address: a live session's
 * join code gets the projector the audience's fallback token. It does not join the session.
 */
export function JoinCodeSignIn({ firebase }: { firebase: FirebaseServices }) {
  const [codeText, setCodeText] = useState('');
  const signIn = useAsyncAction(() => signInParticipant(firebase, codeText));

  return (
    <NarrowPage>
      <Form onSubmit={() => void signIn.run()}>
        <h1>{t('pairing.title')}</h1>
        <p class="muted">{t('pairing.busyNetwork')}</p>
        <TextField
          label={t('join.codeLabel')}
          value={codeText}
          autoComplete="off"
          error={signIn.errorMessage}
          onChange={setCodeText}
        />
        <Button type="submit" isBusy={signIn.status === 'running'}>
          {t('pairing.continue')}
        </Button>
      </Form>
    </NarrowPage>
  );
}
