import { useEffect } from 'preact/hooks';

/** Keeps the screen on while the calling component is mounted, where the browser allows it. */
export function useWakeLock(): void {
  useEffect(() => {
    if (!('wakeLock' in navigator)) return undefined;
    let request: Promise<WakeLockSentinel | null> | undefined;

    // The browser releases the lock whenever the page is hidden.
    function requestLockIfVisible() {
      if (document.hidden) return;
      request = navigator.wakeLock.request('screen').catch((error: unknown) => {
        console.warn('The browser refused a screen wake lock', error);
        return null;
      });
    }

    requestLockIfVisible();
    document.addEventListener('visibilitychange', requestLockIfVisible);
    return () => {
      document.removeEventListener('visibilitychange', requestLockIfVisible);
      void request?.then((sentinel) => sentinel?.release());
    };
  }, []);
}
