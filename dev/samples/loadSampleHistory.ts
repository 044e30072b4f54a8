import { SAMPLE_PROFILES, type SampleName } from './sampleProfiles';
import { simulateHistory } from './simulateHistory';
import { saveEntries } from '../../src/db/repositories/revisionEntries';
import { saveSettings } from '../../src/db/repositories/settings';
import {
  activateGuestUser,
  eraseUser,
  findActiveUser,
  findGuestUser,
} from '../../src/db/repositories/users';
import { memorizedPages, pauses, scheduleDays } from '../../src/db/schema';
import { saveRows } from '../../src/db/syncedRows';
import { toLocalDate } from '../../src/domain/dates';
import { continueAsGuest } from '../../src/store/session/thunks';
import type { AppThunk } from '../../src/store/types';

const ENTRY_BATCH_SIZE = 5000;

/** Replaces the guest with one that has the sample's history, and activates it. */
export function loadSampleHistory(name: SampleName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const profile = SAMPLE_PROFILES[name];
    const now = services.clock.now();
    const userId = services.createId();
    const history = simulateHistory(profile, toLocalDate(now), userId);

    await database.transaction(async (db) => {
      const activeUser = await findActiveUser(db);
      if (activeUser && !activeUser.isGuest)
        throw new Error('A sample history cannot be loaded while a user is signed in');
      const previousGuest = await findGuestUser(db);
      if (previousGuest) await eraseUser(db, previousGuest.id);
      await activateGuestUser(db, { id: userId, createdAt: now });

      const scope = { db, userId, now };
      await saveSettings(scope, { cycleDays: profile.cycleDays });
      await saveRows(scope, memorizedPages, history.pages);
      await saveRows(scope, pauses, history.pauses);
      await saveRows(scope, scheduleDays, history.days);
      for (let start = 0; start < history.entries.length; start += ENTRY_BATCH_SIZE) {
        await saveEntries(scope, history.entries.slice(start, start + ENTRY_BATCH_SIZE));
      }
    });
    await dispatch(continueAsGuest());
  };
}
