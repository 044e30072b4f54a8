import { eq } from 'drizzle-orm';

import { syncStates } from '../schema';
import type { ReadScope } from '../scope';

/** `lastSyncedAt` is `null` from a sign-in until the account's rows are restored. */
type SyncState = Omit<typeof syncStates.$inferSelect, 'userId'>;

const INITIAL_STATE: SyncState = { epoch: null, cursor: 0, lastSyncedAt: null };

export async function getSyncState({ db, userId }: ReadScope): Promise<SyncState> {
  const { epoch, cursor, lastSyncedAt } = syncStates;
  const state = await db
    .select({ epoch, cursor, lastSyncedAt })
    .from(syncStates)
    .where(eq(syncStates.userId, userId))
    .get();
  return state ?? INITIAL_STATE;
}

export async function updateSyncState(
  { db, userId }: ReadScope,
  changes: Partial<SyncState>,
): Promise<void> {
  await db
    .insert(syncStates)
    .values({ ...INITIAL_STATE, ...changes, userId })
    .onConflictDoUpdate({ target: syncStates.userId, set: changes });
}
