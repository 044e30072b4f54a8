import { mergeUser } from './mergeUser';
import { getSyncState, updateSyncState } from '../db/repositories/syncStates';
import { findActiveUser, findGuestUser } from '../db/repositories/users';
import type { WriteScope } from '../db/scope';

/** Records a finished sync. The first one after a sign-in also moves the guest's rows. */
export async function completeSync(scope: WriteScope): Promise<void> {
  // A guest who cancelled the sign-in during the sync keeps the rows.
  if ((await findActiveUser(scope.db))?.id !== scope.userId) return;

  const { lastSyncedAt } = await getSyncState(scope);
  const guest = lastSyncedAt === null ? await findGuestUser(scope.db) : null;
  if (guest) await mergeUser(scope, guest.id);
  await updateSyncState(scope, { lastSyncedAt: scope.now });
}
