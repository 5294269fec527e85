import { useState, type ReactNode } from 'react';
import { createDevDependencies } from '../../../dev/createDevDependencies';
import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { DependenciesProvider } from '../../../src/contexts/DependenciesProvider';
import { LocalizationProvider } from '../../../src/contexts/LocalizationProvider';
import { QueryCacheProvider } from '../../../src/contexts/QueryCacheProvider';
import { ToastProvider } from '../../../src/contexts/ToastProvider';
import type { AppDependencies } from '../../../src/dependencies';
import { createClient } from '../clients';
import { testStack } from '../testStack';

interface ComponentProvidersProps {
  overrides?: Partial<AppDependencies>;
  children: ReactNode;
}

/** The providers that shared components and hooks need, for testing one outside the app. */
export function ComponentProviders({ overrides, children }: ComponentProvidersProps) {
  const [dependencies] = useState(() => ({
    ...createDevDependencies(createFakeDeviceDependencies(), createClient(), testStack),
    ...overrides,
  }));
  return (
    <DependenciesProvider dependencies={dependencies}>
      <QueryCacheProvider>
        <LocalizationProvider language="en">
          <ToastProvider>{children}</ToastProvider>
        </LocalizationProvider>
      </QueryCacheProvider>
    </DependenciesProvider>
  );
}
