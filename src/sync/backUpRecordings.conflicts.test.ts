import type { TestDevice } from '../../test/createTestStore';
import { selectState } from '../../test/sync/actions';
import { createTwoDevices, syncDevices } from '../../test/sync/devices';
import { runDuringNextRequest } from '../../test/sync/faults';
import {
  addBackedUpRecording,
  deleteRecording,
  listAllRecordings,
  listUploadStates,
  runBackup,
  setBackupMark,
} from '../../test/sync/recordings';
import { backUpRecordings, downloadRecording } from '../store/backup/thunks';
import { changeSetting } from '../store/settings/thunks';
import { selectSyncStatus } from '../store/sync/slice';

const runFileJob = ({ store }: TestDevice) => store.dispatch(backUpRecordings());

describe.each([
  ['unmarks', (device: TestDevice, id: string) => setBackupMark(device, id, false)],
  ['deletes', deleteRecording],
])('one device %s a backup, and a stale one then marks it again', (_name, removeBackup) => {
  /** `first` has pushed the removal, and has not deleted the file yet. */
  async function createConflict() {
    const { first, second } = await createTwoDevices();
    const id = await addBackedUpRecording(first);
    await syncDevices(second);
    await second.store.dispatch(downloadRecording(id));
    await removeBackup(first, id);
    await syncDevices(first);

    second.services.clock.advanceSeconds(60);
    await setBackupMark(second, id, false);
    await setBackupMark(second, id, true);
    return { first, second, id };
  }

  test('the file is uploaded again if its deletion arrives first', async () => {
    const { first, second, id } = await createConflict();
    await runFileJob(first);
    await runBackup(second);
    expect(first.account.files.has(id)).toBe(true);
  });

  test('the file is kept if its deletion arrives last', async () => {
    const { first, second, id } = await createConflict();
    await runBackup(second);
    await runFileJob(first);
    expect(first.account.files.has(id)).toBe(true);
  });

  test('the file is restored if its deletion arrives between the upload and its row', async () => {
    const { first, second, id } = await createConflict();
    await runFileJob(second);
    await runFileJob(first);

    await runBackup(second);

    expect(first.account.files.has(id)).toBe(true);
  });

  test('both devices end with the state uploaded', async () => {
    const { first, second } = await createConflict();

    await runBackup(second);
    await runFileJob(first);
    await syncDevices(first, second);

    expect(await listUploadStates(first)).toEqual(['uploaded']);
    expect(await listUploadStates(second)).toEqual(['uploaded']);
  });

  test('a mark that is pulled during the deletion request keeps its key', async () => {
    const { first, second } = await createConflict();
    await runBackup(second);
    runDuringNextRequest(first, first.server, () => syncDevices(first));

    await runFileJob(first);

    expect(await listAllRecordings(first)).toMatchObject([{ remoteKey: expect.any(String) }]);
  });

  test('neither device shows the deleted file as uploaded while backup is off', async () => {
    const { first, second } = await createConflict();
    await first.store.dispatch(changeSetting('backupEnabled', false));

    for (const device of [first, second, first]) await runBackup(device);

    expect(await listUploadStates(first)).not.toContain('uploaded');
    expect(await listUploadStates(second)).toEqual(['local']);
  });

  test('the key of the deleted file is not counted as a rejected change', async () => {
    const { first, second } = await createConflict();
    await runFileJob(first);
    await syncDevices(second);
    expect(selectState(second, selectSyncStatus).rejectedCount).toBe(0);
  });
});

test("an upload that overlaps another device's deletion leaves no file", async () => {
  const { first, second } = await createTwoDevices();
  const id = await addBackedUpRecording(first);
  await syncDevices(second);
  await setBackupMark(first, id, false);
  await setBackupMark(first, id, true);
  second.services.clock.advanceSeconds(60);
  await deleteRecording(second, id);
  await runBackup(second);
  runDuringNextRequest(first, first.server, () => syncDevices(first));

  await runFileJob(first);
  await runBackup(first);

  expect(first.account.files.size).toBe(0);
});
