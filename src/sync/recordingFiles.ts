// The file store streams a transfer natively, so a recording never enters JavaScript's memory.
import type { AccountContext } from './types';
import { createResponseError, getApiErrorCode, throwNetworkError } from '../api/ApiError';
import { getAuthorizationHeaders } from '../api/createApiClient';
import type { components } from '../api/schema';
import { unwrapResponse } from '../api/unwrapResponse';
import { getRecordingFile, RECORDING_MIME_TYPE } from '../domain/recordings';

const BASE_TIMEOUT_MS = 30_000;
/** 128 kbit/s, a poor mobile connection. */
const MIN_BYTES_PER_MS = 16;
/** The server's default limit. */
const MAX_RECORDING_BYTES = 64 * 1024 * 1024;

/** Returns the `remoteKey`. */
export async function uploadFile(account: AccountContext, recordingId: string, sizeBytes: number) {
  const headers = {
    ...getAuthorizationHeaders(account.token),
    'Content-Type': RECORDING_MIME_TYPE,
  };
  const options = { headers, signal: createTimeoutSignal(sizeBytes) };
  const { status, body } = await account.services.fileStore
    .upload(getRecordingFile(recordingId), getFileUrl(account, recordingId), options)
    .catch(throwNetworkError);
  if (status !== 200) throw createResponseError(status, parseErrorBody(body));

  const response: components['schemas']['UploadResponse'] = JSON.parse(body);
  return response.remoteKey;
}

export async function downloadFile(account: AccountContext, recordingId: string): Promise<void> {
  const headers = getAuthorizationHeaders(account.token);
  const options = { headers, signal: createTimeoutSignal(MAX_RECORDING_BYTES) };
  const { status } = await account.services.fileStore
    .download(getFileUrl(account, recordingId), getRecordingFile(recordingId), options)
    .catch(throwNetworkError);
  if (status !== 200) throw createResponseError(status, null);
}

/** Also succeeds if the server has no such file, or keeps it for another device's later mark. */
export async function deleteRemoteFile({ api }: AccountContext, id: string): Promise<void> {
  try {
    await unwrapResponse(api.DELETE('/recordings/{id}', { params: { path: { id } } }));
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code !== 'not_found' && code !== 'recording_in_use') throw error;
  }
}

function getFileUrl({ services }: AccountContext, recordingId: string): string {
  return `${services.apiUrl}/recordings/${recordingId}`;
}

function createTimeoutSignal(sizeBytes: number): AbortSignal {
  return AbortSignal.timeout(BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS));
}

/** A proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}
