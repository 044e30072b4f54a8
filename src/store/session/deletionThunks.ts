import { callAccountApi } from './callAccountApi';
import { closeSession, continueAsGuest } from './thunks';
import { getApiErrorCode } from '../../api/ApiError';
import { unwrapResponse } from '../../api/unwrapResponse';
import { activateGuestUser, eraseUser } from '../../db/repositories/users';
import { getRecordingFile, SHARED_RECORDING_DIRECTORY } from '../../domain/recordings';
import { clearBackups, listRecordingIds } from '../../sync/backupRows';
import { EXPORT_DIRECTORY } from '../../sync/exportFile/format';
import { mergeUser } from '../../sync/mergeUser';
import type { AccountContext } from '../../sync/types';
import { locationCleared } from '../location/slice';
import { retryFailedSaves } from '../recorder/stopThunks';
import type { AppThunk } from '../types';

/** Deletes the signed-in user's account. The device is cleared only after the server confirms. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(
      callAccountApi(async (account) => {
        await deleteServerAccount(account);
        await dispatch(eraseDeviceData(account.userId));
      }),
    );
}

/** Erases one user's rows and files, and the saved location, and returns to Welcome. */
export function eraseDeviceData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services: { fileStore } }) => {
    // The files go first: if the app closes now, the rows still name those that remain.
    for (const id of await database.read((db) => listRecordingIds({ db, userId }))) {
      await fileStore.deleteFile(getRecordingFile(id));
    }
    await fileStore.deleteDirectory(SHARED_RECORDING_DIRECTORY);
    await fileStore.deleteDirectory(EXPORT_DIRECTORY);
    await database.transaction((db) => eraseUser(db, userId));
    dispatch(locationCleared());
    await dispatch(closeSession());
  };
}

/** Gives the guest the rows of an account that was deleted on another device. */
export function keepDataAsGuest(deletedUserId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    await dispatch(retryFailedSaves());
    const now = services.clock.now();
    await database.transaction(async (db) => {
      const guest = await activateGuestUser(db, { id: services.createId(), createdAt: now });
      await clearBackups({ db, userId: deletedUserId, now });
      await mergeUser({ db, userId: guest.id, now }, deletedUserId);
    });
    await dispatch(closeSession());
    await dispatch(continueAsGuest());
  };
}

async function deleteServerAccount({ api }: AccountContext): Promise<void> {
  try {
    await unwrapResponse(api.DELETE('/account'));
  } catch (error) {
    // This code confirms an earlier request whose response was lost.
    if (getApiErrorCode(error) !== 'account_deleted') throw error;
  }
}
