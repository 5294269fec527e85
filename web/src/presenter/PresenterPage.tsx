import { getUserPath } from '@cuelight/domain/firestorePaths';
import { ensureUserProfileOperation } from '@cuelight/domain/operations/signIn';
import { userSchema } from '@cuelight/domain/users';
import { signOut } from 'firebase/auth';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { callOperation } from '../../../src/services/callOperation';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import { createUnreachableError } from '../../../src/services/subscriptions';
import { Button } from '../shared/components/Button';
import { NarrowPage } from '../shared/components/NarrowPage';
import { LoadingSkeleton } from '../shared/components/StatusMessage';
import { useDocumentTitle } from '../shared/hooks/useDocumentTitle';
import { useDocumentSnapshot } from '../shared/hooks/useSnapshots';
import { useEnvironment } from '../shared/renderPage';
import { SignInForm } from '../shared/signIn/SignInForm';
import { useAuthUser } from '../shared/signIn/useAuthUser';
import { LoadingOrError } from './components/LoadingOrError';
import { ToastRegion } from './components/toasts';
import { DeckUploads } from './library/DeckUploads';
import { LibraryView } from './library/LibraryView';
import { SessionView } from './live/SessionView';
import { PresenterContext } from './PresenterContext';
import { useRoute } from './routes';
import { SessionListView } from './sessions/SessionListView';
import { t } from './translations';

export function PresenterPage({ firebase }: { firebase: FirebaseServices }) {
  const user = useAuthUser(firebase.auth);
  if (user) return <SignedInPresenter key={user.uid} firebase={firebase} uid={user.uid} />;
  return (
    <NarrowPage>{user === null ? <SignIn firebase={firebase} /> : <LoadingSkeleton />}</NarrowPage>
  );
}

function SignIn({ firebase }: { firebase: FirebaseServices }) {
  useDocumentTitle(t('signIn.title'));
  return (
    <>
      <div class="page-heading">
        <h1>{t('signIn.title')}</h1>
        <p class="muted">{t('signIn.description')}</p>
      </div>
      <SignInForm services={firebase} />
      <p class="caption">
        {t('signIn.projectorHint')} <a href="/projector">{t('signIn.projectorLink')}</a>
      </p>
    </>
  );
}

/** Follows `users/{uid}`, and has the server create it for an account made by an e-mail code. */
function useProfile({ firestore, functions }: FirebaseServices, uid: string) {
  const snapshot = useDocumentSnapshot(firestore, getUserPath(uid), userSchema);
  const [creationError, setCreationError] = useState<unknown>(null);
  const isMissing = snapshot.data === null;

  useEffect(() => {
    if (isMissing) callOperation(functions, ensureUserProfileOperation, {}).catch(setCreationError);
  }, [functions, isMissing]);

  const connectionError = snapshot.isFromCache ? createUnreachableError() : null;
  return { profile: snapshot.data, error: snapshot.error ?? creationError ?? connectionError };
}

function SignedInPresenter({ firebase, uid }: { firebase: FirebaseServices; uid: string }) {
  const { mediaUrl } = useEnvironment();
  const { profile, error } = useProfile(firebase, uid);
  const uploads = useMemo(() => new DeckUploads(firebase, mediaUrl), [firebase, mediaUrl]);
  useEffect(() => uploads.start(), [uploads]);
  const presenter = useMemo(
    () => profile && { ...firebase, profile, uploads },
    [firebase, profile, uploads],
  );
  const route = useRoute();

  if (!presenter) {
    return (
      <NarrowPage>
        <LoadingOrError error={error} />
        <Button variant="plain" onClick={() => void signOut(firebase.auth)}>
          {t('navigation.signOut')}
        </Button>
      </NarrowPage>
    );
  }
  return (
    <PresenterContext.Provider value={presenter}>
      {route.name === 'library' && <LibraryView />}
      {route.name === 'sessions' && <SessionListView />}
      {route.name === 'session' && (
        <SessionView key={route.sessionId} sessionId={route.sessionId} />
      )}
      <ToastRegion />
    </PresenterContext.Provider>
  );
}
