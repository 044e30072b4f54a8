import { selectRecorderNotice } from './selectors';
import { startRecording } from './startThunks';
import { closeRecorder, stopAndSaveRecording } from './stopThunks';
import { readRecordings, recordPage } from '../../../test/audio/recordPage';
import { createGuestStore, type TestDevice } from '../../../test/createTestStore';

async function recordSeconds(seconds: number) {
  const device = await createGuestStore();
  await device.store.dispatch(startRecording(600));
  device.services.recorder.advanceSeconds(seconds);
  return device;
}

function waitForNotice({ store }: TestDevice) {
  return new Promise((resolve) => {
    store.subscribe(() => {
      const notice = selectRecorderNotice(store.getState());
      if (notice) resolve(notice);
    });
  });
}

afterEach(() => jest.restoreAllMocks());

test('a recording is saved with a path relative to the documents directory', async () => {
  const device = await recordSeconds(10);

  const { latestRecordingId: id } = await device.store.dispatch(stopAndSaveRecording());

  expect(await readRecordings(device)).toMatchObject([
    { id, page: 600, durationSec: 10, localUri: `recordings/${id}.m4a`, isFileMissing: false },
  ]);
});

test('a recording under one second is discarded', async () => {
  const device = await recordSeconds(0.4);

  const result = await device.store.dispatch(stopAndSaveRecording());

  expect(result).toEqual({ outcome: 'tooShort', latestRecordingId: null });
  expect(await readRecordings(device)).toEqual([]);
});

test('a recording stops and is saved at 30 minutes', async () => {
  const device = await recordSeconds(1900);

  expect(await waitForNotice(device)).toBe('limitReached');
  expect(await readRecordings(device)).toMatchObject([{ durationSec: 1800 }]);
});

test('a recorder that stops after the limit still reports the limit', async () => {
  const device = await recordSeconds(10);
  const { recorder } = device.services;
  const stopRecorder = recorder.stop.bind(recorder);
  recorder.stop = async () => ({ ...(await stopRecorder()), durationMs: 1_801_200 });

  recorder.advanceSeconds(1800);

  expect(await waitForNotice(device)).toBe('limitReached');
});

test('a phone call keeps what was recorded', async () => {
  const device = await recordSeconds(42);

  device.services.recorder.interrupt();

  expect(await waitForNotice(device)).toBe('interrupted');
  expect(await readRecordings(device)).toMatchObject([{ durationSec: 42 }]);
});

test('a recording stops and is saved when storage runs low', async () => {
  const device = await recordSeconds(10);
  jest.spyOn(device.services.fileStore, 'getFreeBytes').mockReturnValue(1_000_000);

  device.services.recorder.advanceSeconds(10);

  expect(await waitForNotice(device)).toBe('storageLow');
  expect(await readRecordings(device)).toMatchObject([{ durationSec: 20 }]);
});

test('a failed save can be repeated', async () => {
  const device = await recordSeconds(10);
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));

  const firstResult = await device.store.dispatch(stopAndSaveRecording());
  await device.store.dispatch(stopAndSaveRecording());

  expect(firstResult.outcome).toBe('saveFailed');
  expect(await readRecordings(device)).toMatchObject([{ durationSec: 10, isFileMissing: false }]);
});

test('a stop during a save returns the same recording', async () => {
  const device = await recordSeconds(10);
  void device.store.dispatch(stopAndSaveRecording());

  const { latestRecordingId } = await device.store.dispatch(stopAndSaveRecording());

  expect(await readRecordings(device)).toMatchObject([{ id: latestRecordingId }]);
});

test('closing during the start releases the microphone', async () => {
  const { store, services } = await createGuestStore();

  await Promise.all([store.dispatch(startRecording(600)), store.dispatch(closeRecorder())]);

  expect(services.recorder.isRecording).toBe(false);
});

test("the next page does not get the previous page's recording", async () => {
  const device = await createGuestStore();
  await recordPage(device);
  await device.store.dispatch(closeRecorder());

  const { latestRecordingId } = await device.store.dispatch(stopAndSaveRecording());

  expect(latestRecordingId).toBeNull();
});
