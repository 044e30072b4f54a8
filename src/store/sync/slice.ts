import { createSlice } from '@reduxjs/toolkit';

import {
  syncFailed,
  type SyncFailure,
  syncProgressed,
  syncStarted,
  syncStatusRead,
  syncSucceeded,
} from './events';
import { signedIn } from '../session/slice';

export interface SyncStatus {
  isSyncing: boolean;
  /** The pulled share of the account's rows, from 0 to 1. */
  progress: number;
  lastSyncedAt: number | null;
  /** The rows that the server lacks, including the rejected ones. */
  pendingCount: number;
  rejectedCount: number;
  /** The cause of the last sync's failure. */
  failure: SyncFailure | null;
  /** Consecutive failures. */
  failureCount: number;
}

const initialState: SyncStatus = {
  isSyncing: false,
  progress: 0,
  lastSyncedAt: null,
  pendingCount: 0,
  rejectedCount: 0,
  failure: null,
  failureCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, () => initialState)
      .addCase(syncStatusRead, (state, { payload }) => ({ ...state, ...payload }))
      .addCase(syncStarted, (state) => {
        state.isSyncing = true;
      })
      .addCase(syncProgressed, (state, { payload: progress }) => {
        state.progress = progress;
        state.failure = null;
      })
      .addCase(syncSucceeded, (_state, { payload: { syncedAt, rejectedCount } }) => ({
        ...initialState,
        progress: 1,
        lastSyncedAt: syncedAt,
        pendingCount: rejectedCount,
        rejectedCount,
      }))
      .addCase(syncFailed, (state, { payload: failure }) => {
        state.isSyncing = false;
        state.failure = failure;
        state.failureCount += 1;
      });
  },
  selectors: { selectSyncStatus: (state) => state },
});

export const { selectSyncStatus } = syncSlice.selectors;
