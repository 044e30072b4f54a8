import { createResponseError, throwNetworkError } from './ApiError';

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the data of a successful request. Every failure rejects with an `ApiError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch(throwNetworkError);
  if (response.ok) return data as Data;

  const retryAfterSec = Number(response.headers.get('Retry-After')) || undefined;
  throw createResponseError(response.status, error, retryAfterSec);
}
