import { cancelSignIn, signOut } from './signInThunks';
import { listPendingRevocations, readStoredSession } from './storedSession';
import { continueAsGuest, startApp } from './thunks';
import { createGuestStore, createTestStore, type TestDevice } from '../../../test/createTestStore';
import { createErrorResponse, InMemoryServer } from '../../../test/fakes/InMemoryServer';
import {
  createConnectedServices,
  createSignedInStore,
  restartApp,
  startSession,
} from '../../../test/sync/devices';
import { failNextRequest, setOnline } from '../../../test/sync/faults';
import { runAllJobs } from '../../../test/sync/jobs';
import { appForegrounded } from '../appEvents';

const RETRY_TRIGGERS: [string, (device: TestDevice) => unknown][] = [
  ['a reconnection', (device) => setOnline(device, true)],
  ['a return to the foreground', ({ store }) => store.dispatch(appForegrounded())],
  ['a restart', restartApp],
];

async function runSignOut(device: TestDevice) {
  await device.store.dispatch(signOut());
  await runAllJobs(device);
}

test('a sign-out ends the session on the server', async () => {
  const device = await createSignedInStore();
  await runSignOut(device);
  expect(device.server.sessionCount).toBe(0);
});

test("a guest's cancelled sign-in ends the session on the server", async () => {
  const server = new InMemoryServer();
  const device = await createGuestStore({ services: createConnectedServices(server) });
  await startSession(device, server);

  await device.store.dispatch(cancelSignIn());
  await runAllJobs(device);

  expect(server.sessionCount).toBe(0);
});

test('a session that has outlived the database is ended on the server', async () => {
  const { server, services } = await createSignedInStore();
  const { secureStore } = services;
  const device = createTestStore({ ...createConnectedServices(server), secureStore });

  await device.store.dispatch(startApp());
  await runAllJobs(device);

  expect(server.sessionCount).toBe(0);
});

test.each([
  [401, 0],
  [503, 1],
])('a revocation that gets %i leaves %i pending', async (status, expectedCount) => {
  const device = await createSignedInStore();
  device.services.fetch.mockResolvedValueOnce(createErrorResponse(status, 'error'));
  await runSignOut(device);
  expect(await listPendingRevocations(device.services.secureStore)).toHaveLength(expectedCount);
});

describe('after a sign-out without a network', () => {
  async function signOutOffline() {
    const device = await createSignedInStore();
    failNextRequest(device);
    await runSignOut(device);
    return device;
  }

  test('the device has no session token', async () => {
    const { services } = await signOutOffline();
    expect(await readStoredSession(services.secureStore)).toBeNull();
  });

  test.each(RETRY_TRIGGERS)('%s ends the session on the server', async (_name, triggerRetry) => {
    const device = await signOutOffline();
    await triggerRetry(device);
    await runAllJobs(device);
    expect(device.server.sessionCount).toBe(0);
  });

  test.each(RETRY_TRIGGERS)('%s sends nothing for a guest', async (_name, triggerRetry) => {
    const device = await signOutOffline();
    device.services.fetch.mockClear();
    await device.store.dispatch(continueAsGuest());

    await triggerRetry(device);
    await runAllJobs(device);

    expect(device.services.fetch).not.toHaveBeenCalled();
  });

  test("a guest's sign-in leaves only the new session on the server", async () => {
    const device = await signOutOffline();
    await device.store.dispatch(continueAsGuest());

    await startSession(device, device.server);
    await runAllJobs(device);

    expect(device.server.sessionCount).toBe(1);
  });
});
