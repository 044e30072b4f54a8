import { userChanged } from './slice';
import { activateGuestUser, findActiveUser } from '../../db/repositories/users';
import { loadPlan } from '../plan/thunks';
import type { AppThunk } from '../types';

/** Loads the last active user, if there is one. It writes nothing. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(userChanged(await database.read(findActiveUser)));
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
