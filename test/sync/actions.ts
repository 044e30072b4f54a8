import { listEntries, saveEntries } from '../../src/db/repositories/revisionEntries';
import { getPagePortion } from '../../src/mushaf/pageIndex';
import { commitPlanChange } from '../../src/store/plan/commit';
import { selectMemorizedPages } from '../../src/store/plan/selectors';
import { finishRevision, saveMemorizedPages } from '../../src/store/plan/thunks';
import type { RootState } from '../../src/store/types';
import { readUserData } from '../../src/store/userData/thunks';
import { buildExportFile } from '../../src/sync/exportFile/buildExportFile';
import type { TestDevice } from '../createTestStore';
import { buildEntry } from '../factories/buildEntry';

export function selectState<Result>({ store }: TestDevice, selector: (state: RootState) => Result) {
  return selector(store.getState());
}

/** Finishes `page` in the reader, and returns the entry's ID. */
export function revisePage({ store, services }: TestDevice, page = 582) {
  return store.dispatch(finishRevision(buildEntry({ page, startedAt: services.clock.now() })));
}

export function addPastEntries({ store }: TestDevice, entryCount: number) {
  const entries = Array.from({ length: entryCount }, () => buildEntry({ date: '2026-12-01' }));
  return store.dispatch(commitPlanChange((scope) => saveEntries(scope, entries)));
}

export function listPages(device: TestDevice) {
  return selectState(device, selectMemorizedPages).map(({ page }) => page);
}

export function savePages({ store }: TestDevice, pages: number[]) {
  return store.dispatch(saveMemorizedPages(pages.map(getPagePortion)));
}

export function removePage(device: TestDevice, removedPage: number) {
  return savePages(
    device,
    listPages(device).filter((page) => page !== removedPage),
  );
}

export function listAllEntries({ store }: TestDevice) {
  const range = { firstDate: '2000-01-01', lastDate: '2100-01-01' };
  return store.dispatch(readUserData((scope) => listEntries(scope, range)));
}

export async function listEntryIds(device: TestDevice) {
  return (await listAllEntries(device)).map(({ id }) => id);
}

/** Returns every row and tombstone but recordings, in an order that is the same on each device. */
export async function readAllRows({ store }: TestDevice) {
  const json = await store.dispatch(readUserData((scope) => buildExportFile(scope, 0)));
  return Object.entries<object[]>(JSON.parse(json).tables)
    .flatMap(([table, rows]) => rows.map((row) => JSON.stringify({ table, row })))
    .sort();
}
