import type { TestDevice } from '../../test/createTestStore';
import { addDevice, createSignedInStore, restartApp, syncDevices } from '../../test/sync/devices';
import {
  ignoreFailure,
  loseNextResponse,
  runDuringNextRequest,
  setOnline,
} from '../../test/sync/faults';
import { runAllJobs } from '../../test/sync/jobs';
import {
  addBackedUpRecording,
  deleteRecording,
  hasLocalFile,
  listAllRecordings,
  queueRecording,
  runBackup,
  setBackupMark,
} from '../../test/sync/recordings';
import { backUpRecordings, downloadRecording } from '../store/backup/thunks';
import { changeSetting } from '../store/settings/thunks';

const unmarkRecording = (device: TestDevice, id: string) => setBackupMark(device, id, false);

async function createBackedUpDevice() {
  const device = await createSignedInStore();
  return { device, id: await addBackedUpRecording(device) };
}

describe.each([
  ['unmarking', unmarkRecording],
  ['deleting', deleteRecording],
])('%s a recording', (_name, removeBackup) => {
  test('offline deletes the remote file after a restart', async () => {
    const { device, id } = await createBackedUpDevice();
    setOnline(device, false);
    await removeBackup(device, id);
    await runAllJobs(await restartApp(device));
    expect(device.account.files.size).toBe(0);
  });

  test('while backup is off deletes the remote file', async () => {
    const { device, id } = await createBackedUpDevice();
    await device.store.dispatch(changeSetting('backupEnabled', false));
    await removeBackup(device, id);
    await runBackup(device);
    expect(device.account.files.size).toBe(0);
  });

  test('during its upload deletes the remote file', async () => {
    const device = await createSignedInStore();
    const id = await queueRecording(device);
    runDuringNextRequest(device, device.server, () => removeBackup(device, id));
    await device.store.dispatch(backUpRecordings());
    await runBackup(device);
    expect(device.account.files.size).toBe(0);
  });

  test('deletes the remote file after a lost sync response', async () => {
    const { device, id } = await createBackedUpDevice();
    await removeBackup(device, id);
    loseNextResponse(device, device.server);
    await ignoreFailure(syncDevices(device));
    await runBackup(device);
    expect(device.account.files.size).toBe(0);
  });

  test('removes it from the list of another device', async () => {
    const { device, id } = await createBackedUpDevice();
    const second = await addDevice(device.server);
    await removeBackup(device, id);
    await syncDevices(device, second);
    expect(await listAllRecordings(second)).toEqual([]);
  });

  test('is repeated on a server that is restored to before it', async () => {
    const { device, id } = await createBackedUpDevice();
    const restoreBackup = device.account.takeBackup();
    await removeBackup(device, id);
    await runBackup(device);

    restoreBackup();
    await runBackup(device);

    expect(device.account.files.size).toBe(0);
    expect(device.account.listRows('recordings')).toMatchObject([{ remoteKey: null }]);
  });
});

test('a deletion whose response was lost succeeds when it is repeated', async () => {
  const { device, id } = await createBackedUpDevice();
  await unmarkRecording(device, id);
  await syncDevices(device);
  loseNextResponse(device, device.server);
  await ignoreFailure(device.store.dispatch(backUpRecordings()));
  await expect(device.store.dispatch(backUpRecordings())).resolves.toBeUndefined();
});

test('a recording that is marked again is uploaded again', async () => {
  const { device, id } = await createBackedUpDevice();
  await unmarkRecording(device, id);
  await runBackup(device);
  await setBackupMark(device, id, true);
  await runBackup(device);
  expect([...device.account.files.keys()]).toEqual([id]);
});

test.each([
  { name: 'unmarking keeps', removeBackup: unmarkRecording, expected: true },
  { name: 'deleting removes', removeBackup: deleteRecording, expected: false },
])('$name the copy that another device downloaded', async ({ removeBackup, expected }) => {
  const { device, id } = await createBackedUpDevice();
  const second = await addDevice(device.server);
  await second.store.dispatch(downloadRecording(id));

  await removeBackup(device, id);
  await runBackup(device);
  await runBackup(second);

  expect(await hasLocalFile(second, id)).toBe(expected);
});
