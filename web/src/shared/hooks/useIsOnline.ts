import { useEffect, useState } from 'preact/hooks';

/** What the browser reports. A stalled connection still counts as online. */
export function useIsOnline(): boolean {
  const [isOnline, setIsOnline] = useState(navigator.onLine);
  useEffect(() => {
    const controller = new AbortController();
    const updateState = () => setIsOnline(navigator.onLine);
    addEventListener('online', updateState, { signal: controller.signal });
    addEventListener('offline', updateState, { signal: controller.signal });
    return () => controller.abort();
  }, []);
  return isOnline;
}
