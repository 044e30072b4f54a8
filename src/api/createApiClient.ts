import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

export type ApiClient = Client<paths>;

export function createApiClient(services: { apiUrl: string; fetch: typeof fetch }): ApiClient {
  return createClient<paths>({ baseUrl: services.apiUrl, fetch: services.fetch });
}
