import {
  addPastEntries,
  listAllEntries,
  listEntryIds,
  readAllRows,
  revisePage,
  selectState,
} from '../../test/sync/actions';
import { createSignedInStore, createTwoDevices, syncDevices } from '../../test/sync/devices';
import {
  failNextRequest,
  ignoreFailure,
  loseNextResponse,
  passNextRequest,
  runDuringNextRequest,
} from '../../test/sync/faults';
import { selectTodayEntries } from '../store/plan/selectors';
import { rerateEntry } from '../store/plan/thunks';
import { selectSyncStatus } from '../store/sync/slice';

test('an edit made during a request is pushed too', async () => {
  const { first, second } = await createTwoDevices();
  const entryId = await revisePage(first);
  runDuringNextRequest(first, first.server, () =>
    first.store.dispatch(rerateEntry(entryId, 'weak')),
  );

  await syncDevices(first, second);

  expect(await listAllEntries(second)).toMatchObject([{ rating: 'weak' }]);
});

test('a push whose response was lost is repeated without a duplicate', async () => {
  const device = await createSignedInStore();
  const entryId = await revisePage(device);
  loseNextResponse(device, device.server);
  await ignoreFailure(syncDevices(device));

  await syncDevices(device);

  expect(device.account.listRows('revisionEntries')).toMatchObject([{ id: entryId }]);
});

test('more rows than one request holds go both ways in one sync', async () => {
  const { first, second } = await createTwoDevices();
  await addPastEntries(first, 2100);
  await addPastEntries(second, 1100);

  await syncDevices(first, second, first);

  expect(await listEntryIds(first)).toHaveLength(3200);
  expect(await readAllRows(second)).toEqual(await readAllRows(first));
});

test('rows that were pulled before a failure are shown', async () => {
  const { first, second } = await createTwoDevices();
  await revisePage(first);
  await addPastEntries(first, 1100);
  await syncDevices(first);
  passNextRequest(second, first.server);
  failNextRequest(second);

  await ignoreFailure(syncDevices(second));

  expect(selectState(second, selectTodayEntries)).toHaveLength(1);
});

test('a network too slow for a full batch gets smaller ones', async () => {
  const device = await createSignedInStore();
  await addPastEntries(device, 600);
  device.services.fetch.mockImplementation(async (input) => {
    const { changes } = await (input as Request).clone().json();
    if (changes.length > 250) throw new DOMException('Timed out', 'TimeoutError');
    return device.server.fetch(input);
  });

  await ignoreFailure(syncDevices(device));
  await ignoreFailure(syncDevices(device));
  await syncDevices(device);

  expect(device.account.listRows('revisionEntries')).toHaveLength(600);
});

describe('with more rejected rows than one request holds', () => {
  async function createRejectedDevice() {
    const device = await createSignedInStore();
    device.account.isInvalid = ({ row }) => 'date' in row && row.date < '2027';
    await addPastEntries(device, 1001);
    const validEntryId = await revisePage(device);
    await syncDevices(device);
    return { device, validEntryId };
  }

  test('the other rows are pushed', async () => {
    const { device, validEntryId } = await createRejectedDevice();
    expect(device.account.listRows('revisionEntries')).toMatchObject([{ id: validEntryId }]);
  });

  test('the status counts them', async () => {
    const { device } = await createRejectedDevice();
    expect(selectState(device, selectSyncStatus).rejectedCount).toBe(1001);
  });

  test('the next sync offers them again', async () => {
    const { device } = await createRejectedDevice();
    device.account.isInvalid = () => false;
    await syncDevices(device);
    expect(device.account.listRows('revisionEntries')).toHaveLength(1002);
  });
});

test('a restored server gets back a row that only another device still has', async () => {
  const { first, second } = await createTwoDevices();
  const restoreBackup = first.account.takeBackup();
  const entryId = await revisePage(first);
  await syncDevices(first, second);

  restoreBackup();
  await syncDevices(second);

  expect(first.account.listRows('revisionEntries')).toMatchObject([{ id: entryId }]);
});

test('a table that only a later version has is ignored', async () => {
  const device = await createSignedInStore();
  const response = device.account.exchangeChanges({ epoch: null, cursor: 0, changes: [] });
  const changes = [{ table: 'bookmarks', row: { id: 1 } }];
  device.services.fetch.mockResolvedValueOnce(Response.json({ ...response, changes }));
  await expect(syncDevices(device)).resolves.toBeUndefined();
});
