import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

const DEFAULT_TIMEOUT_MS = 10_000;
const COACH_TIMEOUT_MS = 60_000;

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
  return {
    baseUrl: services.apiUrl,
    fetch(request: Request) {
      const timeoutMs = request.url.endsWith('/coach') ? COACH_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
      return services.fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    },
  };
}
