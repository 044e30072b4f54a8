import type { TestDevice } from '../../test/createTestStore';
import { createTwoDevices, syncDevices } from '../../test/sync/devices';
import {
  addBackedUpRecording,
  listUploadStates,
  runBackup,
  setBackupMark,
} from '../../test/sync/recordings';
import { backUpRecordings, downloadRecording } from '../store/backup/thunks';
import { changeSetting } from '../store/settings/thunks';

const runFileJob = ({ store }: TestDevice) => store.dispatch(backUpRecordings());

/** Both devices have the audio, and `first` has pushed its removal of the mark. */
async function unmarkOnFirstDevice() {
  const { first, second } = await createTwoDevices();
  const id = await addBackedUpRecording(first);
  await syncDevices(second);
  await second.store.dispatch(downloadRecording(id));
  await setBackupMark(first, id, false);
  await syncDevices(first);
  second.services.clock.advanceSeconds(60);
  return { first, second, id };
}

async function markAgain(device: TestDevice, id: string) {
  await setBackupMark(device, id, false);
  await setBackupMark(device, id, true);
}

test('a stale device that marks a removed backup again uploads it', async () => {
  const { first, second, id } = await unmarkOnFirstDevice();
  await runFileJob(first);

  await markAgain(second, id);
  await runBackup(second);

  expect(first.account.files.has(id)).toBe(true);
});

test('neither device shows a removed backup as uploaded while backup is off', async () => {
  const { first, second, id } = await unmarkOnFirstDevice();
  await first.store.dispatch(changeSetting('backupEnabled', false));
  await runBackup(first);

  await markAgain(second, id);
  await runBackup(second);
  await runBackup(first);

  expect(await listUploadStates(first)).toEqual(['local']);
  expect(await listUploadStates(second)).toEqual(['local']);
});

test("a device whose deletion arrives after the other's upload restores the file", async () => {
  const { first, second, id } = await unmarkOnFirstDevice();
  await markAgain(second, id);
  await runBackup(second);

  await runFileJob(first);
  await runBackup(first);

  expect(first.account.files.has(id)).toBe(true);
});

test("the other device's report of its upload does not cancel that restoration", async () => {
  const { first, second, id } = await unmarkOnFirstDevice();
  await markAgain(second, id);
  await syncDevices(second);
  await runFileJob(second);
  await runFileJob(first);

  await syncDevices(first, second);
  await runBackup(first);

  expect(first.account.files.has(id)).toBe(true);
});

test('both devices end with the state uploaded', async () => {
  const { first, second, id } = await unmarkOnFirstDevice();
  await markAgain(second, id);

  await runBackup(second);
  await runBackup(first);
  await syncDevices(second);

  expect(await listUploadStates(first)).toEqual(['uploaded']);
  expect(await listUploadStates(second)).toEqual(['uploaded']);
});
