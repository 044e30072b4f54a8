import { applyChanges } from './applyChanges';
import { requeueRemovals, requeueUploads } from './backupRows';
import { listDirtyChanges, markAllRowsDirty, markRowsClean } from './dirtyRows';
import type { AccountContext, Change } from './types';
import type { components } from '../api/schema';
import { unwrapResponse } from '../api/unwrapResponse';
import { getSyncState, updateSyncState } from '../db/repositories/syncStates';
import type { WriteScope } from '../db/scope';

type SyncResponse = components['schemas']['SyncResponse'];

interface SyncOptions {
  /** The most changes to push in one request. */
  batchSize: number;
  /** Called after each response is committed. */
  onResponse: (response: SyncResponse) => void;
}

/**
 * Pushes and pulls until the device and the server hold the same rows.
 * Returns the changes that the server rejected. They stay dirty, so the next sync offers them again.
 */
export async function syncRows(
  account: AccountContext,
  { batchSize, onResponse }: SyncOptions,
): Promise<Change[]> {
  const rejectedChanges: Change[] = [];
  const readBatch = () =>
    account.read((scope) => listDirtyChanges(scope, batchSize, rejectedChanges));

  let changes = await readBatch();
  let hasMore = true;
  while (hasMore || changes.length > 0) {
    const { epoch, cursor } = await account.read(getSyncState);
    const body = { epoch, cursor, changes };
    const response = await unwrapResponse(account.api.POST('/sync', { body }));

    const rejectedIndexes = new Set(response.rejectedChanges.map(({ index }) => index));
    const validChanges = changes.filter((_change, index) => !rejectedIndexes.has(index));
    rejectedChanges.push(...changes.filter((_change, index) => rejectedIndexes.has(index)));

    await account.write(async (scope) => {
      if (epoch !== null && epoch !== response.epoch) await requeueEverything(scope);
      await storeResponse(scope, validChanges, response);
    });
    onResponse(response);

    // A pull is finished first, because it cleans the dirty rows that the server already has.
    hasMore = response.hasMore;
    changes = hasMore ? [] : await readBatch();
  }
  return rejectedChanges;
}

/** A new epoch means that the server was restored from a backup, and may lack any row or file. */
async function requeueEverything(scope: WriteScope): Promise<void> {
  await markAllRowsDirty(scope);
  await requeueUploads(scope);
}

async function storeResponse(
  scope: WriteScope,
  pushedChanges: Change[],
  { changes: pulledChanges, epoch, cursor }: SyncResponse,
): Promise<void> {
  await markRowsClean(scope, pushedChanges);
  await applyChanges(scope, pulledChanges, 'server');
  await requeueRemovals(scope, pulledChanges);
  await updateSyncState(scope, { epoch, cursor });
}
