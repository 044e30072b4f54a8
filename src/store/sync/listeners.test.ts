import { DEBOUNCE_MS } from './addAccountJob';
import { syncRequested } from './events';
import { selectSyncStatus } from './slice';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';
import { createErrorResponse } from '../../../test/fakes/InMemoryServer';
import { revisePage, selectState } from '../../../test/sync/actions';
import { createSignedInStore } from '../../../test/sync/devices';
import { failNextRequest, setOnline } from '../../../test/sync/faults';
import { runAllJobs, runDueJobs } from '../../../test/sync/jobs';
import { queueRecording } from '../../../test/sync/recordings';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { signOut } from '../session/signInThunks';

/** A signed-in device with no job pending and no call recorded. */
async function createIdleDevice() {
  const device = await createSignedInStore();
  await runAllJobs(device);
  device.services.fetch.mockClear();
  device.services.timer.delaysMs.length = 0;
  return device;
}

afterEach(() => jest.restoreAllMocks());

test.each<[string, (device: TestDevice) => unknown]>([
  ['a write', (device) => revisePage(device)],
  ['a return to the foreground', ({ store }) => store.dispatch(appForegrounded())],
  ['a reconnection', (device) => setOnline(device, true)],
  ['a socket event', ({ services }) => services.syncSocket.emitSyncRequired()],
])('%s starts a sync', async (_name, triggerSync) => {
  const device = await createIdleDevice();
  await triggerSync(device);
  await runAllJobs(device);
  expect(device.services.fetch).toHaveBeenCalledTimes(1);
});

test('a guest opens no connection', async () => {
  const device = await createGuestStore();
  await revisePage(device);
  await queueRecording(device);
  device.store.dispatch(appForegrounded());
  await runAllJobs(device);
  expect(device.services.fetch).not.toHaveBeenCalled();
  expect(device.services.syncSocket.isConnected).toBe(false);
});

test('writes in quick succession share one request', async () => {
  const device = await createIdleDevice();
  for (const page of [582, 583, 584]) await revisePage(device, page);
  await runAllJobs(device);
  expect(device.services.fetch).toHaveBeenCalledTimes(1);
});

test('a trigger during a sync does not start a second one', async () => {
  const device = await createIdleDevice();
  device.services.fetch.mockReturnValueOnce(new Promise(() => {}));
  for (let triggerCount = 0; triggerCount < 2; triggerCount++) {
    device.store.dispatch(syncRequested());
    await runDueJobs(device);
  }
  expect(device.services.fetch).toHaveBeenCalledTimes(1);
});

test('an offline write is counted and not sent', async () => {
  const device = await createIdleDevice();
  setOnline(device, false);
  await revisePage(device);
  await runAllJobs(device);
  expect(selectState(device, selectSyncStatus).pendingCount).toBe(1);
  expect(device.services.fetch).not.toHaveBeenCalled();
});

test('a failed sync is retried with doubling delays until it succeeds', async () => {
  const device = await createIdleDevice();
  await revisePage(device);
  jest.spyOn(Math, 'random').mockReturnValue(0);
  for (let failureCount = 0; failureCount < 3; failureCount++) failNextRequest(device);

  await runAllJobs(device);

  const retryDelaysMs = device.services.timer.delaysMs.filter((delay) => delay !== DEBOUNCE_MS);
  expect(retryDelaysMs).toEqual([1000, 2000, 4000]);
  expect(device.account.listRows('revisionEntries')).toHaveLength(1);
});

test('a rate-limited sync waits for Retry-After', async () => {
  const device = await createIdleDevice();
  const response = createErrorResponse(429, 'too_many_requests', { 'Retry-After': '45' });
  device.services.fetch.mockResolvedValueOnce(response);
  device.store.dispatch(syncRequested());
  await runDueJobs(device);
  expect(device.services.timer.delaysMs.at(-1)).toBe(45_000);
});

test('a sync records its time', async () => {
  const device = await createIdleDevice();
  device.services.clock.advanceSeconds(90);
  device.store.dispatch(syncRequested());
  await runAllJobs(device);
  expect(selectState(device, selectSyncStatus).lastSyncedAt).toBe(device.services.clock.now());
});

test.each<[string, (device: TestDevice) => unknown]>([
  ['in the background', ({ store }) => store.dispatch(appBackgrounded())],
  ['offline', (device) => setOnline(device, false)],
  ['after a sign-out', ({ store }) => store.dispatch(signOut())],
])('the socket is closed %s', async (_name, changeState) => {
  const device = await createIdleDevice();
  await changeState(device);
  expect(device.services.syncSocket.isConnected).toBe(false);
});

test('the socket opens again in the foreground', async () => {
  const { store, services } = await createIdleDevice();
  store.dispatch(appBackgrounded());
  store.dispatch(appForegrounded());
  expect(services.syncSocket.isConnected).toBe(true);
});
