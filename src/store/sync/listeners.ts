import { isAnyOf } from '@reduxjs/toolkit';

import { addAccountJob } from './addAccountJob';
import { accountRestored, syncRequested, syncSucceeded } from './events';
import { syncAccount } from './thunks';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { backupRetryRequested } from '../backup/events';
import { backUpRecordings } from '../backup/thunks';
import { connectivityChanged, selectIsOnline } from '../connectivity/slice';
import { isLocalWrite } from '../plan/events';
import { selectAccount } from '../session/selectors';
import { signedIn, signedOut, tokenRejected } from '../session/slice';
import type { StartListening } from '../types';

const isSyncTrigger = isAnyOf(
  signedIn,
  // The guest's rows were merged after the last push.
  accountRestored,
  isLocalWrite,
  appForegrounded,
  connectivityChanged,
  syncRequested,
);

const isBackupTrigger = isAnyOf(signedIn, syncSucceeded, backupRetryRequested);

export function addSyncListeners(startListening: StartListening): void {
  addAccountJob(startListening, { isTrigger: isSyncTrigger, run: syncAccount });
  // Files have their own job, so that a long upload does not delay the rows.
  addAccountJob(startListening, { isTrigger: isBackupTrigger, run: backUpRecordings });
  addSocketListener(startListening);
}

/** Keeps the socket open while a user is signed in, online and in the foreground. */
function addSocketListener(startListening: StartListening): void {
  let isInForeground = true;
  let connection: { token: string; disconnect: () => void } | undefined;

  startListening({
    matcher: isAnyOf(
      signedIn,
      signedOut,
      tokenRejected,
      appForegrounded,
      appBackgrounded,
      connectivityChanged,
    ),
    effect: (action, { dispatch, extra, getState }) => {
      if (appForegrounded.match(action)) isInForeground = true;
      if (appBackgrounded.match(action)) isInForeground = false;
      const canConnect = isInForeground && selectIsOnline(getState());
      const token = canConnect ? selectAccount(getState())?.token : undefined;
      if (token === connection?.token) return;

      connection?.disconnect();
      connection = undefined;
      if (token === undefined) return;
      const disconnect = extra.services.syncSocket.connect(token, () => dispatch(syncRequested()));
      connection = { token, disconnect };
    },
  });
}
