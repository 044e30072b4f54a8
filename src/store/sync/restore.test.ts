import { selectSyncStatus } from './slice';
import { createGuestStore, createTestStore } from '../../../test/createTestStore';
import {
  addPastEntries,
  listEntryIds,
  listPages,
  revisePage,
  selectState,
} from '../../../test/sync/actions';
import {
  addDevice,
  createConnectedServices,
  createSignedInStore,
  restartApp,
  startSession,
  syncDevices,
} from '../../../test/sync/devices';
import {
  failNextRequest,
  fillDisk,
  ignoreFailure,
  passNextRequest,
  runDuringNextRequest,
} from '../../../test/sync/faults';
import { runAllJobs } from '../../../test/sync/jobs';
import { selectIsRestoring } from '../session/selectors';
import { cancelSignIn } from '../session/signInThunks';

/** A guest with one page and one entry, who has verified a code for an account with history. */
async function startRestore(accountEntryCount: number) {
  const first = await createSignedInStore();
  const { server, account } = first;
  await addPastEntries(first, accountEntryCount);
  await syncDevices(first);

  const device = await createGuestStore({ pages: [1], services: createConnectedServices(server) });
  await revisePage(device, 1);
  await startSession(device, server);
  return { ...device, server, account };
}

describe('a restore that fails after its first response', () => {
  async function interruptRestore() {
    // With 23 pages and one schedule day, the account has 2,000 rows.
    const device = await startRestore(1976);
    passNextRequest(device, device.server);
    failNextRequest(device);
    await ignoreFailure(syncDevices(device));
    return device;
  }

  test('reports its progress and the cause', async () => {
    const status = selectState(await interruptRestore(), selectSyncStatus);
    expect(status).toMatchObject({ progress: 0.5, failure: 'network' });
  });

  test('is still pending after a restart', async () => {
    const device = await restartApp(await interruptRestore());
    expect(selectState(device, selectIsRestoring)).toBe(true);
  });

  test('resumes from its cursor', async () => {
    const device = await restartApp(await interruptRestore());
    device.services.fetch.mockClear();
    await syncDevices(device);
    expect(device.services.fetch).toHaveBeenCalledTimes(1);
    expect(await listEntryIds(device)).toHaveLength(1977);
  });

  test("can be cancelled, which shows the guest's rows again", async () => {
    const device = await interruptRestore();
    await device.store.dispatch(cancelSignIn());
    expect(listPages(device)).toEqual([1]);
  });
});

test('a response that arrives after a cancellation does not merge the guest', async () => {
  const device = await startRestore(1);
  runDuringNextRequest(device, device.server, () => device.store.dispatch(cancelSignIn()));
  await syncDevices(device);
  expect(listPages(await restartApp(device))).toEqual([1]);
});

test("the guest's rows are pushed without another trigger", async () => {
  const device = await startRestore(1);
  await runAllJobs(device);
  expect(device.account.listRows('revisionEntries')).toHaveLength(2);
});

test('a restore to a full disk names the cause', async () => {
  const device = await startRestore(500);
  await fillDisk(device);
  await ignoreFailure(syncDevices(device));
  expect(selectState(device, selectSyncStatus).failure).toBe('storage');
});

test('a restore to a full disk is complete once there is space', async () => {
  const device = await startRestore(500);
  const freeSpace = await fillDisk(device);
  await ignoreFailure(syncDevices(device));

  await freeSpace();
  await syncDevices(device);

  expect(await listEntryIds(device)).toHaveLength(501);
});

test('a sign-in that skips Setup asks for the reminder permission', async () => {
  const { server } = await createSignedInStore();
  const device = await addDevice(server);
  expect(device.services.notifier.permissionRequestCount).toBe(1);
});

test('a new account ends its restore without pages', async () => {
  const { server } = await createSignedInStore();
  const device = createTestStore(createConnectedServices(server));
  await startSession(device, server, 'new@example.com');
  await runAllJobs(device);
  expect([selectState(device, selectIsRestoring), listPages(device)]).toEqual([false, []]);
});
