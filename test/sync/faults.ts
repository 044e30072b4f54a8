import type { TestServer } from './devices';
import { connectivityChanged } from '../../src/store/connectivity/slice';
import type { TestDevice } from '../createTestStore';

const createNetworkError = () => new TypeError('Network request failed');

export function setOnline({ store }: TestDevice, isOnline: boolean) {
  store.dispatch(connectivityChanged({ isOnline }));
}

export function failNextRequest({ services }: TestDevice) {
  services.fetch.mockRejectedValueOnce(createNetworkError());
}

export function passNextRequest({ services }: TestDevice, server: TestServer) {
  services.fetch.mockImplementationOnce(server.fetch);
}

/** Runs `task` after the server has handled the next request, and before the device knows. */
export function runDuringNextRequest(
  { services }: TestDevice,
  server: TestServer,
  task: () => Promise<unknown>,
) {
  services.fetch.mockImplementationOnce(async (input, init) => {
    const response = await server.fetch(input, init);
    await task();
    return response;
  });
}

export function loseNextResponse(device: TestDevice, server: TestServer) {
  runDuringNextRequest(device, server, () => Promise.reject(createNetworkError()));
}

/** Stops the database from growing. Returns the function that frees space. */
export async function fillDisk({ services }: TestDevice) {
  const connection = await services.openSqlConnection();
  await connection.execute('pragma max_page_count = 1');
  return () => connection.execute('pragma max_page_count = 1000000');
}

export async function ignoreFailure(promise: Promise<unknown>) {
  await Promise.allSettled([promise]);
}
