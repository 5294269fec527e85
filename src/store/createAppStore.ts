import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import {
  createMigrate,
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REGISTER,
  REHYDRATE,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { rootReducer, type RootState } from './rootReducer';

/**
 * A new slice or a new top-level field of a slice needs no migration. For any other change of
 * shape, increase `STATE_VERSION` and add a migration under the new number.
 */
const STATE_VERSION = 1;
const migrations: MigrationManifest = {};

const persistConfig: PersistConfig<RootState> = {
  key: 'store',
  storage: AsyncStorage,
  version: STATE_VERSION,
  migrate: createMigrate(migrations),
  stateReconciler: autoMergeLevel2,
  // The default gives up on slow storage after 5 s and then overwrites it with the initial state.
  timeout: 0,
};

export function createAppStore() {
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
