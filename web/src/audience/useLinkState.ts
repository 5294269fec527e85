import { OperationError } from '@cuelight/domain/errors';
import {
  LINK_STATE_PATH_PREFIX,
  linkStateSchema,
  type LinkState,
} from '@cuelight/domain/linkStates';
import { useEffect, useState } from 'preact/hooks';

const FETCH_TIMEOUT_MS = 20_000;

/** `linkPath` is the path of a link, such as `/j/K7M4QX`. Rejects with `unavailable`. */
export async function fetchLinkState(linkPath: string): Promise<LinkState> {
  // Safari 15 has no `AbortSignal.timeout`.
  const controller = new AbortController();
  const timerId = setTimeout(() => controller.abort(), FETCH_TIMEOUT_MS);
  try {
    const response = await fetch(LINK_STATE_PATH_PREFIX + linkPath, { signal: controller.signal });
    return linkStateSchema.parse(await response.json());
  } catch (cause) {
    throw new OperationError('unavailable', `Fetching the state of ${linkPath} failed`, { cause });
  } finally {
    clearTimeout(timerId);
  }
}

/** Fetches the state of this page's link now and every `intervalMs`, while the page is visible. */
export function usePolledLinkState(intervalMs: number) {
  const [linkState, setLinkState] = useState<LinkState | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    async function refreshState() {
      if (document.hidden) return;
      try {
        setLinkState(await fetchLinkState(location.pathname));
        setHasFailed(false);
      } catch {
        setHasFailed(true);
      }
    }
    void refreshState();
    const timerId = setInterval(refreshState, intervalMs);
    document.addEventListener('visibilitychange', refreshState);
    return () => {
      clearInterval(timerId);
      document.removeEventListener('visibilitychange', refreshState);
    };
  }, [intervalMs]);

  return { linkState, hasFailed };
}
