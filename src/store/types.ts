import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { ApiClient } from '../api/createApiClient';
import type { Database } from '../db/createDatabase';
import type { Services } from '../services/services';

export interface ThunkDependencies {
  services: Services;
  database: Database;
  api: ApiClient;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkDependencies>;
