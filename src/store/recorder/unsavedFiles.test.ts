import { startRecording } from './startThunks';
import { stopAndSaveRecording } from './stopThunks';
import { readRecordings } from '../../../test/audio/recordPage';
import { createGuestStore, createTestStore, type TestDevice } from '../../../test/createTestStore';
import { eraseDeviceData } from '../session/deletionThunks';
import { selectUserId } from '../session/selectors';
import { continueAsGuest } from '../session/thunks';

async function startCapture() {
  const device = await createGuestStore();
  await device.store.dispatch(startRecording(600));
  device.services.recorder.advanceSeconds(10);
  return device;
}

async function failSave({ store, database }: TestDevice) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));
  await store.dispatch(stopAndSaveRecording());
}

async function restartAsGuest({ services }: TestDevice) {
  const device = createTestStore(services);
  await device.store.dispatch(continueAsGuest());
  await new Promise((resolve) => setImmediate(resolve));
  return device;
}

test('a recording whose save failed is saved at the next start', async () => {
  const device = await startCapture();
  await failSave(device);

  const restartedDevice = await restartAsGuest(device);

  expect(await readRecordings(restartedDevice)).toMatchObject([
    { page: 600, durationSec: 10, createdAt: device.services.clock.now(), isFileMissing: false },
  ]);
});

test('an unsaved file is moved once', async () => {
  const device = await startCapture();
  await failSave(device);
  const moveFile = jest.spyOn(device.services.fileStore, 'moveFile');

  await restartAsGuest(device);

  expect(moveFile).toHaveBeenCalledTimes(1);
});

test('the file of a capture that was never stopped is deleted at the next start', async () => {
  const device = await startCapture();

  await restartAsGuest(device);

  expect(device.services.fileStore.contentsByUri.size).toBe(0);
});

test("an erased user's unsaved file is deleted at the next start", async () => {
  const device = await startCapture();
  await failSave(device);
  await device.store.dispatch(eraseDeviceData(selectUserId(device.store.getState())!));

  await restartAsGuest(device);

  expect(device.services.fileStore.contentsByUri.size).toBe(0);
});

test("an erased user's unsaved file does not block the next user's recording", async () => {
  const device = await startCapture();
  const { store, services } = device;
  await failSave(device);
  await store.dispatch(eraseDeviceData(selectUserId(store.getState())!));
  await store.dispatch(continueAsGuest());

  await store.dispatch(startRecording(601));
  services.recorder.advanceSeconds(10);
  await store.dispatch(stopAndSaveRecording());

  expect(await readRecordings(device)).toMatchObject([{ page: 601 }]);
});

test('a second load of the plan keeps the file of a running capture', async () => {
  const { store } = await startCapture();

  await store.dispatch(continueAsGuest());

  expect((await store.dispatch(stopAndSaveRecording())).outcome).toBe('saved');
});
