import { startRecording } from './startThunks';
import { stopAndSaveRecording } from './stopThunks';
import { readRecordings } from '../../../test/audio/recordPage';
import { createGuestStore, createTestStore, type TestDevice } from '../../../test/createTestStore';
import type { TestServices } from '../../../test/fakes/createTestServices';
import { InMemoryServer } from '../../../test/fakes/InMemoryServer';
import { flushMicrotasks } from '../../../test/flushMicrotasks';
import { createConnectedServices, signIn } from '../../../test/sync/devices';
import { eraseDeviceData, keepDataAsGuest } from '../session/deletionThunks';
import { selectUserId } from '../session/selectors';
import { continueAsGuest } from '../session/thunks';

async function startCapture(services?: TestServices) {
  const device = await createGuestStore({ services });
  await device.store.dispatch(startRecording(600));
  device.services.recorder.advanceSeconds(10);
  return device;
}

function failNextTransaction({ database }: TestDevice) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));
}

async function failSave(device: TestDevice) {
  failNextTransaction(device);
  await device.store.dispatch(stopAndSaveRecording());
}

async function restartAsGuest({ services }: TestDevice) {
  const device = createTestStore(services);
  await device.store.dispatch(continueAsGuest());
  await flushMicrotasks();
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

describe('a recording whose save failed', () => {
  test('is kept when the guest signs in', async () => {
    const server = new InMemoryServer();
    const device = await startCapture(createConnectedServices(server));
    await failSave(device);

    await signIn(device, server);

    expect(await readRecordings(device)).toMatchObject([{ page: 600, isFileMissing: false }]);
  });

  test('stops a sign-in while it still cannot be saved', async () => {
    const server = new InMemoryServer();
    const device = await startCapture(createConnectedServices(server));
    await failSave(device);
    failNextTransaction(device);

    await expect(signIn(device, server)).rejects.toThrow('failed to save again');
  });

  test("is kept with a deleted account's data after a restart", async () => {
    const server = new InMemoryServer();
    const device = await createGuestStore({ services: createConnectedServices(server) });
    await signIn(device, server);
    await device.store.dispatch(startRecording(600));
    device.services.recorder.advanceSeconds(10);
    await failSave(device);

    const restartedDevice = createTestStore(device.services);
    await restartedDevice.store.dispatch(keepDataAsGuest(selectUserId(device.store.getState())!));

    expect(await readRecordings(restartedDevice)).toMatchObject([{ page: 600 }]);
  });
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

test("an erased user's unsaved file is deleted at once", async () => {
  const device = await startCapture();
  await failSave(device);
  await device.store.dispatch(eraseDeviceData(selectUserId(device.store.getState())!));

  await flushMicrotasks();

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
