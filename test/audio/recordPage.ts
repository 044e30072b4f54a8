import { startRecording } from '../../src/store/recorder/startThunks';
import { stopAndSaveRecording } from '../../src/store/recorder/stopThunks';
import { readRecordingBatch } from '../../src/store/recordings/queries';
import type { TestDevice } from '../createTestStore';

export const readRecordings = ({ store }: TestDevice) => store.dispatch(readRecordingBatch(0));

/** Records `page` for 10 seconds, and returns the saved recording. */
export async function recordPage(device: TestDevice, page = 600) {
  await device.store.dispatch(startRecording(page));
  device.services.recorder.advanceSeconds(10);
  device.services.clock.advanceSeconds(10);
  await device.store.dispatch(stopAndSaveRecording());
  return (await readRecordings(device))[0]!;
}
