import { useCallback, useSyncExternalStore } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';

export function useIsOnline(): boolean {
  const { networkMonitor } = useDependencies();
  const subscribe = useCallback(
    (onChange: () => void) => networkMonitor.subscribe(onChange),
    [networkMonitor],
  );
  return useSyncExternalStore(subscribe, () => networkMonitor.isOnline());
}
