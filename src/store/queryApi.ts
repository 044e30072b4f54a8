import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

/** An `AppThunk` that returns a promise. Naming that type here would make `RootState` circular. */
type QueryThunk = (dispatch: never, getState: never, dependencies: never) => Promise<unknown>;

const dispatchQueryThunk: BaseQueryFn<QueryThunk, unknown, SerializedError> = async (
  thunk,
  { dispatch },
) => {
  try {
    return { data: await dispatch(thunk as () => Promise<unknown>) };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
};

/**
 * The cache for data that screens read on demand, such as history. A feature adds its endpoints
 * with `injectEndpoints`; an endpoint's `query` returns the thunk that reads the data.
 * An endpoint that provides `UserData` runs again when the user's rows change.
 */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: dispatchQueryThunk,
  tagTypes: ['UserData'],
  endpoints: () => ({}),
});

/**
 * The same for data from the server. A pending query delays its cache's invalidations, so a slow
 * request in `queryApi` would leave the history stale.
 */
export const serverQueryApi = createApi({
  reducerPath: 'serverQueries',
  baseQuery: dispatchQueryThunk,
  endpoints: () => ({}),
});
