import { createErrorResponse } from '../../test/fakes/InMemoryServer';
import { selectState } from '../../test/sync/actions';
import { createSignedInStore, restartApp, syncDevices } from '../../test/sync/devices';
import {
  failNextRequest,
  ignoreFailure,
  runDuringNextRequest,
  setOnline,
} from '../../test/sync/faults';
import { runAllJobs } from '../../test/sync/jobs';
import {
  addBackedUpRecording,
  addRecording,
  AUDIO,
  listUploadStates,
  queueRecording,
  runBackup,
  setBackupMark,
} from '../../test/sync/recordings';
import { getRecordingFile } from '../domain/recordings';
import { backupRetryRequested } from '../store/backup/events';
import { selectUploadRefusals } from '../store/backup/slice';
import { backUpRecordings } from '../store/backup/thunks';
import { changeSetting } from '../store/settings/thunks';

async function createQueuedDevice() {
  const device = await createSignedInStore();
  return { device, id: await queueRecording(device) };
}

test('a marked recording and its key reach the server', async () => {
  const { device, id } = await createQueuedDevice();
  await runAllJobs(device);
  expect(Buffer.from(device.account.files.get(id)!).toString()).toBe(AUDIO);
  expect(device.account.listRows('recordings')).toMatchObject([
    { remoteKey: `${device.account.id}/${id}` },
  ]);
});

test('neither the file nor the row of an unmarked recording is sent', async () => {
  const device = await createSignedInStore();
  await device.store.dispatch(changeSetting('backupEnabled', true));
  await addRecording(device);
  await runBackup(device);
  expect([...device.account.files, ...device.account.listRows('recordings')]).toEqual([]);
});

test('nothing is sent while backup is off', async () => {
  const device = await createSignedInStore();
  await setBackupMark(device, await addRecording(device), true);
  await runBackup(device);
  expect([...device.account.files, ...device.account.listRows('recordings')]).toEqual([]);
});

test('the state goes from local through uploading to uploaded', async () => {
  const { device } = await createQueuedDevice();
  const states = await listUploadStates(device);
  const recordState = async () => states.push(...(await listUploadStates(device)));
  runDuringNextRequest(device, device.server, recordState);

  await device.store.dispatch(backUpRecordings());
  await recordState();

  expect(states).toEqual(['local', 'uploading', 'uploaded']);
});

test('a network failure sets the state to failed', async () => {
  const { device } = await createQueuedDevice();
  failNextRequest(device);
  await ignoreFailure(device.store.dispatch(backUpRecordings()));
  expect(await listUploadStates(device)).toEqual(['failed']);
});

test('a failed upload is retried after the others', async () => {
  const { device, id: failedId } = await createQueuedDevice();
  const laterId = await queueRecording(device);
  failNextRequest(device);
  await ignoreFailure(device.store.dispatch(backUpRecordings()));

  await device.store.dispatch(backUpRecordings());

  expect([...device.account.files.keys()]).toEqual([laterId, failedId]);
});

test('a recording whose file is missing does not block the others', async () => {
  const { device, id } = await createQueuedDevice();
  await device.services.fileStore.deleteFile(getRecordingFile(id));
  await addBackedUpRecording(device);
  expect(await listUploadStates(device)).toEqual(['uploaded', 'failed']);
});

describe('an upload cut off by an app exit', () => {
  async function interruptUpload() {
    const { device } = await createQueuedDevice();
    await syncDevices(device);
    await new Promise((onRequest) => {
      device.services.fetch.mockImplementationOnce(() => new Promise(onRequest));
      void device.store.dispatch(backUpRecordings());
    });
    return restartApp(device);
  }

  test('shows as failed while offline', async () => {
    const device = await interruptUpload();
    setOnline(device, false);
    await runAllJobs(device);
    expect(await listUploadStates(device)).toEqual(['failed']);
  });

  test('is retried at the next start', async () => {
    const device = await interruptUpload();
    await runAllJobs(device);
    expect(await listUploadStates(device)).toEqual(['uploaded']);
  });
});

describe('an upload over the quota', () => {
  async function exceedQuota() {
    const { device, id } = await createQueuedDevice();
    device.services.fetch.mockResolvedValueOnce(createErrorResponse(413, 'storage_quota_exceeded'));
    await device.store.dispatch(backUpRecordings());
    return { device, id };
  }

  test('is reported', async () => {
    const { device, id } = await exceedQuota();
    expect(selectState(device, selectUploadRefusals)).toEqual({ [id]: 'quotaExceeded' });
  });

  test('is not repeated by itself', async () => {
    const { device } = await exceedQuota();
    await runAllJobs(device);
    expect(await listUploadStates(device)).toEqual(['failed']);
  });

  test('is repeated when the user asks', async () => {
    const { device } = await exceedQuota();
    device.store.dispatch(backupRetryRequested());
    await runAllJobs(device);
    expect(await listUploadStates(device)).toEqual(['uploaded']);
  });
});
