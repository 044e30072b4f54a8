import { sendPendingRevocations } from './revocation';
import { signedIn, signedOut, tokenRejected, userChanged } from './slice';
import { discardStoredSession, readStoredSession } from './storedSession';
import { getSyncState } from '../../db/repositories/syncStates';
import { activateGuestUser, findActiveUser } from '../../db/repositories/users';
import { loadPlan } from '../plan/thunks';
import type { AppThunk } from '../types';

/** Loads the last active user, if there is one. It does not write to the database. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const [user, storedSession] = await Promise.all([
      database.read(findActiveUser),
      readStoredSession(services.secureStore),
    ]);
    const session = storedSession?.userId === user?.id ? storedSession : null;
    // The iOS Keychain outlives an uninstall.
    if (storedSession && !session) await discardStoredSession(services.secureStore);

    if (!user || user.isGuest) {
      dispatch(userChanged(user));
    } else if (!session || session.rejection) {
      dispatch(tokenRejected({ user, rejection: session?.rejection ?? 'expired' }));
    } else {
      const { lastSyncedAt } = await database.read((db) => getSyncState({ db, userId: user.id }));
      dispatch(signedIn({ user, token: session.token }));
      // Otherwise the app was closed during the restore, which the next sync resumes.
      if (lastSyncedAt !== null) dispatch(userChanged(user));
    }
    await dispatch(loadPlan());
  };
}

export function continueAsGuest(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const newGuest = { id: services.createId(), createdAt: services.clock.now() };
    dispatch(userChanged(await database.transaction((db) => activateGuestUser(db, newGuest))));
    await dispatch(loadPlan());
  };
}

/** Returns to Welcome. Call it after the database has deactivated or erased the user. */
export function closeSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(signedOut());
    await dispatch(loadPlan());
    await discardStoredSession(services.secureStore);
    dispatch(sendPendingRevocations()).catch(console.warn);
  };
}
