import { deleteAccountOperation } from '@cuelight/domain/operations/accounts';
import { mdiCheck, mdiCreditCardOutline, mdiLinkVariantOff, mdiTrashCanOutline } from '@mdi/js';
import { signOut, type User } from 'firebase/auth';
import { useState } from 'preact/hooks';
import { callOperation } from '../../../src/services/callOperation';
import { getFailureCode } from '../../../src/services/errorCodes';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import de from '../localization/de/deleteAccount.json';
import en from '../localization/en/deleteAccount.json';
import es from '../localization/es/deleteAccount.json';
import { Banner } from '../shared/components/Banner';
import { Button } from '../shared/components/Button';
import { FieldError } from '../shared/components/Fields';
import { Icon } from '../shared/components/Icon';
import { NarrowPage } from '../shared/components/NarrowPage';
import { StatusMessage } from '../shared/components/StatusMessage';
import { useAsyncAction } from '../shared/hooks/useAsyncAction';
import { useDocumentTitle } from '../shared/hooks/useDocumentTitle';
import { createTranslator } from '../shared/localization';
import { SignInForm } from '../shared/signIn/SignInForm';
import './DeleteAccountPage.css';

declare module '../shared/localization' {
  interface WebResources {
    deleteAccount: typeof en;
  }
}

const t = createTranslator('deleteAccount', { en, es, de });

export function DeleteAccountPage({ services }: { services: FirebaseServices }) {
  useDocumentTitle(t('title'));
  const [user, setUser] = useState<User | null>(null);

  const deletion = useAsyncAction(async () => {
    try {
      await callOperation(services.functions, deleteAccountOperation, {});
    } catch (error) {
      if (getFailureCode(error) === 'recentSignInRequired') setUser(null);
      throw error;
    }
    await signOut(services.auth);
  });

  function changeUser(nextUser: User | null) {
    deletion.reset();
    setUser(nextUser);
  }

  if (deletion.status === 'succeeded') {
    return (
      <NarrowPage>
        <div role="status">
          <StatusMessage
            heading="h1"
            tone="success"
            iconPath={mdiCheck}
            title={t('doneTitle')}
            description={t('doneDescription')}
          />
        </div>
        <BillingWarning />
      </NarrowPage>
    );
  }
  return (
    <NarrowPage>
      <div class="stack">
        <h1>{t('title')}</h1>
        <ul class="deletion-consequences plain-list stack">
          <li>
            <Icon path={mdiTrashCanOutline} />
            {t('contentLost')}
          </li>
          <li>
            <Icon path={mdiLinkVariantOff} />
            {t('linksClosed')}
          </li>
        </ul>
        <BillingWarning />
      </div>
      <section class="stack">
        <h2>{t(user ? 'confirmTitle' : 'signInTitle')}</h2>
        {user && <p role="status">{t('confirmMessage', { email: user.email })}</p>}
        <FieldError message={deletion.errorMessage} />
        {user ? (
          <>
            <Button
              variant="danger"
              isBusy={deletion.status === 'running'}
              onClick={() => void deletion.run()}
            >
              {t('confirm')}
            </Button>
            <Button
              variant="secondary"
              disabled={deletion.status === 'running'}
              onClick={() => void signOut(services.auth).then(() => changeUser(null))}
            >
              {t('keep')}
            </Button>
          </>
        ) : (
          <SignInForm services={services} submitLabel={t('continue')} onSignedIn={changeUser} />
        )}
      </section>
    </NarrowPage>
  );
}

function BillingWarning() {
  return (
    <Banner tone="warning" iconPath={mdiCreditCardOutline}>
      {t('billingWarning')}
    </Banner>
  );
}
