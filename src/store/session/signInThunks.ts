import { selectIsSignedIn } from './selectors';
import { signedIn } from './slice';
import { writeStoredSession } from './storedSession';
import { closeSession, continueAsGuest } from './thunks';
import { unwrapResponse } from '../../api/unwrapResponse';
import { updateSyncState } from '../../db/repositories/syncStates';
import { activateUser, deactivateUsers, findGuestUser } from '../../db/repositories/users';
import { isArabic } from '../../i18n/i18n';
import { retryFailedSaves } from '../recorder/stopThunks';
import type { AppThunk } from '../types';

export function requestCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    const language = isArabic() ? 'ar' : 'en';
    await unwrapResponse(api.POST('/auth/code', { body: { email, language } }));
  };
}

/** Starts a session. The sync that follows restores the account and merges the guest into it. */
export function verifyCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, database, services }) => {
    await dispatch(retryFailedSaves());
    const response = await unwrapResponse(api.POST('/auth/verify', { body: { email, code } }));
    const { token, revocationToken } = response;
    const user = { ...response.user, isGuest: false };

    await writeStoredSession(services.secureStore, { userId: user.id, token, revocationToken });
    await database.transaction(async (db) => {
      await activateUser(db, user);
      await updateSyncState({ db, userId: user.id }, { lastSyncedAt: null });
    });
    dispatch(signedIn({ user, token }));
  };
}

/** Hides the user's rows until the next sign-in. It also works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    if (!selectIsSignedIn(getState())) return;
    await database.transaction(deactivateUsers);
    await dispatch(closeSession());
  };
}

/** Abandons a restore, and returns to the guest's rows if there are any. */
export function cancelSignIn(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(signOut());
    if (await database.read(findGuestUser)) await dispatch(continueAsGuest());
  };
}
