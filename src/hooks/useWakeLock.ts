import { useEffect } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';

/** Keeps the screen on while the caller is mounted and `isHeld` is true. */
export function useWakeLock(isHeld: boolean): void {
  const { wakeLock } = useDependencies();
  useEffect(() => (isHeld ? wakeLock.acquire() : undefined), [wakeLock, isHeld]);
}
