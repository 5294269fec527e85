import { onAuthStateChanged, signInAnonymously, type Auth } from 'firebase/auth';
import { useEffect, useState } from 'preact/hooks';
import { getFailureCode, type FailureCode } from '../../../../src/services/errorCodes';

const RETRY_DELAY_MS = 5_000;

/** Keeps the page signed in anonymously. The browser stores the identity, and so the pairing. */
export function useProjectorIdentity(auth: Auth) {
  const [uid, setUid] = useState<string | null>(null);
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);

  useEffect(() => {
    let timerId: number | undefined;

    function signIn() {
      signInAnonymously(auth).catch((error: unknown) => {
        const code = getFailureCode(error);
        setFailureCode(code);
        if (code !== 'rateLimited') timerId = window.setTimeout(signIn, RETRY_DELAY_MS);
      });
    }

    const unsubscribe = onAuthStateChanged(auth, (user) => {
      setUid(user?.uid ?? null);
      if (!user) signIn();
    });
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [auth]);

  return { uid, failureCode };
}
