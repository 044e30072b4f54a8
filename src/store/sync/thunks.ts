import type { UnknownAction } from '@reduxjs/toolkit';

import {
  accountRestored,
  syncFailed,
  type SyncFailure,
  syncProgressed,
  syncStarted,
  syncStatusRead,
  syncSucceeded,
} from './events';
import { selectSyncStatus } from './slice';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError';
import { getSyncState } from '../../db/repositories/syncStates';
import { completeSync } from '../../sync/completeSync';
import { countDirtyRows } from '../../sync/dirtyRows';
import { getBatchSize } from '../../sync/retry';
import { syncRows } from '../../sync/syncRows';
import type { AccountContext } from '../../sync/types';
import { selectIsOnline } from '../connectivity/slice';
import { loadPlan } from '../plan/thunks';
import { callAccountApi } from '../session/callAccountApi';
import { selectAccount, selectIsRestoring } from '../session/selectors';
import { userChanged } from '../session/slice';
import type { AppThunk } from '../types';

/** Syncs the signed-in user's rows once, and rejects on failure. Screens use `syncRequested`. */
export function syncAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      callAccountApi(async (context) => {
        try {
          await dispatch(readSyncStatus(context));
          if (!selectIsOnline(getState())) return;
          await dispatch(exchangeRows(context));
          await dispatch(showRestoredAccount(context));
        } catch (error) {
          dispatch(reportEvent(context, syncFailed(getSyncFailure(error))));
          throw error;
        }
      }),
    );
}

function getSyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === NETWORK_ERROR_CODE ? 'network' : 'server';
}

function readSyncStatus(context: AccountContext): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { lastSyncedAt } = await context.read(getSyncState);
    const pendingCount = await context.read(countDirtyRows);
    dispatch(reportEvent(context, syncStatusRead({ lastSyncedAt, pendingCount })));
  };
}

function exchangeRows(context: AccountContext): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    let hasPulledRows = false;
    dispatch(reportEvent(context, syncStarted()));
    try {
      const rejectedChanges = await syncRows(context, {
        batchSize: getBatchSize(selectSyncStatus(getState()).failureCount),
        onResponse({ changes, hasMore, cursor, remainingCount }) {
          hasPulledRows ||= changes.length > 0;
          const progress = hasMore ? cursor / (cursor + remainingCount) : 1;
          dispatch(reportEvent(context, syncProgressed(progress)));
        },
      });
      await context.write(completeSync);
      const result = { syncedAt: services.clock.now(), rejectedCount: rejectedChanges.length };
      dispatch(reportEvent(context, syncSucceeded(result)));
    } finally {
      // A sync that fails halfway has also committed rows.
      if (hasPulledRows && !selectIsRestoring(getState())) await dispatch(loadPlan());
    }
  };
}

function showRestoredAccount({ token }: AccountContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (account?.token !== token || !selectIsRestoring(getState())) return;
    dispatch(userChanged(account.user));
    await dispatch(loadPlan());
    dispatch(accountRestored());
  };
}

/** Drops an event of a sync that has outlasted its session. */
function reportEvent({ token }: AccountContext, event: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    if (selectAccount(getState())?.token === token) dispatch(event);
  };
}
