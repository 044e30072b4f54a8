import { syncDevices } from './devices';
import {
  deleteRecordingRow,
  listRecordings,
  saveRecording,
  updateBackupMark,
} from '../../src/db/repositories/recordings';
import { getRecordingFile } from '../../src/domain/recordings';
import { backUpRecordings } from '../../src/store/backup/thunks';
import { changeSetting } from '../../src/store/settings/thunks';
import { readUserData, writeUserData } from '../../src/store/userData/thunks';
import type { TestDevice } from '../createTestStore';

export const AUDIO = 'audio bytes';

export async function addRecording({ store, services }: TestDevice) {
  const id = services.createId();
  const recording = { id, page: 600, durationSec: 10, createdAt: services.clock.now() };
  await services.fileStore.writeText(getRecordingFile(id), AUDIO);
  await store.dispatch(writeUserData((scope) => saveRecording(scope, recording)));
  services.clock.advanceSeconds(10);
  return id;
}

export function setBackupMark({ store }: TestDevice, id: string, isMarked: boolean) {
  return store.dispatch(writeUserData((scope) => updateBackupMark(scope, id, isMarked)));
}

export function deleteRecording({ store }: TestDevice, id: string) {
  return store.dispatch(writeUserData((scope) => deleteRecordingRow(scope, id)));
}

/** Adds a marked recording and turns backup on. */
export async function queueRecording(device: TestDevice) {
  const id = await addRecording(device);
  await setBackupMark(device, id, true);
  await device.store.dispatch(changeSetting('backupEnabled', true));
  return id;
}

/** Runs the jobs that follow a write: rows, files, and the rows that the files changed. */
export async function runBackup(device: TestDevice) {
  await syncDevices(device);
  await device.store.dispatch(backUpRecordings());
  await syncDevices(device);
}

export async function addBackedUpRecording(device: TestDevice) {
  const id = await queueRecording(device);
  await runBackup(device);
  return id;
}

export function listAllRecordings({ store }: TestDevice) {
  return store.dispatch(readUserData((scope) => listRecordings(scope, { offset: 0, limit: 100 })));
}

export async function listUploadStates(device: TestDevice) {
  return (await listAllRecordings(device)).map(({ uploadState }) => uploadState);
}

export async function hasLocalFile({ services }: TestDevice, id: string) {
  return (await services.fileStore.findUri(getRecordingFile(id))) !== null;
}
