import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 10_000;
const COACH_TIMEOUT_MS = 60_000;
/** Enough for a pull of 1,000 rows, about 270 kB, at 20 kbit/s. */
const BODY_TIMEOUT_MS = 120_000;

type AccountPath = '/account' | '/auth/session' | '/coach' | '/recordings/{id}' | '/sync';

/** The routes that need no token. Their requests carry no identifier. */
export type ApiClient = Client<Omit<paths, AccountPath>>;

/** The routes that need a token. */
export type AccountApiClient = Client<Pick<paths, AccountPath>>;

interface NetworkServices {
  apiUrl: string;
  fetch: typeof fetch;
}

export function createApiClient(services: NetworkServices): ApiClient {
  return createClient(getClientOptions(services));
}

export function createAccountApiClient(services: NetworkServices, token: string): AccountApiClient {
  return createClient({ ...getClientOptions(services), headers: getAuthorizationHeaders(token) });
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function getClientOptions(services: NetworkServices) {
  return { baseUrl: services.apiUrl, fetch: (request: Request) => sendRequest(services, request) };
}

/** Aborts a request whose response does not start in time, or whose body then does not end. */
async function sendRequest(services: NetworkServices, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutMs = request.url.endsWith('/coach') ? COACH_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const responseTimeout = AbortSignal.timeout(timeoutMs);
  responseTimeout.addEventListener('abort', abortRequest);

  const response = await services.fetch(request, { signal: controller.signal });
  responseTimeout.removeEventListener('abort', abortRequest);
  AbortSignal.timeout(BODY_TIMEOUT_MS).addEventListener('abort', abortRequest);
  return response;
}
