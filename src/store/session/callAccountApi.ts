import { selectAccount } from './selectors';
import { type Account, tokenRejected } from './slice';
import { readStoredSession, type TokenRejection, writeStoredSession } from './storedSession';
import { ApiError } from '../../api/ApiError';
import { createAccountApiClient } from '../../api/createApiClient';
import type { AccountContext } from '../../sync/types';
import { loadPlan } from '../plan/thunks';
import type { AppThunk, ThunkDependencies } from '../types';

/** Runs `task` for the signed-in user. A 401 returns the app to Welcome, and deletes nothing. */
export function callAccountApi<Result>(
  task: (context: AccountContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, dependencies) => {
    const account = selectAccount(getState());
    if (!account) throw new Error('The account API was called while no user is signed in');
    try {
      return await task(createAccountContext(account, dependencies));
    } catch (error) {
      const rejection = getTokenRejection(error);
      // A late response for an earlier session must not end the current one.
      const isCurrentAccount = selectAccount(getState())?.token === account.token;
      if (rejection && isCurrentAccount) await dispatch(rejectToken(account, rejection));
      throw error;
    }
  };
}

function createAccountContext(
  { user, token }: Account,
  { database, services }: ThunkDependencies,
): AccountContext {
  const userId = user.id;
  return {
    api: createAccountApiClient(services, token),
    token,
    userId,
    services,
    read: (task) => database.read((db) => task({ db, userId })),
    write: (task) => database.transaction((db) => task({ db, userId, now: services.clock.now() })),
  };
}

function getTokenRejection(error: unknown): TokenRejection | null {
  if (!(error instanceof ApiError) || error.status !== 401) return null;
  return error.code === 'account_deleted' ? 'accountDeleted' : 'expired';
}

function rejectToken({ user, token }: Account, rejection: TokenRejection): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { secureStore } }) => {
    dispatch(tokenRejected({ user, rejection }));
    await dispatch(loadPlan());
    const session = await readStoredSession(secureStore);
    if (session?.token === token) await writeStoredSession(secureStore, { ...session, rejection });
  };
}
