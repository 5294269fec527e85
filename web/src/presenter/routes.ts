import { idSchema } from '@cuelight/domain/fields';
import { useEffect, useState } from 'preact/hooks';

export type Route =
  { name: 'library' } | { name: 'sessions' } | { name: 'session'; sessionId: string };

export const LIBRARY_HREF = '#/';
export const SESSIONS_HREF = '#/sessions';
export const getSessionHref = (sessionId: string) => `${SESSIONS_HREF}/${sessionId}`;

function parseRoute(hash: string): Route {
  const [, section, id] = hash.split('/');
  if (section !== 'sessions') return { name: 'library' };
  const sessionId = idSchema.safeParse(id).data;
  return sessionId ? { name: 'session', sessionId } : { name: 'sessions' };
}

/** The route is the URL's fragment, so links, Back and a reload need no server rewrite. */
export function useRoute(): Route {
  const [hash, setHash] = useState(location.hash);
  useEffect(() => {
    const updateHash = () => setHash(location.hash);
    addEventListener('hashchange', updateHash);
    // The fragment can change between the first render and this effect.
    updateHash();
    return () => removeEventListener('hashchange', updateHash);
  }, []);
  return parseRoute(hash);
}
