import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { createPersistOptions, createQueryClient } from '../store/queryCache';

/** Renders its children once the cache on the device has been read. */
export function QueryCacheProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}
