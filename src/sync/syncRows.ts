import { applyChanges } from './applyChanges';
import { clearMissingBackups, requeueRemovals, requeueUploads } from './backupRows';
import { listDirtyChanges, markAllRowsDirty, markRowsClean } from './dirtyRows';
import type { AccountContext, Change } from './types';
import type { components } from '../api/schema';
import { unwrapResponse } from '../api/unwrapResponse';
import { getSyncState, updateSyncState } from '../db/repositories/syncStates';
import type { WriteScope } from '../db/scope';

type SyncRequest = components['schemas']['SyncRequest'];
type SyncResponse = components['schemas']['SyncResponse'];
type PushOutcome = 'valid' | components['schemas']['RejectedChange']['code'];

/** A commit of many entries rewrites most pages of their indexes, so a long pull makes few. */
const MAX_EXCHANGES_PER_COMMIT = 20;

interface SyncOptions {
  /** The most changes to push in one request. */
  batchSize: number;
  onResponse: (response: SyncResponse) => void;
}

interface Exchange {
  request: SyncRequest;
  response: SyncResponse;
}

/**
 * Pushes and pulls until the device and the server hold the same rows.
 * Returns the changes that the server found invalid. They stay dirty for the next sync.
 */
export async function syncRows(account: AccountContext, options: SyncOptions): Promise<Change[]> {
  const rejectedChanges: Change[] = [];
  const readBatch = () =>
    account.read((scope) => listDirtyChanges(scope, options.batchSize, rejectedChanges));

  const uncommittedExchanges: Exchange[] = [];
  let { epoch, cursor } = await account.read(getSyncState);
  let changes = await readBatch();
  let hasMore = true;
  try {
    while (hasMore || changes.length > 0) {
      const request = { epoch, cursor, changes };
      const response = await unwrapResponse(account.api.POST('/sync', { body: request }));
      ({ epoch, cursor, hasMore } = response);
      uncommittedExchanges.push({ request, response });
      rejectedChanges.push(...listPushedChanges({ request, response }, 'invalid_row'));
      options.onResponse(response);

      if (!hasMore || uncommittedExchanges.length === MAX_EXCHANGES_PER_COMMIT) {
        await commitExchanges(account, uncommittedExchanges.splice(0));
      }
      // A pull is finished first, because it cleans the dirty rows that the server already has.
      changes = hasMore ? [] : await readBatch();
    }
  } finally {
    if (uncommittedExchanges.length > 0) await commitExchanges(account, uncommittedExchanges);
  }
  return rejectedChanges;
}

function commitExchanges(account: AccountContext, exchanges: Exchange[]): Promise<void> {
  return account.write(async (scope) => {
    for (const exchange of exchanges) await storeExchange(scope, exchange);
  });
}

async function storeExchange(scope: WriteScope, exchange: Exchange): Promise<void> {
  const { request, response } = exchange;
  // A new epoch means that the server was restored from a backup, and may lack any row or file.
  if (request.epoch !== null && request.epoch !== response.epoch) {
    await markAllRowsDirty(scope);
    await requeueUploads(scope);
  }
  await markRowsClean(scope, listPushedChanges(exchange, 'valid'));
  await clearMissingBackups(scope, listPushedChanges(exchange, 'recording_not_found'));
  await applyChanges(scope, response.changes, 'server');
  await requeueRemovals(scope, response.changes);
  await updateSyncState(scope, { epoch: response.epoch, cursor: response.cursor });
}

function listPushedChanges({ request, response }: Exchange, outcome: PushOutcome): Change[] {
  const codesByIndex = new Map(response.rejectedChanges.map(({ index, code }) => [index, code]));
  return request.changes.filter(
    (_change, index) => (codesByIndex.get(index) ?? 'valid') === outcome,
  );
}
