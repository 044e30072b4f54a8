import {
  completeRemoval,
  findNextUpload,
  listDeletedLocalFiles,
  listPendingRemovals,
  listStartedUploads,
  saveRemoteKey,
  updateDeviceState,
} from './backupRows';
import { deleteRemoteFile, uploadFile } from './recordingFiles';
import type { AccountContext } from './types';
import { ApiError } from '../api/ApiError';
import { getSettings } from '../db/repositories/settings';
import { getRecordingFile, type UploadState } from '../domain/recordings';

export type UploadRefusal = 'quotaExceeded' | 'tooLarge';

interface UploadOptions {
  skippedIds: string[];
  /** Called after each change of an `uploadState` is committed. */
  onStateChange: (state: UploadState) => void;
  /** Called for an upload that would fail again in the same way. */
  onRefusal: (recordingId: string, refusal: UploadRefusal) => void;
}

/** Marks as failed the uploads that an app exit cut off, and returns their number. */
export async function failInterruptedUploads(account: AccountContext): Promise<number> {
  const recordingIds = await account.read(listStartedUploads);
  for (const id of recordingIds) {
    await account.write((scope) => updateDeviceState(scope, id, { uploadState: 'failed' }));
  }
  return recordingIds.length;
}

/** Deletes the files of deleted recordings from the device, and unmarked ones from the server too. */
export async function deleteObsoleteFiles(account: AccountContext, onRemoteDeletion: () => void) {
  for (const id of await account.read(listDeletedLocalFiles)) {
    await account.services.fileStore.deleteFile(getRecordingFile(id));
    await account.write((scope) => updateDeviceState(scope, id, { localUri: null }));
  }
  for (const id of await account.read(listPendingRemovals)) {
    await deleteRemoteFile(account, id);
    await account.write((scope) => completeRemoval(scope, id));
    onRemoteDeletion();
  }
}

/** Uploads the marked recordings while backup is on. Rejects at the first retryable failure. */
export async function uploadRecordings(account: AccountContext, options: UploadOptions) {
  const skippedIds = [...options.skippedIds];
  while ((await account.read(getSettings)).backupEnabled) {
    const id = await account.read((scope) => findNextUpload(scope, skippedIds));
    if (id === undefined) return;
    skippedIds.push(id);
    await uploadRecording(account, id, options);
  }
}

async function uploadRecording(
  account: AccountContext,
  id: string,
  { onStateChange, onRefusal }: UploadOptions,
): Promise<void> {
  async function setUploadState(uploadState: UploadState) {
    await account.write((scope) => updateDeviceState(scope, id, { uploadState }));
    onStateChange(uploadState);
  }

  const sizeBytes = await account.services.fileStore.getFileSize(getRecordingFile(id));
  if (!sizeBytes) return setUploadState('failed');

  await setUploadState('uploading');
  try {
    const remoteKey = await uploadFile(account, id, sizeBytes);
    await account.write((scope) => saveRemoteKey(scope, id, remoteKey));
    onStateChange('uploaded');
  } catch (error) {
    await setUploadState('failed');
    if (!(error instanceof ApiError) || error.status !== 413) throw error;
    onRefusal(id, error.code === 'storage_quota_exceeded' ? 'quotaExceeded' : 'tooLarge');
  }
}
