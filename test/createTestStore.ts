import { createTestServices } from './fakes/createTestServices';
import { createDatabase } from '../src/db/createDatabase';
import { getJuzPages } from '../src/domain/mushaf/juz';
import { getPagePortion } from '../src/mushaf/pageIndex';
import { createStore } from '../src/store/createStore';
import { saveSetup } from '../src/store/plan/thunks';
import { continueAsGuest } from '../src/store/session/thunks';

export type TestDevice = ReturnType<typeof createTestStore>;

/** The real store and database of a fresh install, on fake services. */
export function createTestStore(services = createTestServices()) {
  const database = createDatabase(services.openSqlConnection);
  return { store: createStore(services, database), services, database };
}

/** A guest who has saved Setup. The default is juz 30 with a 7-day cycle. */
export async function createGuestStore({
  pages = getJuzPages(30),
  cycleDays = 7,
  services = createTestServices(),
} = {}) {
  const device = createTestStore(services);
  await device.store.dispatch(continueAsGuest());
  await device.store.dispatch(
    saveSetup({ pages: pages.map(getPagePortion), cycleDays, reminderTime: '06:30' }),
  );
  return device;
}
