import { mdiWifiOff } from '@mdi/js';
import { signOut } from 'firebase/auth';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { Banner } from '../../shared/components/Banner';
import { Button } from '../../shared/components/Button';
import { Logo } from '../../shared/components/Logo';
import { useDocumentTitle } from '../../shared/hooks/useDocumentTitle';
import { useIsOnline } from '../../shared/hooks/useIsOnline';
import { tCommon } from '../../shared/localization';
import { usePresenter } from '../PresenterContext';
import { LIBRARY_HREF, SESSIONS_HREF } from '../routes';
import { t } from '../translations';
import { ConfirmationDialog } from './ConfirmationDialog';
import './layout.css';

function SignOutButton() {
  const { auth, uploads } = usePresenter();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        onClick={() => (uploads.hasUploads() ? setIsConfirming(true) : void signOut(auth))}
      >
        {t('navigation.signOut')}
      </Button>
      {isConfirming && (
        <ConfirmationDialog
          title={t('navigation.signOutTitle')}
          message={t('navigation.signOutMessage')}
          confirmLabel={t('navigation.signOut')}
          action={() => signOut(auth)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface PageLayoutProps {
  section: 'library' | 'sessions';
  title: string;
  children: ComponentChildren;
}

/** The frame of every view except a live session. */
export function PageLayout({ section, title, children }: PageLayoutProps) {
  const { profile } = usePresenter();
  const isOnline = useIsOnline();
  useDocumentTitle(title);

  return (
    <>
      <header class="page-header">
        <span class="wordmark">
          <Logo size={32} />
          Cuelight
        </span>
        <nav>
          <a href={LIBRARY_HREF} aria-current={section === 'library' && 'page'}>
            {t('library.title')}
          </a>
          <a href={SESSIONS_HREF} aria-current={section === 'sessions' && 'page'}>
            {t('sessions.title')}
          </a>
        </nav>
        <span class="page-header__email caption">{profile.email}</span>
        <SignOutButton />
      </header>
      {!isOnline && (
        <Banner tone="warning" iconPath={mdiWifiOff} isFullWidth>
          {tCommon('connectionLost')}
        </Banner>
      )}
      <main class="page">{children}</main>
    </>
  );
}
