import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { queryApi, serverQueryApi } from './queryApi';
import { persistedSlices, rootReducer } from './rootReducer';
import { startListeners } from './startListeners';
import type { AppDispatch, RootState, ThunkDependencies } from './types';
import { createApiClient } from '../api/createApiClient';
import { createDatabase } from '../db/createDatabase';
import type { Services } from '../services/services';

export type AppStore = ReturnType<typeof createStore>;

export function createStore(
  services: Services,
  database = createDatabase(services.openSqlConnection),
) {
  const dependencies: ThunkDependencies = { services, database, api: createApiClient(services) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({
    extra: dependencies,
  });
  startListeners(listeners.startListening);

  const persistConfig = {
    key: 'preferences',
    storage: services.preferenceStorage,
    whitelist: persistedSlices.map((slice) => slice.reducerPath),
    stateReconciler: autoMergeLevel2,
    // After a timeout, redux-persist would overwrite the stored preferences with the defaults.
    timeout: 0,
  };
  return configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], warnAfter: 500 },
      })
        .prepend(listeners.middleware)
        .concat(queryApi.middleware, serverQueryApi.middleware),
    // By default, a query's result would wait for the next frame before it starts to render.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
