import { createAccountApiClient, createApiClient } from './createApiClient';
import { unwrapResponse } from './unwrapResponse';
import { createErrorResponse } from '../../test/fakes/InMemoryServer';

function createServices(response = Response.json({})) {
  const respond: typeof fetch = async () => response;
  return { apiUrl: 'http://localhost', fetch: jest.fn(respond) };
}

function getAuthorization(services: ReturnType<typeof createServices>) {
  return (services.fetch.mock.lastCall![0] as Request).headers.get('Authorization');
}

const requestHealth = (services: ReturnType<typeof createServices>) =>
  unwrapResponse(createApiClient(services).GET('/health'));

/** Returns the function that fires the timeout of a given length. */
function mockTimeouts() {
  const controllersByTimeout = new Map<number, AbortController>();
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
    const controller = new AbortController();
    controllersByTimeout.set(timeoutMs, controller);
    return controller.signal;
  });
  return (timeoutMs: number) => controllersByTimeout.get(timeoutMs)!.abort();
}

afterEach(() => jest.restoreAllMocks());

test('a public route gets no token', async () => {
  const services = createServices();
  await createApiClient(services).GET('/reciters');
  expect(getAuthorization(services)).toBeNull();
});

test('an account route gets the bearer token', async () => {
  const services = createServices();
  await createAccountApiClient(services, 'secret').DELETE('/account');
  expect(getAuthorization(services)).toBe('Bearer secret');
});

test.each([
  ['/sync', 10_000],
  ['/coach', 60_000],
] as const)('no response from %s in %i ms is a network error', async (path, timeoutMs) => {
  const fireTimeout = mockTimeouts();
  const services = createServices();
  services.fetch.mockImplementation(
    (_input, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );
  const request = createAccountApiClient(services, 'secret').POST(path, { body: {} as never });

  fireTimeout(timeoutMs);

  await expect(unwrapResponse(request)).rejects.toMatchObject({ code: 'network_error' });
});

test.each([
  [10_000, false],
  [120_000, true],
])('a body that has started is aborted after %i ms: %s', async (timeoutMs, expected) => {
  const fireTimeout = mockTimeouts();
  const services = createServices();
  await createApiClient(services).GET('/health', { parseAs: 'stream' });

  fireTimeout(timeoutMs);

  expect(services.fetch.mock.lastCall![1]?.signal?.aborted).toBe(expected);
});

test('a truncated body is a network error', async () => {
  const services = createServices(new Response('{"status":'));
  await expect(requestHealth(services)).rejects.toMatchObject({ code: 'network_error' });
});

test("an error has the server's code, status and Retry-After", async () => {
  const response = createErrorResponse(429, 'too_many_requests', { 'Retry-After': '840' });
  await expect(requestHealth(createServices(response))).rejects.toMatchObject({
    code: 'too_many_requests',
    status: 429,
    retryAfterSec: 840,
  });
});

test("a proxy's error page is an unexpected response", async () => {
  const services = createServices(new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await expect(requestHealth(services)).rejects.toMatchObject({
    code: 'unexpected_response',
    status: 502,
  });
});
