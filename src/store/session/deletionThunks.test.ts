import { deleteAccount, eraseDeviceData, keepDataAsGuest } from './deletionThunks';
import { selectRejectedAccount, selectUserId } from './selectors';
import { signOut } from './signInThunks';
import { continueAsGuest } from './thunks';
import type { TestDevice } from '../../../test/createTestStore';
import { listEntryIds, listPages, revisePage, selectState } from '../../../test/sync/actions';
import {
  addDevice,
  createSignedInStore,
  restartApp,
  signIn,
  syncDevices,
} from '../../../test/sync/devices';
import { failNextRequest, ignoreFailure, loseNextResponse } from '../../../test/sync/faults';
import {
  addBackedUpRecording,
  addRecording,
  hasLocalFile,
  listAllRecordings,
} from '../../../test/sync/recordings';
import { users } from '../../db/schema';
import { exportData } from '../dataTransfer/thunks';
import { shareRecording } from '../recordings/thunks';

const listUsers = ({ database }: TestDevice) => database.read((db) => db.select().from(users));

test('deleting the account leaves no user and no file on the device', async () => {
  const device = await createSignedInStore();
  await addBackedUpRecording(device);
  const [recording] = await listAllRecordings(device);
  await device.store.dispatch(shareRecording(recording!));
  await device.store.dispatch(exportData());

  await device.store.dispatch(deleteAccount());

  expect(await listUsers(device)).toEqual([]);
  expect(device.services.fileStore.contentsByUri.size).toBe(0);
});

test('a deletion that the server has not confirmed erases nothing', async () => {
  const device = await createSignedInStore();
  failNextRequest(device);
  await ignoreFailure(device.store.dispatch(deleteAccount()));
  expect(listPages(await restartApp(device))).toHaveLength(23);
});

test('a deletion whose response was lost is confirmed by a retry', async () => {
  const device = await createSignedInStore();
  loseNextResponse(device, device.server);
  await ignoreFailure(device.store.dispatch(deleteAccount()));
  await device.store.dispatch(deleteAccount());
  expect(await listUsers(device)).toEqual([]);
});

test("erasing the guest keeps a signed-out user's rows and files", async () => {
  const device = await createSignedInStore();
  const recordingId = await addRecording(device);
  await device.store.dispatch(signOut());
  await device.store.dispatch(continueAsGuest());

  await device.store.dispatch(eraseDeviceData(selectState(device, selectUserId)!));

  await signIn(device, device.server);
  expect(await listAllRecordings(device)).toHaveLength(1);
  expect(await hasLocalFile(device, recordingId)).toBe(true);
});

describe('an account that was deleted on another device', () => {
  async function deleteOnOtherDevice() {
    const device = await createSignedInStore();
    const entryId = await revisePage(device);
    await addBackedUpRecording(device);
    await (await addDevice(device.server)).store.dispatch(deleteAccount());
    await ignoreFailure(syncDevices(device));
    return { device, entryId, userId: device.account.id };
  }

  test('is offered for erasure, also after a restart', async () => {
    const { device, userId } = await deleteOnOtherDevice();
    const expected = { user: { id: userId }, rejection: 'accountDeleted' };
    expect(selectState(device, selectRejectedAccount)).toMatchObject(expected);
    expect(selectState(await restartApp(device), selectRejectedAccount)).toMatchObject(expected);
  });

  test('can give its history to the guest', async () => {
    const { device, entryId, userId } = await deleteOnOtherDevice();
    await device.store.dispatch(keepDataAsGuest(userId));
    expect(await listEntryIds(device)).toEqual([entryId]);
  });

  test('gives the guest no recording that claims a backup', async () => {
    const { device, userId } = await deleteOnOtherDevice();
    await device.store.dispatch(keepDataAsGuest(userId));
    expect(await listAllRecordings(device)).toMatchObject([
      { remoteKey: null, uploadState: 'local', isMarkedForBackup: false },
    ]);
  });
});
