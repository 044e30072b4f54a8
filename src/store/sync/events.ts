import { createAction } from '@reduxjs/toolkit';

export type SyncFailure = 'network' | 'server' | 'storage';

/** A row was written, the server announced a change, or the user asked for a sync. */
export const syncRequested = createAction('sync/requested');

/** The stored figures were read, before a sync or in place of one. */
export const syncStatusRead = createAction<{ lastSyncedAt: number | null; pendingCount: number }>(
  'sync/statusRead',
);

export const syncStarted = createAction('sync/started');

/** A response arrived. The payload is the pulled share of the account's rows, from 0 to 1. */
export const syncProgressed = createAction<number>('sync/progressed');

export const syncSucceeded = createAction<{ syncedAt: number; rejectedCount: number }>(
  'sync/succeeded',
);

export const syncFailed = createAction<SyncFailure>('sync/failed');

/** The first sync after a sign-in has finished, and the account's plan is loaded. */
export const accountRestored = createAction('sync/accountRestored');
