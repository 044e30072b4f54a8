import { isAnyOf } from '@reduxjs/toolkit';

import { signedIn, userChanged } from './slice';
import { listPendingRevocations, removePendingRevocation } from './storedSession';
import { createAccountApiClient } from '../../api/createApiClient';
import { findActiveUser } from '../../db/repositories/users';
import { appForegrounded } from '../appEvents';
import { connectivityChanged } from '../connectivity/slice';
import type { AppThunk, StartListening } from '../types';

/** Ends the discarded sessions on the server. One whose request fails stays pending. */
export function sendPendingRevocations(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    for (const token of await listPendingRevocations(services.secureStore)) {
      const isSessionEnded = await createAccountApiClient(services, token)
        .DELETE('/auth/session')
        .then(({ response }) => response.ok || response.status === 401)
        .catch(() => false);
      if (isSessionEnded) await removePendingRevocation(services.secureStore, token);
    }
  };
}

/** Retries pending revocations, but not for a guest, whose app makes no request by itself. */
export function addRevocationListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(userChanged, signedIn, appForegrounded, connectivityChanged),
    effect: async (_action, { dispatch, extra: { database, services } }) => {
      if ((await listPendingRevocations(services.secureStore)).length === 0) return;
      // The store has no user until `startApp` has finished.
      const user = await database.read(findActiveUser);
      if (!user?.isGuest) await dispatch(sendPendingRevocations());
    },
  });
}
