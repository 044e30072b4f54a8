import { downloadRecording } from './thunks';
import { addDevice, createSignedInStore } from '../../../test/sync/devices';
import { ignoreFailure } from '../../../test/sync/faults';
import { addBackedUpRecording, AUDIO, listAllRecordings } from '../../../test/sync/recordings';

async function createSecondDevice() {
  const first = await createSignedInStore();
  const id = await addBackedUpRecording(first);
  return { device: await addDevice(first.server), account: first.account, id };
}

test('another device lists a backed-up recording without its file', async () => {
  const { device, id } = await createSecondDevice();
  expect(await listAllRecordings(device)).toMatchObject([
    { id, page: 600, localUri: null, isMarkedForBackup: true, uploadState: 'uploaded' },
  ]);
});

test("a download stores the audio at the row's localUri", async () => {
  const { device, id } = await createSecondDevice();
  await device.store.dispatch(downloadRecording(id));
  const [recording] = await listAllRecordings(device);
  const file = { root: 'document', path: recording!.localUri! } as const;
  expect(await device.services.fileStore.readText(file)).toBe(AUDIO);
});

test('a download of a file that the server lacks rejects', async () => {
  const { device, account, id } = await createSecondDevice();
  account.files.clear();
  await expect(device.store.dispatch(downloadRecording(id))).rejects.toMatchObject({ status: 404 });
});

test('a download to a full disk leaves the row without a localUri', async () => {
  const { device, id } = await createSecondDevice();
  device.services.fileStore.isDiskFull = true;
  await ignoreFailure(device.store.dispatch(downloadRecording(id)));
  expect(await listAllRecordings(device)).toMatchObject([{ localUri: null }]);
});
