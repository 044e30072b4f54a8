import type { components } from './schema';

type ErrorBody = components['schemas']['ErrorBody'];

/** The code of a request that got no complete response: no network, no server or a timeout. */
export const NETWORK_ERROR_CODE = 'network_error';

interface ApiErrorDetails extends ErrorBody {
  status?: number;
  retryAfterSec?: number;
}

/** A request that failed. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, `unexpected_response` or `NETWORK_ERROR_CODE`. */
  readonly code: string;
  /** The HTTP status, if there was a response. */
  readonly status: number | undefined;
  readonly retryAfterSec: number | undefined;

  constructor({ code, message, status, retryAfterSec }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterSec = retryAfterSec;
  }
}

export function throwNetworkError(cause: unknown): never {
  throw new ApiError({ code: NETWORK_ERROR_CODE, message: String(cause) });
}

/** `body` is the parsed response. It is not an `ErrorBody` if a proxy answered for the server. */
export function createResponseError(status: number, body: unknown, retryAfterSec?: number) {
  const { code, message } = isErrorBody(body)
    ? body
    : { code: 'unexpected_response', message: `HTTP status ${status}` };
  return new ApiError({ code, message, status, retryAfterSec });
}

/** Returns the code of an `ApiError`, and `null` for any other error. */
export function getApiErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
