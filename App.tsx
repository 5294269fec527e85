import type { InitialState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { CrashNotice } from './src/components/CrashNotice';
import { ColorSchemeProvider } from './src/contexts/ColorSchemeProvider';
import { DependenciesProvider, useDependencies } from './src/contexts/DependenciesProvider';
import { LocalizationProvider } from './src/contexts/LocalizationProvider';
import { OpenModalsProvider } from './src/contexts/OpenModalsProvider';
import { QueryCacheProvider } from './src/contexts/QueryCacheProvider';
import { ReducedMotionProvider } from './src/contexts/ReducedMotionProvider';
import { ToastProvider } from './src/contexts/ToastProvider';
import type { AppDependencies } from './src/dependencies';
import { getDeviceLocale, selectLanguage } from './src/localization/selectLanguage';
import { AppNavigation } from './src/navigation/AppNavigation';
import { createAppStore } from './src/store/createAppStore';
import { useAppSelector } from './src/store/hooks';

interface AppProps {
  dependencies: AppDependencies;
  /** The screens that a signed-in user starts on. The default is the Library. */
  initialNavigationState?: InitialState;
}

export function App({ dependencies, initialNavigationState }: AppProps) {
  const [{ store, persistor }] = useState(createAppStore);

  // redux-persist writes on a timer. Without this, a remount could read stale state.
  useEffect(() => () => void persistor.flush(), [persistor]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesProvider dependencies={dependencies}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <QueryCacheProvider>
                <PreferenceProviders>
                  <ErrorBoundary FallbackComponent={CrashNotice}>
                    <ToastProvider>
                      <OpenModalsProvider>
                        <AppNavigation initialState={initialNavigationState} />
                      </OpenModalsProvider>
                    </ToastProvider>
                  </ErrorBoundary>
                </PreferenceProviders>
              </QueryCacheProvider>
            </PersistGate>
          </StoreProvider>
        </DependenciesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }) {
  const { systemAppearance } = useDependencies();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const storedLanguage = useAppSelector((state) => state.preferences.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const forcedScheme = appearance === 'system' ? null : appearance;

  useEffect(() => {
    systemAppearance.overrideColorScheme(forcedScheme);
  }, [systemAppearance, forcedScheme]);

  return (
    <LocalizationProvider language={selectLanguage(storedLanguage, getDeviceLocale())}>
      <ColorSchemeProvider scheme={forcedScheme ?? systemScheme}>
        <ReducedMotionProvider>{children}</ReducedMotionProvider>
      </ColorSchemeProvider>
    </LocalizationProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
