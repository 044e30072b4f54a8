import { exportData, importData } from './thunks';
import { createGuestStore, createTestStore } from '../../../test/createTestStore';
import { createTestServices } from '../../../test/fakes/createTestServices';
import {
  addPastEntries,
  listAllEntries,
  listEntryIds,
  readAllRows,
  removePage,
  revisePage,
  selectState,
} from '../../../test/sync/actions';
import { createSignedInStore } from '../../../test/sync/devices';
import { exportText, importText } from '../../../test/sync/exportFiles';
import { fillDisk } from '../../../test/sync/faults';
import { runAllJobs } from '../../../test/sync/jobs';
import { selectRemainingPages } from '../plan/selectors';
import { deleteEntry, rerateEntry } from '../plan/thunks';
import { continueAsGuest } from '../session/thunks';

/** An old phone with one entry and a removed page, its export, and a new phone at Setup. */
async function createPhones() {
  const oldPhone = await createGuestStore();
  const entryId = await revisePage(oldPhone);
  await removePage(oldPhone, 590);
  const newPhone = createTestStore();
  await newPhone.store.dispatch(continueAsGuest());
  return { oldPhone, newPhone, entryId, text: await exportText(oldPhone) };
}

test('an export shares a JSON file that is named by its date', async () => {
  const { store, services } = await createGuestStore();
  await store.dispatch(exportData());
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    'file:///cache/exports/dawr-2027-01-08.json',
    'application/json',
  );
});

test('a new phone gets every row of the old one', async () => {
  const { oldPhone, newPhone, text } = await createPhones();
  expect(await importText(newPhone, text)).toEqual({ kind: 'imported' });
  expect(await readAllRows(newPhone)).toEqual(await readAllRows(oldPhone));
});

test('a second import changes nothing', async () => {
  const { newPhone, text } = await createPhones();
  await importText(newPhone, text);
  expect(await importText(newPhone, text)).toEqual({ kind: 'unchanged' });
});

describe('on a phone that has been through Setup', () => {
  /** The old phone left pages 583 to 585 unrevised three days ago. */
  async function importAfterSetup() {
    const { text } = await createPhones();
    const services = createTestServices();
    services.clock.advanceDays(3);
    const newPhone = await createGuestStore({ services });
    await importText(newPhone, text);
    return { newPhone, text };
  }

  test("an import carries over the old phone's unrevised pages", async () => {
    const { newPhone } = await importAfterSetup();
    expect(selectState(newPhone, selectRemainingPages).slice(0, 3)).toEqual([583, 584, 585]);
  });

  test('a second import changes nothing', async () => {
    const { newPhone, text } = await importAfterSetup();
    expect(await importText(newPhone, text)).toEqual({ kind: 'unchanged' });
  });
});

test('an import keeps an edit that is later than the file', async () => {
  const { oldPhone, entryId, text } = await createPhones();
  await oldPhone.store.dispatch(rerateEntry(entryId, 'weak'));
  await importText(oldPhone, text);
  expect(await listAllEntries(oldPhone)).toMatchObject([{ rating: 'weak' }]);
});

test('an import applies a deletion that is later than the stored row', async () => {
  const { oldPhone, newPhone, entryId, text } = await createPhones();
  await importText(newPhone, text);
  await oldPhone.store.dispatch(deleteEntry(entryId));
  await importText(newPhone, await exportText(oldPhone));
  expect(await listEntryIds(newPhone)).toEqual([]);
});

test('imported rows reach the account', async () => {
  const { entryId, text } = await createPhones();
  const device = await createSignedInStore();
  await importText(device, text);
  await runAllJobs(device);
  expect(device.account.listRows('revisionEntries')).toMatchObject([{ id: entryId }]);
});

test('a file with one invalid row changes nothing', async () => {
  const { newPhone, text } = await createPhones();
  await importText(newPhone, text.replace('"strong"', '"perfect"'));
  expect(await readAllRows(newPhone)).toEqual([]);
});

test('an import to a full disk changes nothing', async () => {
  const { oldPhone, newPhone } = await createPhones();
  await addPastEntries(oldPhone, 500);
  await fillDisk(newPhone);
  await expect(importText(newPhone, await exportText(oldPhone))).rejects.toThrow();
  expect(await readAllRows(newPhone)).toEqual([]);
});

test('closing the file picker cancels the import', async () => {
  const { store } = await createGuestStore();
  expect(await store.dispatch(importData())).toEqual({ kind: 'cancelled' });
});
