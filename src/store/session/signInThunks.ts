import { selectAccount } from './selectors';
import { signedIn } from './slice';
import { writeStoredSession } from './storedSession';
import { closeSession, continueAsGuest } from './thunks';
import { createAccountApiClient } from '../../api/createApiClient';
import { unwrapResponse } from '../../api/unwrapResponse';
import { updateSyncState } from '../../db/repositories/syncStates';
import { activateUser, deactivateUsers, findGuestUser } from '../../db/repositories/users';
import { i18n } from '../../i18n/i18n';
import { retryFailedSaves } from '../recorder/stopThunks';
import type { AppThunk } from '../types';

export function requestCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    const language = i18n.language === 'ar' ? 'ar' : 'en';
    await unwrapResponse(api.POST('/auth/code', { body: { email, language } }));
  };
}

/** Starts a session. The sync that follows restores the account and merges the guest into it. */
export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, database, services }) => {
    await dispatch(retryFailedSaves());
    const response = await unwrapResponse(api.POST('/auth/verify', { body: { email, code } }));
    const { token } = response;
    const user = { ...response.user, isGuest: false };

    await writeStoredSession(services.secureStore, { userId: user.id, token });
    await database.transaction(async (db) => {
      await activateUser(db, user);
      await updateSyncState({ db, userId: user.id }, { lastSyncedAt: null });
    });
    dispatch(signedIn({ user, token }));
  };
}

/** Hides the user's rows until the next sign-in. It also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, services }) => {
    const account = selectAccount(getState());
    if (!account) return;
    await database.transaction(deactivateUsers);
    await dispatch(closeSession());

    // The only copy of the token is gone, so a failed revocation needs no retry.
    const api = createAccountApiClient(services, account.token);
    api.DELETE('/auth/session').catch(() => undefined);
  };
}

/** Abandons a restore, and returns to the guest's rows if there are any. */
export function cancelSignIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(signOut());
    if (await database.read(findGuestUser)) await dispatch(continueAsGuest());
  };
}
