import { createContext, type ReactNode } from 'react';

import type { AppDependencies } from '../dependencies';
import { useRequiredContext } from './useRequiredContext';

const DependenciesContext = createContext<AppDependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({ dependencies, children }: DependenciesProviderProps) {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesProvider');
}
