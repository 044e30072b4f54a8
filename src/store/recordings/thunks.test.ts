import { deleteRecording, setBackupMark, shareRecording } from './thunks';
import { readRecordings, recordPage } from '../../../test/audio/recordPage';
import { createGuestStore } from '../../../test/createTestStore';
import { createSignedInStore } from '../../../test/sync/devices';
import { getRecordingFile } from '../../domain/recordings';
import { backUpRecordings } from '../backup/thunks';
import { changeSetting } from '../settings/thunks';

test('recordings are listed newest first', async () => {
  const device = await createGuestStore();
  await recordPage(device, 600);
  await recordPage(device, 582);

  expect(await readRecordings(device)).toMatchObject([{ page: 582 }, { page: 600 }]);
});

test('a recording without its file is listed as missing', async () => {
  const device = await createGuestStore();
  const { id } = await recordPage(device);

  await device.services.fileStore.deleteFile(getRecordingFile(id));

  expect(await readRecordings(device)).toMatchObject([{ id, isFileMissing: true }]);
});

test('deleteRecording removes the row and the file', async () => {
  const device = await createGuestStore();
  const { id } = await recordPage(device);

  await device.store.dispatch(deleteRecording(id));

  expect(await readRecordings(device)).toEqual([]);
  expect(device.services.fileStore.contentsByUri.size).toBe(0);
});

test('shareRecording shares a copy named by page and date', async () => {
  const device = await createGuestStore();

  await device.store.dispatch(shareRecording(await recordPage(device)));

  expect(device.services.sharing.shareFile).toHaveBeenCalledWith(
    'file:///cache/shared-recording/dawr-page-600-2027-01-08.m4a',
    'audio/mp4',
  );
});

test('unmarking a recording that exists only in the backup downloads it first', async () => {
  const device = await createSignedInStore();
  const { store, services } = device;
  await store.dispatch(changeSetting('backupEnabled', true));
  await store.dispatch(setBackupMark(await recordPage(device), true));
  await store.dispatch(backUpRecordings());
  const recording = (await readRecordings(device))[0]!;
  await services.fileStore.deleteFile(getRecordingFile(recording.id));

  await store.dispatch(setBackupMark(recording, false));

  expect(await services.fileStore.readText(getRecordingFile(recording.id))).toBe('recorded audio');
});
