import { requestCode, verifyCode } from '../../src/store/session/signInThunks';
import { startApp } from '../../src/store/session/thunks';
import { syncAccount } from '../../src/store/sync/thunks';
import { createGuestStore, createTestStore, type TestDevice } from '../createTestStore';
import { createTestServices } from '../fakes/createTestServices';
import { FakeTimer } from '../fakes/FakeTimer';
import { InMemoryServer } from '../fakes/InMemoryServer';

export const EMAIL = 'maryam@example.com';

/** The in-memory server or the real one. */
export interface TestServer {
  url: string;
  fetch: typeof fetch;
  readLastCode(email: string): Promise<string>;
}

export function createConnectedServices(server: TestServer) {
  const services = { ...createTestServices(), apiUrl: server.url };
  services.fetch.mockImplementation(server.fetch);
  return services;
}

/** Verifies a code, and stops before the restore. */
export async function startSession({ store }: TestDevice, server: TestServer, email = EMAIL) {
  await store.dispatch(requestCode(email));
  await store.dispatch(verifyCode(email, await server.readLastCode(email)));
}

/** Signs in, restores the account and pushes the guest's rows. */
export async function signIn(device: TestDevice, server: TestServer, email = EMAIL) {
  await startSession(device, server, email);
  await syncDevices(device, device);
}

/** Syncs each device, in order. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const { store } of devices) await store.dispatch(syncAccount());
}

/** The first device of an account with juz 30, on a new in-memory server. */
export async function createSignedInStore() {
  const server = new InMemoryServer();
  const device = await createGuestStore({ services: createConnectedServices(server) });
  await signIn(device, server);
  return { ...device, server, account: server.getAccount(EMAIL) };
}

/** A fresh install that has signed in from Welcome. */
export async function addDevice(server: TestServer, email = EMAIL) {
  const device = createTestStore(createConnectedServices(server));
  await signIn(device, server, email);
  return device;
}

export async function createTwoDevices() {
  const first = await createSignedInStore();
  return { first, second: await addDevice(first.server) };
}

/** Starts the app again on the same storage. The timers of the closed app never fire. */
export async function restartApp({ services }: TestDevice) {
  const device = createTestStore({ ...services, timer: new FakeTimer() });
  await device.store.dispatch(startApp());
  return device;
}
