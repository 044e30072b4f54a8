import type { ReadScope, WriteScope } from '../../db/scope';
import { selectUserId } from '../session/selectors';
import type { AppThunk, RootState } from '../types';

/** Runs `task` on the active user's rows. */
export function readUserData<Result>(
  task: (scope: ReadScope) => PromiseLike<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { database }) => {
    const userId = requireUserId(getState());
    return database.read((db) => task({ db, userId }));
  };
}

/** Runs `task` on the active user's rows, in one transaction. */
export function writeUserData<Result>(
  task: (scope: WriteScope) => PromiseLike<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { database, services }) => {
    const userId = requireUserId(getState());
    return database.transaction((db) => task({ db, userId, now: services.clock.now() }));
  };
}

function requireUserId(state: RootState): string {
  const userId = selectUserId(state);
  if (!userId) throw new Error('User data was accessed while no user is active');
  return userId;
}
